import Calendar from 'lucide-react-native/icons/calendar';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import Button from '../../../../components/Button';
import ButtonRow from '../../../../components/ButtonRow';
import { usePicker } from '../../../../components/forms/usePicker';
import { hasSchedule } from '../../../../domain/activityStatus';
import { addDays, toDay, toTime } from '../../../../domain/days';
import { visitAt } from '../../../../domain/marks';
import { useServices, useToday } from '../../../../hooks/useCore';
import { useMarks } from '../../../../hooks/useMarks';

export default function VisitButtons({ activity }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const today = useToday();
  const { addVisit } = useMarks();
  const addVisitOn = (day) => addVisit(visitAt(activity.id, day, toTime(clock.now())));
  const { openPicker, pickerSheet } = usePicker({
    title: t('visits.pickDay'),
    mode: 'date',
    value: addDays(today, -1),
    lastDay: today,
    onPick: addVisitOn,
  });

  return (
    <>
      <ButtonRow>
        <Button
          kind={hasSchedule(activity) ? 'soft' : 'primary'}
          icon={Plus}
          label={t('visits.add')}
          onPress={() => addVisitOn(toDay(clock.now()))}
        />
        <Button kind="soft" icon={Calendar} label={t('visits.addEarlier')} onPress={openPicker} />
      </ButtonRow>
      {pickerSheet}
    </>
  );
}
