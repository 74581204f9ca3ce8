import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import IconDisc from './IconDisc';
import Text from './Text';

/** An icon, a title and one line, with any buttons beneath. */
export default function EmptyView({ icon, tone, discSize = 80, title, line, children }) {
  return (
    <View style={styles.view}>
      <IconDisc icon={icon} tone={tone} size={discSize} />
      <Text variant="title" accessibilityRole="header" style={styles.title}>
        {title}
      </Text>
      <Text tone="secondary" style={styles.line}>
        {line}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
  },
  title: { maxWidth: '100%', marginTop: space.sm, textAlign: 'center' },
  line: { maxWidth: '100%', textAlign: 'center' },
  actions: { minWidth: 220, maxWidth: '100%', gap: space.sm, marginTop: space.md },
});
