import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/screen/Screen';
import { space } from '../../../constants/theme';
import { addDays, weekOf } from '../../../domain/days';
import { useMembers, useSettings, useToday } from '../../../hooks/useCore';
import FirstLaunch from '../components/FirstLaunch';
import MonthlyTotal from '../components/MonthlyTotal';
import Notices from '../components/Notices';
import Week from '../components/Week';
import WeekSwitcher from '../components/WeekSwitcher';

export default function DashboardScreen({ navigation }) {
  const { t } = useTranslation();
  const members = useMembers();
  const { weekStart } = useSettings();
  const today = useToday();
  const [weeksAhead, setWeeksAhead] = useState(0);

  if (members.length === 0) {
    return (
      <Screen title={t('app.name')}>
        <FirstLaunch />
      </Screen>
    );
  }

  const week = weekOf(addDays(today, 7 * weeksAhead), weekStart);
  const daysOff = {
    icon: CalendarOff,
    label: t('daysOff.title'),
    onPress: () => navigation.navigate('DaysOff'),
  };

  return (
    <Screen title={t('tabs.dashboard')} action={daysOff}>
      <View style={styles.pinned}>
        <MonthlyTotal />
        <Notices />
        <WeekSwitcher week={week} weeksAhead={weeksAhead} onChange={setWeeksAhead} />
      </View>
      <Week key={`${week.from} ${today}`} week={week} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.xs },
});
