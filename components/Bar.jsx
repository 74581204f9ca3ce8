import { StyleSheet, View } from 'react-native';
import { radius, space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';

/** A rounded bar of `parts`, each `{ key, colour, share }`, where 1 is the whole width. */
export default function Bar({ parts }) {
  const palette = usePalette();
  return (
    <View style={[styles.track, { backgroundColor: palette.hairline }]}>
      {parts
        .filter(({ share }) => share > 0)
        .map(({ key, colour, share }) => (
          <View
            key={key}
            style={[styles.part, { backgroundColor: colour, width: `${share * 100}%` }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    marginVertical: space.xs,
    borderRadius: radius.round,
  },
  part: { flexShrink: 1, minWidth: 4, borderRadius: radius.round },
});
