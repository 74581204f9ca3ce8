import ArrowRight from 'lucide-react-native/icons/arrow-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import ChoiceSheet from '../../../../components/sheets/ChoiceSheet';

// The answer that leaves the past alone, which is offered first.
const FORWARD_ANSWER = { countFromToday: true, correctSchedule: false };

export default function SaveQuestion({ name, count, onAnswer, onClose }) {
  const { t } = useTranslation();
  const choice = (way, icon, answer) => ({
    icon,
    label: t(`questions.${name}.${way}`),
    details: [t(`questions.${name}.${way}Detail`)],
    onChoose: () => onAnswer(answer),
  });

  return (
    <ChoiceSheet
      title={t(`questions.${name}.title`)}
      message={t(`questions.${name}.message`, { count })}
      choices={[
        choice('forward', ArrowRight, FORWARD_ANSWER[name]),
        choice('backward', RotateCcw, !FORWARD_ANSWER[name]),
      ]}
      onClose={onClose}
    />
  );
}
