import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { usePalette } from '../hooks/usePalette';
import Card from './Card';

/** A card of rows with a hairline between each two. */
export default function RowGroup({ style, children }) {
  const palette = usePalette();
  return (
    <Card style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.hairline, { backgroundColor: palette.hairline }]} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  hairline: { height: 1, marginHorizontal: space.md },
});
