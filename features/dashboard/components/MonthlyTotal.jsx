import { useNavigation } from '@react-navigation/native';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { LIMITED_TEXT_SCALE, radius, space, wash } from '../../../constants/theme';
import { spendOn } from '../../../domain/money';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { usePalette } from '../../../hooks/usePalette';

export default function MonthlyTotal() {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const navigation = useNavigation();
  const total = format.money(spendOn(useHousehold().activities, useToday()).monthly);

  return (
    <Touchable
      label={`${t('figures.monthlyTotal')}, ${total}`}
      onPress={() => navigation.navigate('Spend')}
      style={[styles.tile, { backgroundColor: wash(palette.primary) }]}
    >
      <View style={styles.label}>
        <Icon icon={Wallet} tone="primary" />
        <Text variant="label" tone="secondary" maxFontSizeMultiplier={LIMITED_TEXT_SCALE}>
          {t('figures.monthlyTotal')}
        </Text>
      </View>
      <Text variant="display" figure>
        {total}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
