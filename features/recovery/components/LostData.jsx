import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EraseSheet from '../../../components/backup/EraseSheet';
import RestoreRow from '../../../components/backup/RestoreRow';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import { toDay, toTime } from '../../../domain/days';
import { useCore, useSafetyCopy } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { useSubmit } from '../../../hooks/useSubmit';
import { contentsLines } from '../../../i18n/sentences';
import ProblemPage from './ProblemPage';

function SafetyCopyCard({ savedAt, lists }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { backups } = useCore();
  const { submit, isBusy } = useSubmit();
  const saved = t('recovery.copySaved', {
    date: format.date(toDay(savedAt)),
    time: format.time(toTime(savedAt)),
  });
  return (
    <Card>
      <Row
        icon={LifeBuoy}
        label={t('recovery.useCopy')}
        details={[saved, ...contentsLines(format, lists)]}
        busy={isBusy}
        onPress={() => submit(() => backups.restore(lists))}
      />
    </Card>
  );
}

/** For storage that is corrupt or has emptied. Nothing is overwritten until the person chooses. */
export default function LostData({ title, line }) {
  const { t } = useTranslation();
  const safetyCopy = useSafetyCopy();
  const [isErasing, setIsErasing] = useState(false);

  return (
    <ProblemPage
      icon={TriangleAlert}
      title={title}
      line={line}
      button={
        <Button kind="plainDanger" label={t('erase.action')} onPress={() => setIsErasing(true)} />
      }
    >
      {safetyCopy && <SafetyCopyCard {...safetyCopy} />}
      <Card>
        <RestoreRow />
      </Card>
      {isErasing && <EraseSheet onClose={() => setIsErasing(false)} />}
    </ProblemPage>
  );
}
