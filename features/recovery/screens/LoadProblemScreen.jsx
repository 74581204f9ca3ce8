import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useCore } from '../../../hooks/useCore';
import { useSubmit } from '../../../hooks/useSubmit';
import LostData from '../components/LostData';
import ProblemPage from '../components/ProblemPage';

export default function LoadProblemScreen({ status }) {
  const { t } = useTranslation();
  const { store } = useCore();
  const { submit, isBusy } = useSubmit();
  const words = { title: t(`recovery.${status}.title`), line: t(`recovery.${status}.line`) };

  if (status === 'newer') return <ProblemPage icon={CircleArrowUp} {...words} />;
  if (status === 'unreadable') {
    const tryAgain = (
      <Button label={t('common.tryAgain')} busy={isBusy} onPress={() => submit(store.load)} />
    );
    return <ProblemPage icon={Hourglass} button={tryAgain} {...words} />;
  }
  return <LostData {...words} />;
}
