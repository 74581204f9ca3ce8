import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AddMemberButton from '../../../components/members/AddMemberButton';
import NoMembers from '../../../components/members/NoMembers';
import Screen from '../../../components/screen/Screen';
import ScreenBody from '../../../components/screen/ScreenBody';
import Text from '../../../components/Text';
import { space } from '../../../constants/theme';
import { hasRoomForMember } from '../../../domain/members';
import { useHousehold } from '../../../hooks/useCore';
import MemberCard from '../components/MemberCard';

export default function MembersScreen() {
  const { t } = useTranslation();
  const household = useHousehold();
  const isFull = !hasRoomForMember(household);

  return (
    <Screen title={t('tabs.members')}>
      <ScreenBody>
        {household.members.length === 0 ? (
          <NoMembers />
        ) : (
          <>
            <View style={styles.members}>
              {household.members.map((member) => (
                <MemberCard key={member.id} member={member} />
              ))}
            </View>
            <AddMemberButton disabled={isFull} />
            {isFull && (
              <Text variant="small" tone="secondary" style={styles.limit}>
                {t('refusals.memberLimit')}
              </Text>
            )}
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  members: { gap: space.sm },
  limit: { textAlign: 'center' },
});
