import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Note from '../Note';
import Text from '../Text';

/** A label, a control, and beneath it the field's `problem` or else its `hint`. */
export default function Field({ label, problem, hint, style, children }) {
  const { t } = useTranslation();
  const message = problem && t(`problems.${problem}`);

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="label" tone="secondary">
          {label}
        </Text>
      ) : null}
      {children}
      {message ? (
        <Note icon={CircleAlert} tone="error" accessibilityRole="alert">
          {message}
        </Note>
      ) : null}
      {hint && !message ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
