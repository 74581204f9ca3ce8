import ChevronDown from 'lucide-react-native/icons/chevron-down';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import PickerField from '../../../../components/forms/PickerField';
import TextField from '../../../../components/forms/TextField';
import Icon from '../../../../components/Icon';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';

export const RARE_FIELDS = ['startDate', 'endDate', 'noticeDays', 'notes'];

/** Folded away until asked for, or until one of them matters. */
export default function RareFields({ form: { draft, change, problems } }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const isNeeded = draft.everyWeeks > 1 || RARE_FIELDS.some((name) => problems[name]);
  if (isNeeded && !isOpen) setIsOpen(true);

  if (!isOpen) {
    return (
      <RowGroup>
        <Row
          icon={SlidersHorizontal}
          label={t('editor.more')}
          details={[t('editor.moreDetail')]}
          trailing={<Icon icon={ChevronDown} tone="muted" />}
          state={{ expanded: false }}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
    );
  }

  return (
    <>
      <PickerField
        label={t('activity.startDate')}
        value={draft.startDate}
        problem={problems.startDate}
        onChange={(startDate) => change({ startDate })}
      />
      <PickerField
        optional
        label={t('activity.endDate')}
        value={draft.endDate}
        problem={problems.endDate}
        onChange={(endDate) => change({ endDate })}
      />
      <TextField
        keyboardType="number-pad"
        label={t('editor.notice')}
        hint={t('editor.noticeHint')}
        value={draft.notice}
        problem={problems.noticeDays}
        onChangeText={(notice) => change({ notice })}
      />
      <TextField
        multiline
        label={t('activity.notes')}
        value={draft.notes}
        problem={problems.notes}
        onChangeText={(notes) => change({ notes })}
      />
    </>
  );
}
