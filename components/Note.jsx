import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import Icon from './Icon';
import Text from './Text';

/** A small icon and a line of text. */
export default function Note({ icon = Info, tone = 'secondary', children, ...textProps }) {
  return (
    <View style={styles.note}>
      <View style={styles.icon}>
        <Icon icon={icon} tone={tone} size={16} />
      </View>
      <Text variant="small" tone={tone} style={styles.text} {...textProps}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
