import { canEnd } from '../../domain/activityStatus';
import { useToday } from '../../hooks/useCore';
import ButtonRow from '../ButtonRow';
import DecisionButton from './DecisionButton';

export default function DecisionButtons({ activity }) {
  const today = useToday();
  return (
    <ButtonRow>
      <DecisionButton activity={activity} decision="keep" />
      <DecisionButton activity={activity} decision="pause" />
      {canEnd(activity, today) && <DecisionButton activity={activity} decision="end" />}
    </ButtonRow>
  );
}
