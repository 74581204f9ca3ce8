import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useSubmit } from '../../hooks/useSubmit';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconDisc from '../IconDisc';
import Text from '../Text';
import Sheet from './Sheet';

/** Asks before something is lost. `message` says what. */
export default function Confirmation({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { submit, isBusy } = useSubmit();

  const buttons = (
    <ButtonRow>
      <Button kind="soft" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
      <Button kind="danger" label={confirmLabel} busy={isBusy} onPress={() => submit(onConfirm)} />
    </ButtonRow>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <View style={styles.summary}>
        <IconDisc icon={icon} tone="error" size={64} />
        <Text tone="secondary" style={styles.message}>
          {message}
        </Text>
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: space.md, paddingHorizontal: space.sm },
  message: { maxWidth: '100%', textAlign: 'center' },
});
