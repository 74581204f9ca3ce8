import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useServices } from '../../hooks/useCore';
import Button from '../Button';
import Sheet from '../sheets/Sheet';

/** The inline picker reports only changes, so this keeps a draft and adds Done. */
export default function PickerSheet({ title, value, onPick, onClose, ...options }) {
  const { t } = useTranslation();
  const { palette, dark } = useTheme();
  const { Inline } = useServices().datePicker;
  const [draft, setDraft] = useState(value);

  function finish() {
    onClose();
    onPick(draft);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <View style={styles.picker}>
        <Inline
          {...options}
          value={draft}
          onPick={setDraft}
          scheme={dark ? 'dark' : 'light'}
          accent={palette.primary}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});
