import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useCore } from '../../hooks/useCore';
import TextField from '../forms/TextField';
import Note from '../Note';
import FormSheet from '../sheets/FormSheet';

const typedWordSchema = (word) =>
  v.object({
    typed: v.pipe(v.string(), v.trim(), v.toUpperCase(), v.value(word, 'eraseWordWrong')),
  });

export default function EraseSheet({ onErased, onClose }) {
  const { t } = useTranslation();
  const { backups } = useCore();
  const word = t('erase.word');

  async function erase() {
    await backups.eraseAll();
    onErased?.();
  }

  return (
    <FormSheet
      title={t('erase.title')}
      initial={{ typed: '' }}
      schema={typedWordSchema(word)}
      saveButton={{ kind: 'danger', label: t('erase.confirm') }}
      asksBeforeDiscarding={false}
      onSave={erase}
      onClose={onClose}
    >
      {({ draft, change, problems }) => (
        <>
          <Note icon={TriangleAlert}>{t('erase.message')}</Note>
          <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            label={t('erase.prompt', { word })}
            value={draft.typed}
            problem={problems.typed}
            onChangeText={(typed) => change({ typed })}
          />
        </>
      )}
    </FormSheet>
  );
}
