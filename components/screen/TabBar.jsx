import { useNavigation, useRoute } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from '../../constants/tabs';
import { nearlyOpaque, seeThrough, shadow, size, space } from '../../constants/theme';
import { useMembers } from '../../hooks/useCore';
import { useOpenEditor, useOpenForm } from '../../hooks/useOpenForm';
import { useCurrentTab } from '../../hooks/useOpenRoutes';
import MemberSheet from '../members/MemberSheet';
import TabBarItem from './TabBarItem';

const IS_BLURRED = Platform.OS === 'ios';

export default function TabBar() {
  const { t } = useTranslation();
  const { palette, dark } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  const { params } = useRoute();
  const currentTab = useCurrentTab();
  const members = useMembers();
  const openForm = useOpenForm();
  const openEditor = useOpenEditor();
  const [isAddingMember, setIsAddingMember] = useState(false);

  function add() {
    if (members.length > 0) openEditor({ memberId: params?.memberId });
    else openForm(() => setIsAddingMember(true));
  }

  const tabs = TABS.map(({ route, icon, labelKey }) => (
    <TabBarItem
      key={route}
      icon={icon}
      label={t(labelKey)}
      isSelected={route === currentTab}
      onPress={() => navigation.navigate(route)}
    />
  ));
  const ground = (IS_BLURRED ? seeThrough : nearlyOpaque)(palette.surface);

  return (
    <View
      accessibilityRole="tablist"
      style={[
        styles.bar,
        { bottom: bottom + space.sm, backgroundColor: ground, borderColor: palette.hairline },
      ]}
    >
      {IS_BLURRED && <BlurView intensity={70} tint={dark ? 'dark' : 'light'} style={styles.blur} />}
      {tabs.slice(0, 2)}
      <TabBarItem isProminent icon={Plus} label={t('tabs.add')} onPress={add} />
      {tabs.slice(2)}
      {isAddingMember && <MemberSheet onClose={() => setIsAddingMember(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 20,
    right: 20,
    height: size.tabBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: size.tabBar / 2,
    borderWidth: 1,
    boxShadow: shadow.floating,
  },
  blur: { ...StyleSheet.absoluteFill, borderRadius: size.tabBar / 2, overflow: 'hidden' },
});
