import { DrawerContentScrollView } from '@react-navigation/drawer';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import appIcon from '../assets/badge.png';
import IconDisc from '../components/IconDisc';
import MemberDisc from '../components/members/MemberDisc';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { TABS } from '../constants/tabs';
import { radius, space, wash } from '../constants/theme';
import { useMembers } from '../hooks/useCore';
import { usePalette } from '../hooks/usePalette';

function Place({ leading, label, isCurrent, onPress }) {
  const palette = usePalette();
  return (
    <Touchable
      role="menuitem"
      label={label}
      state={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.line, isCurrent && { backgroundColor: wash(palette.primary) }]}
    >
      {leading}
      <Text
        variant={isCurrent ? 'strong' : 'body'}
        tone={isCurrent ? 'primary' : 'text'}
        style={styles.words}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export default function DrawerMenu({ state, navigation }) {
  const { t } = useTranslation();
  const members = useMembers();
  const { name, params } = state.routes[state.index];

  function go(route, routeParams) {
    navigation.closeDrawer();
    navigation.navigate(route, routeParams);
  }

  return (
    <DrawerContentScrollView>
      <View style={[styles.line, styles.brand]}>
        <Image source={appIcon} style={styles.appIcon} />
        <View style={styles.words}>
          <Text variant="title">{t('app.name')}</Text>
          <Text variant="caption" tone="secondary">
            {t('app.tagline')}
          </Text>
        </View>
      </View>
      {TABS.map(({ route, icon, labelKey }) => (
        <Place
          key={route}
          leading={<IconDisc icon={icon} />}
          label={t(labelKey)}
          isCurrent={name === route}
          onPress={() => go(route)}
        />
      ))}
      {members.length > 0 && (
        <Text variant="label" tone="muted" accessibilityRole="header" style={styles.heading}>
          {t('members.family')}
        </Text>
      )}
      {members.map((member) => (
        <Place
          key={member.id}
          leading={<MemberDisc member={member} />}
          label={member.name}
          isCurrent={name === 'MemberDetail' && params.memberId === member.id}
          onPress={() => go('MemberDetail', { memberId: member.id })}
        />
      ))}
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: space.sm,
    borderRadius: radius.control,
  },
  brand: { marginBottom: space.md },
  appIcon: { width: 48, height: 48 },
  words: { flex: 1 },
  heading: { marginTop: space.lg, marginBottom: space.xs, paddingHorizontal: space.sm },
});
