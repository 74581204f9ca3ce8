import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { asAccessibilityActions } from '../../../components/asAccessibilityActions';
import Card from '../../../components/Card';
import MemberDisc from '../../../components/members/MemberDisc';
import Row from '../../../components/Row';
import { activitiesOf } from '../../../domain/household';
import { spendOn } from '../../../domain/money';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { perMonthSentence } from '../../../i18n/sentences';
import SwipeChoices from './SwipeChoices';
import { useMemberChoices } from './useMemberChoices';

export default function MemberCard({ member }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { active, monthly } = spendOn(activitiesOf(useHousehold(), member.id), useToday());
  const { edit, remove, memberSheet } = useMemberChoices(member);

  return (
    <>
      <SwipeChoices choices={[edit, remove]} about={member.name}>
        <Card>
          <Row
            leading={<MemberDisc member={member} size={40} />}
            label={member.name}
            details={[
              t('counts.activeActivities', { count: active.length }),
              perMonthSentence(format, monthly),
            ]}
            onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
            {...asAccessibilityActions([edit, remove])}
          />
        </Card>
      </SwipeChoices>
      {memberSheet}
    </>
  );
}
