import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coins from 'lucide-react-native/icons/coins';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { lastAttendedDay, recentAttendance } from '../../domain/attendance';
import { openRenewal } from '../../domain/billing';
import { toDay } from '../../domain/days';
import { memberOf } from '../../domain/household';
import { chargeCents } from '../../domain/money';
import { usageOf } from '../../domain/usage';
import { useHousehold, useNow } from '../../hooks/useCore';
import { useFormat } from '../../hooks/useFormat';
import {
  costSentence,
  joinFacts,
  lastVisitSentence,
  wentSentence,
  withCancelBy,
} from '../../i18n/sentences';
import Note from '../Note';

/** The evidence for a renewal: who went how often, what it costs, and what renews when. */
export default function RenewalFacts({ activity }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const now = useNow();
  const today = toDay(now);

  const member = memberOf(household, activity);
  const recent = recentAttendance(household, activity, now);
  const renewal = openRenewal(activity, today);

  const use =
    recent.rate === null
      ? joinFacts(
          t('facts.visits', { member: member.name, count: recent.attended }),
          lastVisitSentence(format, lastAttendedDay(household, activity, today), today),
        )
      : wentSentence(format, member, recent);

  return (
    <View style={styles.facts}>
      <Note icon={Footprints}>{use}</Note>
      <Note icon={Coins}>{costSentence(format, activity, usageOf(household, activity, now))}</Note>
      {renewal && (
        <Note icon={CalendarClock}>
          {withCancelBy(
            format,
            t('facts.renews', {
              date: format.date(renewal),
              amount: format.money(chargeCents(activity)),
            }),
            { activity, renewal },
          )}
        </Note>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.xs },
});
