import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';

export const STATUS_LOOKS = {
  pending: { icon: Clock, tone: 'primary' },
  attended: { icon: Check, tone: 'success' },
  missed: { icon: X, tone: 'error' },
  noSession: { icon: Minus, tone: 'muted' },
};
