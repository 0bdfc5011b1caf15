import { convertAmount, isRatePlausible } from '@/domain/money/conversion';
import { useAppSelector } from '@/hooks/useStore';
import { selectLastRate } from '@/redux/money/lastRates';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import { formatDecimalInput, parseRateInput } from '@/text/money/amountInput';
import { formatMoney } from '@/text/money/amounts';
import { joinDetails } from '@/text/phrases';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { RateField } from './RateField';

interface ConversionFieldsProps {
  amount: number;
  currency: string;
  targetCurrency: string;
  dailyRate: string | null;
  error?: string;
  /** The typed rate. Null follows the daily rate. */
  value: string | null;
  onChange(text: string | null): void;
}

/** An exchange rate with the converted amount, and a warning if it looks mistyped. */
export function ConversionFields({
  amount,
  currency,
  targetCurrency,
  dailyRate,
  error,
  value,
  onChange,
}: ConversionFieldsProps) {
  const referenceRate = useAppSelector(
    state => dailyRate ?? selectLastRate(state, currency, targetCurrency),
  );
  const rate = value === null ? dailyRate : parseRateInput(value);
  const referenceText = `the ${dailyRate ? 'daily' : 'last'} rate of ${formatDecimalInput(referenceRate ?? '')}`;
  const convertedText =
    rate &&
    formatMoney(
      convertAmount(amount, currency, rate, targetCurrency),
      targetCurrency,
    );

  function describeRate(): string | undefined {
    if (convertedText) {
      return joinDetails(
        `Counts as ${convertedText}`,
        rate === dailyRate && 'daily rate',
      );
    }
    return dailyRate
      ? undefined
      : `${getErrorCodeMessage('rate_required')} Only about 30 major currencies have daily rates.`;
  }

  return (
    <>
      <RateField
        currency={currency}
        targetCurrency={targetCurrency}
        value={value ?? formatDecimalInput(dailyRate ?? '')}
        hint={describeRate()}
        error={error}
        onChangeText={onChange}
      />
      {rate && referenceRate && !isRatePlausible(rate, referenceRate) && (
        <Banner
          title={`That’s far from ${referenceText}`}
          message={`${formatMoney(amount, currency)} would count as ${convertedText}.`}
        />
      )}
      {referenceRate && rate !== referenceRate && (
        <Button
          variant="text"
          label={`Use ${referenceText}`}
          onPress={() =>
            onChange(dailyRate ? null : formatDecimalInput(referenceRate))
          }
        />
      )}
    </>
  );
}
