import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Text from '../../../../components/Text';
import { space } from '../../../../constants/theme';
import { useFormat } from '../../../../hooks/useFormat';
import { usePalette } from '../../../../hooks/usePalette';

const TALLEST_WEEK = 56;
const TALLEST_SESSION = 22;

/** A column a week: filled for sessions attended and hollow for missed, so colour is not needed. */
export default function WeeksPicture({ weeks }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const busiest = Math.max(...weeks.map(({ total }) => total));
  const sessionHeight = Math.min(TALLEST_SESSION, TALLEST_WEEK / busiest);
  const looks = {
    missed: { borderColor: palette.error, borderWidth: 1.5 },
    attended: { backgroundColor: palette.success },
  };
  const spokenWeeks = weeks
    .filter(({ total }) => total > 0)
    .map((week) => t('activity.weekTally', { ...week, date: format.date(week.from) }));

  const blockFor = (week, status) =>
    week[status] > 0 && (
      <View style={[styles.block, looks[status], { height: week[status] * sessionHeight }]} />
    );

  return (
    <View
      accessible
      accessibilityRole="image"
      accessibilityLabel={[t('activity.last12Weeks'), ...spokenWeeks].join('. ')}
      style={styles.picture}
    >
      <View style={styles.weeks}>
        {weeks.map((week) => (
          <View key={week.from} style={styles.week}>
            {blockFor(week, 'missed')}
            {blockFor(week, 'attended')}
            <View style={[styles.block, styles.ground, { backgroundColor: palette.hairline }]} />
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {t('activity.last12Weeks')}
        </Text>
        {['attended', 'missed'].map((status) => (
          <View key={status} style={styles.key}>
            <View style={[styles.sample, looks[status]]} />
            <Text variant="caption" tone="secondary">
              {t(`sessions.status.${status}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { gap: space.sm, padding: space.md },
  weeks: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  week: { flex: 1, gap: 2 },
  block: { borderRadius: 6 },
  ground: { height: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  caption: { flexGrow: 1 },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  sample: { width: 10, height: 10, borderRadius: 3 },
});
