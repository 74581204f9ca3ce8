import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MemberDisc from '../../../../components/members/MemberDisc';
import Row from '../../../../components/Row';
import ChoiceSheet from '../../../../components/sheets/ChoiceSheet';
import { useMembers } from '../../../../hooks/useCore';
import { useOpenEditor } from '../../../../hooks/useOpenForm';

/** Opens the editor on a copy, since a sibling's time or price often differs a little. */
export default function CopyToRow({ activity }) {
  const { t } = useTranslation();
  const openEditor = useOpenEditor();
  const [isChoosing, setIsChoosing] = useState(false);

  const choices = useMembers()
    .filter(({ id }) => id !== activity.memberId)
    .map((member) => ({
      leading: <MemberDisc member={member} />,
      label: member.name,
      onChoose: () => openEditor({ copyOf: activity.id, memberId: member.id }),
    }));

  return (
    <>
      <Row icon={Copy} label={t('activity.copyToAnother')} onPress={() => setIsChoosing(true)} />
      {isChoosing && (
        <ChoiceSheet
          title={t('activity.copyTo')}
          choices={choices}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
