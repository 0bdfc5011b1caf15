import Coins from 'lucide-react-native/icons/coins';
import { CURRENT_CURRENCIES } from '@/domain/money/currencies';
import { Icon } from './Icon';
import { OptionRow } from './OptionSheet';

export const CURRENCY_OPTIONS = CURRENT_CURRENCIES.map(
  ({ code, currency, countries }) => ({
    value: code,
    title: code,
    subtitle: currency,
    keywords: countries.join(' '),
  }),
);

export function CurrencyRow({
  title = 'Currency',
  value,
  onChange,
}: {
  title?: string;
  value: string;
  onChange(currency: string): void;
}) {
  return (
    <OptionRow
      title={title}
      leading={<Icon icon={Coins} />}
      options={CURRENCY_OPTIONS}
      value={value}
      valueText={value}
      onChange={onChange}
    />
  );
}
