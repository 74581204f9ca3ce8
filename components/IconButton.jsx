import { StyleSheet } from 'react-native';
import { radius } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, onPress, framed = false }) {
  const palette = usePalette();
  const frame = { backgroundColor: palette.surface, borderColor: palette.hairline, borderWidth: 1 };
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, framed && frame]}>
      <Icon icon={icon} tone="text" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
