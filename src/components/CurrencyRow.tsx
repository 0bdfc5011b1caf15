import { data as currencies } from 'currency-codes';
import Coins from 'lucide-react-native/icons/coins';
import { Icon } from './Icon';
import { OptionRow } from './OptionSheet';

// ISO 4217 lists metals, bond units and test codes under the placeholder countries "Zz01" and so on.
export const CURRENCY_OPTIONS = currencies
  .filter(({ countries }) => !/^zz/i.test(countries[0] ?? ''))
  .map(({ code, currency, countries }) => ({
    value: code,
    title: code,
    subtitle: currency,
    keywords: countries.join(' '),
  }));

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
