import { useTranslation } from 'react-i18next';
import { useRestore } from '../../../components/backup/useRestore';
import Button from '../../../components/Button';
import NoMembers from '../../../components/members/NoMembers';
import ScreenBody from '../../../components/screen/ScreenBody';

export default function FirstLaunch() {
  const { t } = useTranslation();
  const { pickBackup, isPicking, restoreSheet } = useRestore();
  return (
    <ScreenBody>
      <NoMembers>
        <Button kind="plain" label={t('restore.action')} busy={isPicking} onPress={pickBackup} />
      </NoMembers>
      {restoreSheet}
    </ScreenBody>
  );
}
