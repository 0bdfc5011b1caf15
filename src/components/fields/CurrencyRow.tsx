import Coins from 'lucide-react-native/icons/coins';
import { useCurrencyOptions } from '@/hooks/money/useCurrencyOptions';
import { Icon } from '../Icon';
import { OptionRow } from '../overlays/OptionSheet';

export function CurrencyRow({
  title = 'Currency',
  value,
  onChange,
}: {
  title?: string;
  value: string;
  onChange(currency: string): void;
}) {
  const options = useCurrencyOptions();
  return (
    <OptionRow
      title={title}
      leading={<Icon icon={Coins} />}
      options={options}
      value={value}
      valueText={value}
      onChange={onChange}
    />
  );
}
