import { parseAmountInput } from '@/text/money/amountInput';
import { formatMoney } from '@/text/money/amounts';
import { Text } from '../Text';
import { TextField, type TextFieldProps } from '../fields/TextField';

interface AmountFieldProps extends Omit<TextFieldProps, 'onChange'> {
  currency: string;
  /** The typed text; `parseAmountInput` reads it. */
  value: string;
  onChange(text: string): void;
}

/** An amount's text field, with the amount as it was understood below it. */
export function AmountField({
  currency,
  onChange,
  hint,
  ...props
}: AmountFieldProps) {
  const amount = parseAmountInput(props.value, currency);
  return (
    <TextField
      inputMode="decimal"
      hint={amount ? formatMoney(amount, currency) : hint}
      trailing={
        <Text variant="button" color="muted">
          {currency}
        </Text>
      }
      onChangeText={onChange}
      {...props}
    />
  );
}
