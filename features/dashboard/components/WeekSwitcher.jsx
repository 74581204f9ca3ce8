import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import Text from '../../../components/Text';
import { LIMITED_TEXT_SCALE, space } from '../../../constants/theme';
import { useFormat } from '../../../hooks/useFormat';

export default function WeekSwitcher({ week, weeksAhead, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.switcher}>
      <Text
        variant="heading"
        accessibilityRole="header"
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        style={styles.range}
      >
        {format.range(week)}
      </Text>
      {weeksAhead !== 0 && (
        <Button small kind="plain" label={t('dashboard.today')} onPress={() => onChange(0)} />
      )}
      <IconButton
        icon={ChevronLeft}
        label={t('dashboard.previousWeek')}
        onPress={() => onChange(weeksAhead - 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('dashboard.nextWeek')}
        onPress={() => onChange(weeksAhead + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  range: { flex: 1, paddingLeft: space.xs },
});
