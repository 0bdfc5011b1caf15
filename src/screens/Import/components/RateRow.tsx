import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState } from 'react';
import { Button, Icon, ListRow, Sheet } from '@/components';
import { RateField } from '@/components/money/RateField';
import { convertAmount } from '@/domain/money/conversion';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { Schemas } from '@/services/api/types';
import { formatDecimalInput, parseRateInput } from '@/text/money/amountInput';
import { formatMoney } from '@/text/money/amounts';
import type { PreviewProps } from '../useImportPreview';

interface RateProps extends PreviewProps {
  rate: Schemas['PreviewRate'];
}

export function RateRow(props: RateProps) {
  const { currency, target_currency, rate, is_missing } = props.rate;
  const sheet = useDisclosure();
  const rateText = rate ? formatDecimalInput(rate) : 'Each day’s rate';
  return (
    <>
      <ListRow
        title={`${currency} to ${target_currency}`}
        leading={<Icon icon={ArrowLeftRight} />}
        value={is_missing ? 'Enter a rate' : rateText}
        valueColor={is_missing ? 'warning' : 'accent'}
        onPress={sheet.open}
      />
      {sheet.isOpen && <RateSheet {...props} onClose={sheet.close} />}
    </>
  );
}

function RateSheet({
  preview,
  options,
  rate,
  onChange,
  onClose,
}: RateProps & { onClose(): void }) {
  const { currency, target_currency } = rate;
  const [text, setText] = useState(formatDecimalInput(rate.rate ?? ''));
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedRate = parseRateInput(text);
  const exampleAmount =
    preview.rows.find(row => row.is_selected && row.currency === currency)
      ?.amount ?? 0;
  const convertedText =
    typedRate &&
    formatMoney(
      convertAmount(exampleAmount, currency, typedRate, target_currency),
      target_currency,
    );

  function submitRate(): void {
    setIsSubmitted(true);
    if (typedRate) {
      onClose();
      onChange({ rates: { ...options.rates, [currency]: typedRate } });
    }
  }

  return (
    <Sheet
      title="Exchange rate"
      message={`It applies to every row in ${currency}.`}
      onClose={onClose}
    >
      <RateField
        currency={currency}
        targetCurrency={target_currency}
        value={text}
        hint={
          convertedText
            ? `${formatMoney(exampleAmount, currency)} becomes ${convertedText}`
            : undefined
        }
        error={
          isSubmitted && !typedRate ? 'Enter a rate above zero.' : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitRate}
      />
      <Button label="Use this rate" onPress={submitRate} />
    </Sheet>
  );
}
