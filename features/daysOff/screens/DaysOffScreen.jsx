import Plus from 'lucide-react-native/icons/plus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyView from '../../../components/EmptyView';
import Note from '../../../components/Note';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { soonestFirst } from '../../../domain/days';
import { useHousehold } from '../../../hooks/useCore';
import { useOpenForm } from '../../../hooks/useOpenForm';
import DaysOffRow from '../components/DaysOffRow';
import DaysOffSheet from '../components/DaysOffSheet';

/** Lists everyone's days off. A `memberId` and `activityId` in the params preset the next ones. */
export default function DaysOffScreen({ route }) {
  const { t } = useTranslation();
  const openForm = useOpenForm();
  const [isAdding, setIsAdding] = useState(false);
  const latestFirst = [...useHousehold().daysOff].sort(soonestFirst(({ from }) => from)).reverse();
  const addButton = (
    <Button
      icon={Plus}
      label={t('daysOff.add')}
      onPress={() => openForm(() => setIsAdding(true))}
    />
  );

  return (
    <Screen title={t('daysOff.title')}>
      <ScreenBody>
        {latestFirst.length === 0 ? (
          <EmptyView
            icon={TreePalm}
            title={t('daysOff.emptyTitle')}
            line={t('daysOff.explanation')}
          >
            {addButton}
          </EmptyView>
        ) : (
          <>
            <Note>{t('daysOff.explanation')}</Note>
            {addButton}
            <RowGroup>
              {latestFirst.map((daysOff) => (
                <DaysOffRow key={daysOff.id} daysOff={daysOff} />
              ))}
            </RowGroup>
          </>
        )}
      </ScreenBody>
      {isAdding && <DaysOffSheet {...route.params} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
