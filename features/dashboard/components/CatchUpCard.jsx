import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import Card from '../../../components/Card';
import MemberDisc from '../../../components/members/MemberDisc';
import Row from '../../../components/Row';
import { space } from '../../../constants/theme';
import { findById, memberOf } from '../../../domain/household';
import { MARKS } from '../../../domain/schema';
import { useHousehold } from '../../../hooks/useCore';
import { useFormat } from '../../../hooks/useFormat';
import { useMarks } from '../../../hooks/useMarks';
import { joinFacts } from '../../../i18n/sentences';

export default function CatchUpCard({ session }) {
  const { t } = useTranslation();
  const format = useFormat();
  const household = useHousehold();
  const { mark } = useMarks();
  const activity = findById(household.activities, session.activityId);
  const member = memberOf(household, activity);
  const when = format.dayAndTime(session.date, session.startTime);

  return (
    <Card>
      <Row
        leading={<MemberDisc member={member} />}
        label={activity.name}
        details={[joinFacts(member.name, when)]}
      />
      <View style={styles.answers}>
        <ButtonRow even={false}>
          {MARKS.map((status) => (
            <Button
              key={status}
              small
              kind="soft"
              label={t(`catchUp.answers.${status}`)}
              accessibilityHint={[activity.name, member.name, when].join(', ')}
              onPress={() => mark(session, status)}
            />
          ))}
        </ButtonRow>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  answers: { paddingHorizontal: space.md, paddingBottom: space.md },
});
