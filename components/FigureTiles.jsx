import { StyleSheet, View } from 'react-native';
import { radius, space, wash } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Icon from './Icon';
import Text from './Text';

/** Each of `figures` is `{ icon, tone, value, label }`. Tiles wrap before a figure would be cut. */
export default function FigureTiles({ figures }) {
  const palette = usePalette();
  const minWidth = `${Math.floor(88 / figures.length)}%`;
  return (
    <View style={styles.tiles}>
      {figures.map(({ icon, tone = 'primary', value, label }) => (
        <View
          key={label}
          accessible
          accessibilityLabel={`${label}, ${value}`}
          style={[styles.tile, { minWidth, backgroundColor: wash(palette[tone]) }]}
        >
          <Icon icon={icon} tone={tone} />
          <Text variant="title" figure style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" tone="secondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, maxWidth: '100%', padding: space.md, borderRadius: radius.card },
  value: { marginTop: space.sm },
});
