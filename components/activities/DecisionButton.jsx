import { useTranslation } from 'react-i18next';
import { useDecide } from '../../hooks/useDecide';
import Button from '../Button';

/** Every decision looks alike, because the app gives evidence and never a verdict. */
export default function DecisionButton({ activity, decision, icon }) {
  const { t } = useTranslation();
  const decide = useDecide();
  return (
    <Button
      small
      kind="soft"
      icon={icon}
      label={t(`decisions.${decision}.label`)}
      onPress={() => decide(activity, decision)}
    />
  );
}
