import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import RowGroup from '../../../components/RowGroup';
import Text from '../../../components/Text';
import { space } from '../../../constants/theme';
import { weekdayOf } from '../../../domain/days';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../hooks/usePalette';

export default function DayGroup({ day, isToday, rows, onLayout }) {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();

  return (
    <View onLayout={onLayout}>
      <RowGroup style={isToday && { borderColor: palette.primary, borderWidth: 1.5 }}>
        <View accessible accessibilityRole="header" style={styles.heading}>
          <Text variant="label" tone={isToday ? 'primary' : 'text'}>
            {isToday ? t('dashboard.today') : format.weekday(weekdayOf(day))}
          </Text>
          <Text variant="small" tone="muted">
            {isToday ? format.dayAndDate(day) : format.date(day)}
          </Text>
        </View>
        {rows.length > 0 ? (
          rows
        ) : (
          <Text tone="secondary" style={styles.nothing}>
            {t('dashboard.nothingToday')}
          </Text>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 12,
    paddingBottom: space.sm,
  },
  nothing: { padding: space.md },
});
