import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';

export const TABS = [
  { route: 'Dashboard', icon: CalendarCheck, labelKey: 'tabs.dashboard' },
  { route: 'Members', icon: Users, labelKey: 'tabs.members' },
  { route: 'Spend', icon: Wallet, labelKey: 'tabs.spend' },
  { route: 'Settings', icon: Settings, labelKey: 'tabs.settings' },
];

export const isTab = (routeName) => TABS.some(({ route }) => route === routeName);

export const EDGE_SWIPE_WIDTH = 24;
