import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { radius, space } from '../../../constants/theme';
import { usePalette } from '../../../hooks/usePalette';

/** Swiping the card to the left shows a tile for each choice. `about` names what they act on. */
export default function SwipeChoices({ choices, about, children }) {
  const palette = usePalette();

  const renderTiles = (progress, translation, swipeable) => (
    <View style={styles.tiles}>
      {choices.map(({ icon, tone, label, onChoose }) => (
        <Touchable
          key={label}
          label={`${label} ${about}`}
          style={[styles.tile, { backgroundColor: palette[tone] }]}
          onPress={() => {
            swipeable.close();
            onChoose();
          }}
        >
          <Icon icon={icon} tone="onPrimary" />
          <Text variant="tag" tone="onPrimary" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );

  return (
    <Swipeable
      renderRightActions={renderTiles}
      overshootRight={false}
      containerStyle={styles.unclipped}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  unclipped: { overflow: 'visible' },
  tiles: { flexDirection: 'row', gap: space.sm, paddingLeft: space.sm },
  tile: {
    width: 80,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.card,
  },
});
