import { StyleSheet, View } from 'react-native';
import { radius, wash } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';

export default function IconDisc({ icon, tone = 'primary', size = 36 }) {
  const palette = usePalette();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: wash(palette[tone]) }]}
    >
      <Icon icon={icon} tone={tone} size={size / 2} strokeWidth={size > 48 ? 1.5 : 1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
