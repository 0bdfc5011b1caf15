import { AmountField } from '@/components/money/AmountField';
import { ConversionFields } from '@/components/money/ConversionFields';
import { useCurrencyOptions } from '@/hooks/money/useCurrencyOptions';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useExchangeRates } from '@/hooks/money/useExchangeRates';
import {
  findDailyRate,
  parseTotal,
  type ExpenseValues,
} from '@/forms/money/expenseForm';
import { formatMoney } from '@/text/money/amounts';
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
  const currencyOptions = useCurrencyOptions();

  function chooseCurrency(chosenCurrency: string): void {
    if (chosenCurrency !== currency) {
      setField('currency', chosenCurrency);
      setField('rate', null);
    }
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
            options={currencyOptions}
            value={currency}
            onChange={chooseCurrency}
          />
        }
        {...bindField('amount')}
      />
      {isForeign && (
        <ConversionFields
          {...parseTotal(values)}
          targetCurrency={baseCurrency}
          dailyRate={findDailyRate(values, rates)}
          error={errors.rate?.message}
          {...bindField('rate')}
        />
      )}
    </>
  );
}
