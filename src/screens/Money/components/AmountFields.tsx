import { Button, CURRENCY_OPTIONS } from '@/components';
import { AmountField } from '@/components/money/AmountField';
import { LastRateButton } from '@/components/money/LastRateButton';
import { RateField } from '@/components/money/RateField';
import { convertAmount } from '@/domain/money/conversion';
import type { EditorForm } from '@/hooks/useEditorForm';
import { useExchangeRates } from '@/hooks/useExchangeRates';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatDecimalInput } from '@/text/amountInput';
import { formatMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';
import {
  findDailyRate,
  parseTotal,
  resolveRate,
  type ExpenseValues,
} from '@/forms/expenseForm';
import { OptionChip } from './OptionChip';

interface AmountFieldsProps {
  editor: EditorForm<ExpenseValues>;
  autoFocus: boolean;
}

/** The amount, its currency and, for a foreign currency, the exchange rate. */
export function AmountFields({ editor, autoFocus }: AmountFieldsProps) {
  const { form, values, setField, bindField } = editor;
  const { currency, baseCurrency } = values;
  const { errors } = form.formState;
  const isForeign = currency !== baseCurrency;
  const rates = useExchangeRates(values.date, isForeign);
  const dailyRate = findDailyRate(values, rates);
  const rate = resolveRate(values, rates);

  function chooseCurrency(chosenCurrency: string): void {
    if (chosenCurrency !== currency) {
      setField('currency', chosenCurrency);
      setField('rate', null);
    }
  }

  function describeRate(): string | undefined {
    if (!rate) {
      return dailyRate
        ? undefined
        : `${getErrorCodeMessage('rate_required')} Only about 30 major currencies have daily rates.`;
    }
    const baseAmount = convertAmount(
      parseTotal(values).amount,
      currency,
      rate,
      baseCurrency,
    );
    return joinDetails(
      `Counts as ${formatMoney(baseAmount, baseCurrency)}`,
      rate === dailyRate && 'daily rate',
    );
  }

  return (
    <>
      <AmountField
        label="Amount"
        variant="title"
        placeholder="0"
        hint={formatMoney(0, currency)}
        autoFocus={autoFocus}
        currency={currency}
        error={errors.amount?.message}
        trailing={
          <OptionChip
            title="Currency"
            options={CURRENCY_OPTIONS}
            value={currency}
            onChange={chooseCurrency}
          />
        }
        {...bindField('amount')}
      />
      {isForeign && (
        <RateField
          currency={currency}
          targetCurrency={baseCurrency}
          value={values.rate ?? formatDecimalInput(dailyRate ?? '')}
          hint={describeRate()}
          error={errors.rate?.message}
          onChangeText={text => setField('rate', text)}
        />
      )}
      {!dailyRate && !rate && (
        <LastRateButton
          currency={currency}
          targetCurrency={baseCurrency}
          onSelect={text => setField('rate', text)}
        />
      )}
      {dailyRate && rate !== dailyRate && (
        <Button
          variant="text"
          label={`Use the daily rate of ${formatDecimalInput(dailyRate)}`}
          onPress={() => setField('rate', null)}
        />
      )}
    </>
  );
}
