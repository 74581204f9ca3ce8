import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import Screen from '../../../../components/screen/Screen';
import ScreenBody from '../../../../components/screen/ScreenBody';
import DiscardConfirmation from '../../../../components/sheets/DiscardConfirmation';
import { space } from '../../../../constants/theme';
import { readDraft } from '../../../../domain/activityDraft';
import { useSettings } from '../../../../hooks/useCore';
import { useDraft } from '../../../../hooks/useDraft';
import BasicFields from './BasicFields';
import DeleteActivityConfirmation from './DeleteActivityConfirmation';
import RareFields, { RARE_FIELDS } from './RareFields';
import RenewalFields from './RenewalFields';
import ScheduleFields from './ScheduleFields';
import { useSaveActivity } from './useSaveActivity';

const PARTS = [
  { Fields: BasicFields, names: ['name', 'costAmount'] },
  { Fields: ScheduleFields, names: ['schedule'] },
  { Fields: RenewalFields, names: ['nextBillingDate'] },
  { Fields: RareFields, names: RARE_FIELDS },
];

/** One form for creating and editing. `activity` is the one being edited, if any. */
export default function ActivityForm({ activity, initialDraft, onAddAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currencySymbol } = useSettings();
  const form = useDraft(initialDraft, (draft) => readDraft(draft, currencySymbol));
  const { saveThen, isSaving, questionSheet } = useSaveActivity(activity, form);
  const [asking, setAsking] = useState(null);
  const body = useRef(null);
  const partTops = useRef([]);

  const goBack = () => navigation.goBack();
  const stopAsking = () => setAsking(null);

  function scrollToFirstProblem() {
    const withProblems = form.showProblems();
    const index = PARTS.findIndex(({ names }) => names.some((name) => withProblems.includes(name)));
    body.current.scrollTo({ y: partTops.current[index] });
  }

  const save = (next) => (form.fields ? saveThen(next) : scrollToFirstProblem());

  const buttons = (
    <ButtonRow even={false}>
      {!activity && (
        <Button kind="soft" label={t('editor.saveAndAdd')} onPress={() => save(onAddAnother)} />
      )}
      <Button label={t('common.save')} busy={isSaving} onPress={() => save(goBack)} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t(activity ? 'activity.edit' : 'editor.newTitle')}
      action={
        activity && { icon: Trash, label: t('activity.delete'), onPress: () => setAsking('delete') }
      }
      onBack={form.isChanged ? () => setAsking('discard') : goBack}
      footer={buttons}
    >
      <ScreenBody ref={body}>
        {PARTS.map(({ Fields }, index) => (
          <View
            key={index}
            style={styles.part}
            onLayout={({ nativeEvent }) => {
              partTops.current[index] = nativeEvent.layout.y;
            }}
          >
            <Fields form={form} activity={activity} />
          </View>
        ))}
      </ScreenBody>
      {questionSheet}
      {asking === 'discard' && <DiscardConfirmation onDiscard={goBack} onClose={stopAsking} />}
      {asking === 'delete' && (
        <DeleteActivityConfirmation activity={activity} onEnded={goBack} onClose={stopAsking} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  part: { gap: space.md },
});
