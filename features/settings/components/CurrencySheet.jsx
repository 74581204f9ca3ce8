import { useTranslation } from 'react-i18next';
import ChipsField from '../../../components/forms/ChipsField';
import TextField from '../../../components/forms/TextField';
import FormSheet from '../../../components/sheets/FormSheet';
import { currencyFieldsSchema } from '../../../domain/schema';
import { useActions, useSettings } from '../../../hooks/useCore';

const COMMON_SYMBOLS = ['£', '€', '$', 'CHF', 'kr'].map((symbol) => ({
  value: symbol,
  label: symbol,
}));

export default function CurrencySheet({ onClose }) {
  const { t } = useTranslation();
  const actions = useActions();
  const settings = useSettings();

  return (
    <FormSheet
      title={t('settings.currencyTitle')}
      initial={{ currencySymbol: settings.currencySymbol }}
      schema={currencyFieldsSchema}
      onSave={actions.changeSettings}
      onClose={onClose}
    >
      {({ draft, change, problems, save }) => (
        <>
          <ChipsField
            options={COMMON_SYMBOLS}
            value={draft.currencySymbol}
            onChange={(currencySymbol) => change({ currencySymbol })}
          />
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            label={t('settings.currency')}
            hint={t('settings.currencyHint')}
            value={draft.currencySymbol}
            problem={problems.currencySymbol}
            onChangeText={(currencySymbol) => change({ currencySymbol })}
            onSubmitEditing={save}
          />
        </>
      )}
    </FormSheet>
  );
}
