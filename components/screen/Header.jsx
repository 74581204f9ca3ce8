import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import IconButton from '../IconButton';
import Text from '../Text';

/** With no `onBack` it shows the menu button. `action` is an optional `{ icon, label, onPress }`. */
export default function Header({ title, onBack, action }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {onBack ? (
        <IconButton framed icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
      ) : (
        <IconButton
          framed
          icon={Menu}
          label={t('common.menu')}
          onPress={() => navigation.openDrawer()}
        />
      )}
      <Text variant="title" accessibilityRole="header" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      {action && <IconButton framed {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  title: { flex: 1, minWidth: 0 },
});
