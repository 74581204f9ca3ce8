import { StyleSheet } from 'react-native';
import { Surface } from 'react-native-paper';
import { radius, shadow, space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';

export default function Card({ padded = false, style, children }) {
  const palette = usePalette();
  const colours = { backgroundColor: palette.surface, borderColor: palette.hairline };
  return (
    <Surface
      mode="flat"
      elevation={0}
      style={[styles.card, colours, padded && styles.padded, style]}
    >
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: shadow.card },
  padded: { padding: space.md, gap: space.sm },
});
