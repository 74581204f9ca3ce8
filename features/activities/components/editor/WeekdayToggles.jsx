import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Text from '../../../../components/Text';
import Touchable from '../../../../components/Touchable';
import { LIMITED_TEXT_SCALE, radius, space } from '../../../../constants/theme';
import { weekdaysFrom } from '../../../../domain/days';
import { useSettings } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import { usePalette } from '../../../../hooks/usePalette';

// Any narrower and seven full-size targets do not fit on one line, so they go four to a line.
const ONE_LINE_WIDTH = 360;

export default function WeekdayToggles({ value, onChange }) {
  const format = useFormat();
  const palette = usePalette();
  const { weekStart } = useSettings();
  const width = useWindowDimensions().width >= ONE_LINE_WIDTH ? '14.28%' : '25%';

  function toggleFor(weekday) {
    const isOn = value.includes(weekday);
    const toggled = isOn ? value.filter((other) => other !== weekday) : [...value, weekday].sort();
    const colours = {
      backgroundColor: isOn ? palette.primary : palette.inset,
      borderColor: palette.hairline,
    };
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        label={format.weekday(weekday)}
        state={{ checked: isOn }}
        style={[styles.toggle, { width }]}
        onPress={() => onChange(toggled)}
      >
        <View style={[styles.disc, colours]}>
          <Text
            variant="label"
            tone={isOn ? 'onPrimary' : 'text'}
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          >
            {format.tinyWeekday(weekday)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return <View style={styles.week}>{weekdaysFrom(weekStart).map(toggleFor)}</View>;
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  toggle: { alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
  },
});
