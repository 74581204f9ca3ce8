import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Shapes from 'lucide-react-native/icons/shapes';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';
import FigureTiles from '../../../components/FigureTiles';
import Row from '../../../components/Row';
import RowGroup from '../../../components/RowGroup';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import { activitiesOf, findById } from '../../../domain/household';
import { spendOn } from '../../../domain/money';
import { useHousehold, useToday } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { useLeaveWhen } from '../../../hooks/useLeaveWhen';
import MemberActivities from '../components/MemberActivities';
import { useMemberChoices } from '../components/useMemberChoices';

export default function MemberDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const today = useToday();
  const { memberId } = route.params;
  const member = findById(household.members, memberId);
  const { edit, remove, memberSheet } = useMemberChoices(member);
  useLeaveWhen(!member);
  if (!member) return null;

  const { monthly, active } = spendOn(activitiesOf(household, memberId), today);

  return (
    <Screen
      title={member.name}
      action={{ icon: edit.icon, label: t('members.edit'), onPress: edit.onChoose }}
    >
      <ScreenBody>
        <FigureTiles
          figures={[
            { icon: Wallet, value: format.money(monthly), label: t('members.subtotal') },
            {
              icon: Shapes,
              tone: 'success',
              value: active.length,
              label: t('members.activeActivities'),
            },
          ]}
        />
        <MemberActivities member={member} />
        <RowGroup>
          <Row
            icon={CalendarOff}
            label={t('daysOff.title')}
            onPress={() => navigation.navigate('DaysOff', { memberId })}
          />
          <Row
            icon={remove.icon}
            tone="error"
            label={t('members.delete')}
            onPress={remove.onChoose}
          />
        </RowGroup>
      </ScreenBody>
      {memberSheet}
    </Screen>
  );
}
