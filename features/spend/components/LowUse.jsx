import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { isLowUse, recentAttendance } from '../../../domain/attendance';
import { memberOf } from '../../../domain/household';
import { dearestFirst } from '../../../domain/money';
import { usageOf } from '../../../domain/usage';
import { useHousehold, useNow } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { costSentence, wentSentence } from '../../../i18n/sentences';

export default function LowUse() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const household = useHousehold();
  const now = useNow();
  const activities = household.activities
    .filter((activity) => isLowUse(household, activity, now))
    .sort(dearestFirst);
  if (activities.length === 0) return null;

  function rowFor(activity) {
    const member = memberOf(household, activity);
    const recent = recentAttendance(household, activity, now);
    return (
      <Row
        key={activity.id}
        label={activity.name}
        value={format.percent(recent.attended, recent.total)}
        details={[
          wentSentence(format, member, recent),
          costSentence(format, activity, usageOf(household, activity, now)),
        ]}
        onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
      />
    );
  }

  return (
    <Section title={t('spend.lowUse')} note={t('spend.lowUseNote')}>
      <RowGroup>{activities.map(rowFor)}</RowGroup>
    </Section>
  );
}
