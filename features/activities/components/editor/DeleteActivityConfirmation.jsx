import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import Row from '../../../../components/Row';
import RowGroup from '../../../../components/RowGroup';
import Confirmation from '../../../../components/sheets/Confirmation';
import { canEnd } from '../../../../domain/activityStatus';
import { useActions, useToday } from '../../../../hooks/useCore';
import { useDecide } from '../../../../hooks/useDecide';

export default function DeleteActivityConfirmation({ activity, onEnded, onClose }) {
  const { t } = useTranslation();
  const actions = useActions();
  const today = useToday();
  const decide = useDecide();

  return (
    <Confirmation
      icon={Trash}
      title={t('common.deleteNamed', { name: activity.name })}
      message={t('activity.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => actions.deleteActivity(activity.id)}
      onClose={onClose}
    >
      {canEnd(activity, today) && (
        <RowGroup>
          <Row
            icon={Flag}
            label={t('activity.endInstead')}
            details={[t('activity.endInsteadDetail')]}
            onPress={() => decide(activity, 'end', onEnded)}
          />
        </RowGroup>
      )}
    </Confirmation>
  );
}
