import { createDrawerNavigator } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EDGE_SWIPE_WIDTH, isTab } from '../constants/tabs';
import ActivityDetailScreen from '../features/activities/screens/ActivityDetailScreen';
import ActivityEditorScreen from '../features/activities/screens/ActivityEditorScreen';
import CatchUpScreen from '../features/dashboard/screens/CatchUpScreen';
import DashboardScreen from '../features/dashboard/screens/DashboardScreen';
import DaysOffScreen from '../features/daysOff/screens/DaysOffScreen';
import MemberDetailScreen from '../features/members/screens/MemberDetailScreen';
import MembersScreen from '../features/members/screens/MembersScreen';
import PaywallScreen from '../features/plan/screens/PaywallScreen';
import SettingsScreen from '../features/settings/screens/SettingsScreen';
import SpendScreen from '../features/spend/screens/SpendScreen';
import { usePalette } from '../hooks/usePalette';
import DrawerMenu from './DrawerMenu';
import PhoneEvents from './PhoneEvents';
import WhileOpen from './WhileOpen';

const Drawer = createDrawerNavigator();

const SCREENS = {
  Dashboard: DashboardScreen,
  Members: MembersScreen,
  Spend: SpendScreen,
  Settings: SettingsScreen,
  MemberDetail: MemberDetailScreen,
  ActivityDetail: ActivityDetailScreen,
  ActivityEditor: ActivityEditorScreen,
  CatchUp: CatchUpScreen,
  DaysOff: DaysOffScreen,
  Paywall: PaywallScreen,
};

export default function Navigator() {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <>
      <Drawer.Navigator
        // "history" loses a step when a screen is visited twice.
        backBehavior="fullHistory"
        drawerContent={(props) => <DrawerMenu {...props} />}
        screenLayout={({ route, children }) => <WhileOpen route={route}>{children}</WhileOpen>}
        screenOptions={({ route }) => ({
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: palette.backdrop,
          overlayAccessibilityLabel: t('common.closeMenu'),
          // On an inner screen the same swipe goes back.
          swipeEnabled: isTab(route.name),
          swipeEdgeWidth: EDGE_SWIPE_WIDTH,
        })}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Drawer.Screen key={name} name={name} component={component} />
        ))}
      </Drawer.Navigator>
      <PhoneEvents />
    </>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280 },
});
