import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';

/** Buttons side by side, wrapping before a label is cut. `even` ones share the width equally. */
export default function ButtonRow({ even = true, children }) {
  const buttons = Children.toArray(children);
  const minWidth = even ? `${Math.floor(90 / buttons.length)}%` : 0;
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={[styles.cell, { minWidth }]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
