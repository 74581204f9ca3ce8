import { useTranslation } from 'react-i18next';
import DecisionButtons from '../../../../components/activities/DecisionButtons';
import RenewalFacts from '../../../../components/activities/RenewalFacts';
import Card from '../../../../components/Card';
import Text from '../../../../components/Text';

export default function RenewalCard({ activity, isDeciding }) {
  const { t } = useTranslation();
  return (
    <Card padded>
      <Text variant="strong" accessibilityRole="header">
        {t(isDeciding ? 'decisions.keepIt' : 'facts.title')}
      </Text>
      <RenewalFacts activity={activity} />
      {isDeciding && <DecisionButtons activity={activity} />}
    </Card>
  );
}
