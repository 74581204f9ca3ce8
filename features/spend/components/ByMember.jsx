import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Bar from '../../../components/Bar';
import MemberDisc from '../../../components/members/MemberDisc';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Section from '../../../components/Section';
import { activitiesOf } from '../../../domain/household';
import { dearestFirst, monthlyCents, spendOn } from '../../../domain/money';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { priceSentence } from '../../../i18n/sentences';

function MemberSpend({ member, familyYearly }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { active, monthly, yearly } = spendOn(activitiesOf(useHousehold(), member.id), useToday());
  const hasShare = yearly > 0;

  return (
    <RowGroup>
      <Row
        leading={<MemberDisc member={member} />}
        stress="both"
        label={member.name}
        value={format.money(monthly)}
        details={[hasShare && t('spend.share', { share: format.percent(yearly, familyYearly) })]}
      >
        {hasShare && (
          <Bar parts={[{ key: member.id, colour: member.colour, share: yearly / familyYearly }]} />
        )}
      </Row>
      {[...active].sort(dearestFirst).map((activity) => (
        <Row
          key={activity.id}
          stress="neither"
          label={activity.name}
          value={format.money(monthlyCents(activity))}
          details={[activity.billingCycle !== 'monthly' && priceSentence(format, activity)]}
          onPress={() => navigation.navigate('ActivityDetail', { activityId: activity.id })}
        />
      ))}
    </RowGroup>
  );
}

export default function ByMember({ familyYearly }) {
  const { t } = useTranslation();
  const { members } = useHousehold();
  return (
    <Section title={t('spend.byMember')} note={t('spend.byMemberNote')}>
      {members.map((member) => (
        <MemberSpend key={member.id} member={member} familyYearly={familyYearly} />
      ))}
    </Section>
  );
}
