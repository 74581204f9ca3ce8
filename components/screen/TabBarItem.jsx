import { StyleSheet, View } from 'react-native';
import { radius, wash } from '../../constants/theme';
import { usePalette } from '../../hooks/usePalette';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from '../Touchable';

export default function TabBarItem({
  icon,
  label,
  onPress,
  isSelected = false,
  isProminent = false,
}) {
  const palette = usePalette();
  const tone = isSelected ? 'primary' : 'secondary';

  return (
    <Touchable
      role="tab"
      label={label}
      state={{ selected: isSelected }}
      onPress={onPress}
      // The bar cannot grow with large text. On iOS a long press shows the label enlarged instead.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      style={[
        styles.item,
        !isProminent && styles.tab,
        isSelected && { backgroundColor: wash(palette.primary) },
      ]}
    >
      {isProminent ? (
        <View style={[styles.disc, { backgroundColor: palette.primary }]}>
          <Icon icon={icon} tone="onPrimary" size={22} strokeWidth={2.25} />
        </View>
      ) : (
        <>
          <Icon icon={icon} tone={tone} />
          <Text
            variant="tag"
            tone={tone}
            allowFontScaling={false}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.card },
  tab: { flexGrow: 1, flexBasis: 0 },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  label: { fontSize: 10, lineHeight: 14, letterSpacing: -0.2 },
});
