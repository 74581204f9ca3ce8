import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import Text from '../Text';

/** The member's initial on their colour. Their name always stands beside it. */
export default function MemberDisc({ member, size = 36 }) {
  const [initial] = member.name.normalize().toUpperCase();
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: member.colour }]}
    >
      <Text variant={size < 32 ? 'tag' : 'strong'} tone="onSwatch" allowFontScaling={false}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
