import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import { STATUS_LOOKS } from '../../../components/sessions/statusLooks';
import { radius, wash } from '../../../constants/theme';
import { usePalette } from '../../../hooks/usePalette';

export default function CheckRing({ status }) {
  const { icon, tone } = STATUS_LOOKS[status];
  const colour = usePalette()[tone];
  if (status === 'pending')
    return <View style={[styles.ring, styles.open, { borderColor: colour }]} />;

  const isFilled = status === 'attended';
  return (
    <View style={[styles.ring, { backgroundColor: isFilled ? colour : wash(colour) }]}>
      <Icon icon={icon} tone={isFilled ? 'onPrimary' : tone} size={18} strokeWidth={2.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  open: { borderWidth: 2 },
});
