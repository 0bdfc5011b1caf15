import { useAppSelector } from '@/hooks/useStore';
import { selectLastRate } from '@/redux/money/lastRates';
import { formatDecimalInput } from '@/text/amountInput';
import { Button } from '../Button';

interface LastRateButtonProps {
  currency: string;
  targetCurrency: string;
  onSelect(rateText: string): void;
}

/** Offers the rate last used for a pair that has no daily rate. */
export function LastRateButton({
  currency,
  targetCurrency,
  onSelect,
}: LastRateButtonProps) {
  const rate = useAppSelector(state =>
    selectLastRate(state, currency, targetCurrency),
  );
  if (!rate) {
    return null;
  }
  const rateText = formatDecimalInput(rate);
  return (
    <Button
      variant="text"
      label={`Use the last rate of ${rateText}`}
      onPress={() => onSelect(rateText)}
    />
  );
}
