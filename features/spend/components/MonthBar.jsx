import { StyleSheet, View } from 'react-native';
import Bar from '../../../components/Bar';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { space } from '../../../constants/theme';
import { totalOf } from '../../../domain/charges';
import { useMembers } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';

/** One month of the chart. Bars lie flat, since twelve upright ones would be too narrow to tap. */
export default function MonthBar({ month, charges, fullWidthCents, onPress }) {
  const format = useFormat();
  const total = format.money(totalOf(charges));
  const shares = useMembers()
    .map((member) => ({
      member,
      cents: totalOf(charges.filter(({ activity }) => activity.memberId === member.id)),
    }))
    .filter(({ cents }) => cents > 0);
  const spokenShares = shares.map(({ member, cents }) => `${member.name} ${format.money(cents)}`);

  return (
    <Touchable
      label={[format.month(month), total, ...spokenShares].join(', ')}
      onPress={onPress}
      style={styles.month}
    >
      <View style={styles.figures}>
        <Text variant="small" tone="secondary">
          {format.month(month)}
        </Text>
        <Text variant="label" figure>
          {total}
        </Text>
      </View>
      <Bar
        parts={shares.map(({ member, cents }) => ({
          key: member.id,
          colour: member.colour,
          share: cents / fullWidthCents,
        }))}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  month: { justifyContent: 'center' },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
