import { useTranslation } from 'react-i18next';
import { canEnd } from '../../domain/activityStatus';
import { useToday } from '../../hooks/useCore';
import { useDecide } from '../../hooks/useDecide';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

/** All three look alike, because the app gives evidence and never a verdict. */
export default function DecisionButtons({ activity }) {
  const { t } = useTranslation();
  const decide = useDecide();
  const decisions = canEnd(activity, useToday()) ? ['keep', 'pause', 'end'] : ['keep', 'pause'];
  return (
    <ButtonRow>
      {decisions.map((decision) => (
        <Button
          key={decision}
          small
          kind="soft"
          label={t(`decisions.${decision}.label`)}
          onPress={() => decide(activity, decision)}
        />
      ))}
    </ButtonRow>
  );
}
