import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Chip from '../../../../components/forms/Chip';
import ChipsField from '../../../../components/forms/ChipsField';
import TextField from '../../../../components/forms/TextField';
import { CYCLE_NAMES, CYCLES } from '../../../../domain/cycles';
import { monthlyCents } from '../../../../domain/money';
import { isSamePrice, priceHasPast } from '../../../../domain/prices';
import { readAmount } from '../../../../domain/typedNumbers';
import { useSettings, useToday } from '../../../../hooks/useCore';
import { useFormat } from '../../../../hooks/useFormat';
import { HIDDEN_AMOUNT } from '../../../../i18n/createFormat';
import { perMonthSentence } from '../../../../i18n/sentences';

export default function CostFields({
  form: { draft, initial, change, problems },
  activity,
  amountRef,
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { currencySymbol } = useSettings();
  const today = useToday();
  const [showsRareCycles, setShowsRareCycles] = useState(Boolean(CYCLES[draft.billingCycle].rare));

  const { amount, problem } = readAmount(draft.amount, currencySymbol);
  const price = problem ? null : { costAmount: amount, billingCycle: draft.billingCycle };
  const changesPrice =
    activity && price && !isSamePrice(activity, price) && priceHasPast(activity, today);
  // With amounts hidden, the saved one stays out of sight until another is typed over it.
  const isMasked = format.hidesAmounts && initial.amount !== '' && draft.amount === initial.amount;
  const cycles = CYCLE_NAMES.filter((name) => showsRareCycles || !CYCLES[name].rare);

  return (
    <>
      <TextField
        ref={amountRef}
        label={t('editor.cost', { symbol: currencySymbol })}
        keyboardType="decimal-pad"
        placeholder={isMasked ? HIDDEN_AMOUNT : t('editor.costPlaceholder')}
        value={isMasked ? '' : draft.amount}
        problem={problems.costAmount}
        onChangeText={(typed) => change({ amount: typed })}
      />
      <ChipsField
        label={t('editor.cycle')}
        options={cycles.map((name) => ({ value: name, label: t(`cycles.${name}.name`) }))}
        value={draft.billingCycle}
        hint={
          amount > 0 &&
          draft.billingCycle !== 'monthly' &&
          perMonthSentence(format, monthlyCents(price))
        }
        onChange={(billingCycle) => change({ billingCycle })}
      >
        {!showsRareCycles && (
          <Chip label={t('editor.moreCycles')} onPress={() => setShowsRareCycles(true)} />
        )}
      </ChipsField>
      {changesPrice && (
        <ChipsField
          label={t('editor.priceChange')}
          options={[
            { value: false, label: t('editor.newPrice') },
            { value: true, label: t('editor.correctedPrice') },
          ]}
          value={draft.correctPrice}
          hint={t(draft.correctPrice ? 'editor.correctedPriceHint' : 'editor.newPriceHint')}
          onChange={(correctPrice) => change({ correctPrice })}
        />
      )}
    </>
  );
}
