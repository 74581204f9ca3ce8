import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DecisionButtons from '../../../components/activities/DecisionButtons';
import RenewalFacts from '../../../components/activities/RenewalFacts';
import Card from '../../../components/Card';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import { space } from '../../../constants/theme';

export default function DecisionCard({ notice, onOpen, more }) {
  const { t } = useTranslation();
  const title = t('decisions.title', { activity: notice.activity.name });
  return (
    <Card>
      <View style={styles.heading}>
        <Touchable label={title} onPress={() => onOpen(notice)} style={styles.title}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        </Touchable>
        {more}
      </View>
      <View style={styles.body}>
        <RenewalFacts activity={notice.activity} />
        <DecisionButtons activity={notice.activity} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  title: { flex: 1, justifyContent: 'center' },
  body: { gap: 12, paddingHorizontal: space.md, paddingBottom: space.md },
});
