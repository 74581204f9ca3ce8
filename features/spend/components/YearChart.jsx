import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../components/Card';
import MemberDisc from '../../../components/members/MemberDisc';
import Section from '../../../components/Section';
import Sheet from '../../../components/sheets/Sheet';
import Text from '../../../components/Text';
import { space } from '../../../constants/theme';
import { chargesByMonth, totalOf } from '../../../domain/charges';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import ChargeList from './ChargeList';
import MonthBar from './MonthBar';

export default function YearChart() {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, activities } = useHousehold();
  const today = useToday();
  const months = useMemo(() => chargesByMonth(activities, today), [activities, today]);
  const [chosen, setChosen] = useState(null);
  const dearest = Math.max(...months.map(({ charges }) => totalOf(charges)));
  if (dearest === 0) return null;

  return (
    <Section title={t('spend.next12Months')} note={t('spend.next12MonthsNote')}>
      <Card padded>
        <View style={styles.legend}>
          {members.map((member) => (
            <View key={member.id} style={styles.key}>
              <MemberDisc member={member} size={20} />
              <Text variant="caption" tone="secondary" style={styles.name}>
                {member.name}
              </Text>
            </View>
          ))}
        </View>
        <View>
          {months.map((each) => (
            <MonthBar
              key={each.month}
              {...each}
              fullWidthCents={dearest}
              onPress={() => setChosen(each)}
            />
          ))}
        </View>
      </Card>
      {chosen && (
        <Sheet title={format.month(chosen.month)} onClose={() => setChosen(null)}>
          <Section title={t('spend.total')} value={format.money(totalOf(chosen.charges))}>
            <ChargeList charges={chosen.charges} />
          </Section>
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, rowGap: space.xs },
  key: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
