import { StyleSheet, View } from 'react-native';
import { radius, space, wash } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';
import Text from './Text';

/** A status, told by its icon and its word as well as its colour. */
export default function Tag({ icon, tone, label }) {
  const palette = usePalette();
  return (
    <View style={[styles.tag, { backgroundColor: wash(palette[tone]) }]}>
      <Icon icon={icon} tone={tone} size={14} strokeWidth={2.5} />
      <Text variant="tag">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.chip,
  },
});
