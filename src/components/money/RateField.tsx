import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { TextField, type TextFieldProps } from '../fields/TextField';

interface RateFieldProps extends Omit<TextFieldProps, 'label'> {
  currency: string;
  targetCurrency: string;
}

export function RateField({
  currency,
  targetCurrency,
  ...props
}: RateFieldProps) {
  return (
    <TextField
      label={`1 ${currency} in ${targetCurrency}`}
      icon={ArrowLeftRight}
      inputMode="decimal"
      {...props}
    />
  );
}
