import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import Text from './Text';

export default function Section({ title, value, note, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text
          variant="heading"
          accessibilityRole="header"
          accessibilityLabel={value && `${title}, ${value}`}
          style={styles.title}
        >
          {title}
        </Text>
        {value ? (
          <Text variant="heading" figure>
            {value}
          </Text>
        ) : null}
        {note ? (
          <Text variant="small" tone="secondary" style={styles.note}>
            {note}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
  },
  title: { maxWidth: '100%' },
  note: { width: '100%' },
});
