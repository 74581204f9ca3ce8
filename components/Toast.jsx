import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { radius, size, space, textStyles } from '../constants/theme';
import { useLayers } from '../hooks/useLayers';

const BASE_MS = 6000;
const MS_PER_CHARACTER = 60;

export default function Toast() {
  const { t } = useTranslation();
  const toast = useLayers((layers) => layers.toast);
  const hideToast = useLayers((layers) => layers.hideToast);

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  const action = toast.action ?? { label: t('common.ok') };
  return (
    <Snackbar
      key={toast.key}
      visible
      duration={BASE_MS + toast.text.length * MS_PER_CHARACTER}
      onDismiss={hideToast}
      action={{
        ...action,
        accessibilityLabel: action.label,
        contentStyle: styles.action,
        labelStyle: textStyles.label,
      }}
      // Announced above, on both platforms. A live region would make Android say it twice.
      accessibilityLiveRegion="none"
      wrapperStyle={styles.aboveTabBar}
      style={styles.toast}
    >
      {toast.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  aboveTabBar: { bottom: size.tabBar + space.lg },
  toast: { marginHorizontal: space.md, borderRadius: radius.control },
  action: { minHeight: size.target, minWidth: size.target },
});
