import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/Button';
import ChipsField from '../../../../components/forms/ChipsField';
import Field from '../../../../components/forms/Field';
import { MAX_SLOTS, WEEK_INTERVALS } from '../../../../constants/limits';
import { BLANK_TIME, nextDaysOf, slotsOf } from '../../../../domain/activityDraft';
import { useToday } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import WeeklyTime from './WeeklyTime';

export default function ScheduleFields({ form: { draft, change, problems } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { times, everyWeeks } = draft;
  const isScheduled = slotsOf(draft).length > 0;
  const canAddTime = times.at(-1).weekdays.length > 0 && times.length < MAX_SLOTS;

  const changeTime = (index, changes) =>
    change({ times: times.map((time, at) => (at === index ? { ...time, ...changes } : time)) });
  const removeTime = (index) => change({ times: times.filter((time, at) => at !== index) });

  function describeWeeks() {
    const days = everyWeeks > 1 ? nextDaysOf(draft, today, 2) : [];
    return (
      days.length > 0 && t('editor.repeatHint', { days: days.map(format.dayAndDate).join(', ') })
    );
  }

  return (
    <>
      <Field
        label={t('activity.schedule')}
        problem={problems.schedule}
        hint={!isScheduled && t('editor.noScheduleHint')}
      >
        {times.map((time, index) => (
          <WeeklyTime
            key={index}
            time={time}
            onChange={(changes) => changeTime(index, changes)}
            onRemove={times.length > 1 ? () => removeTime(index) : null}
          />
        ))}
        {canAddTime && (
          <Button
            small
            kind="plain"
            icon={Plus}
            label={t('editor.addTime')}
            style={styles.addTime}
            onPress={() => change({ times: [...times, BLANK_TIME] })}
          />
        )}
      </Field>
      {isScheduled && (
        <ChipsField
          label={t('editor.repeat')}
          options={WEEK_INTERVALS.map((count) => ({
            value: count,
            label: t('activity.everyWeeks', { count }),
          }))}
          value={everyWeeks}
          hint={describeWeeks()}
          onChange={(count) => change({ everyWeeks: count })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  addTime: { alignSelf: 'flex-start' },
});
