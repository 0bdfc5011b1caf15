import { useState } from 'react';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { useUser } from '@/hooks/useUser';
import { sendQueuedWrites } from '@/redux/sync/sendQueuedWrites';
import { ApiError } from '@/services/api/ApiError';
import { buildRequest } from '@/services/api/requests';
import { parseRateInput } from '@/text/money/amountInput';
import { Button } from '../Button';
import { CurrencyRow } from '../fields/CurrencyRow';
import { Sheet } from '../overlays/Sheet';
import { FieldError } from '../fields/TextField';
import { RateField } from './RateField';

/** A full space can take longer to convert than the default timeout. */
const CONVERSION_TIMEOUT_MS = 90_000;

/** Changes the base currency. This needs a connection, because the server converts every personal expense. */
export function BaseCurrencyRow() {
  const currency = useUser().base_currency;
  const [targetCurrency, setTargetCurrency] = useState<string | null>(null);
  return (
    <>
      <CurrencyRow
        title="Base currency"
        value={currency}
        onChange={setTargetCurrency}
      />
      {targetCurrency && targetCurrency !== currency && (
        <ConversionSheet
          currency={currency}
          targetCurrency={targetCurrency}
          onClose={() => setTargetCurrency(null)}
        />
      )}
    </>
  );
}

interface ConversionSheetProps {
  currency: string;
  targetCurrency: string;
  onClose(): void;
}

function ConversionSheet({
  currency,
  targetCurrency,
  onClose,
}: ConversionSheetProps) {
  const { api, accountSync } = useServices();
  const dispatch = useAppDispatch();
  const [isRateRequired, setIsRateRequired] = useState(false);
  const [rateText, setRateText] = useState('');
  const fallbackRate = parseRateInput(rateText);
  const request = useRequest(async () => {
    // A queued budget is an amount in the current currency.
    await dispatch(sendQueuedWrites());
    try {
      const body = { currency: targetCurrency, fallback_rate: fallbackRate };
      await api.sendRequest({
        ...buildRequest('put', '/account/base-currency', { body }),
        extraTimeoutMs: CONVERSION_TIMEOUT_MS,
      });
      await accountSync.syncNow();
      onClose();
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'rate_required')) {
        throw error;
      }
      setIsRateRequired(true);
    }
  });
  return (
    <Sheet
      title={`Switch to ${targetCurrency}?`}
      message="Your totals and budgets are converted at each day’s rate. What you paid, and your shared spaces, stay as they are."
      onClose={onClose}
    >
      {isRateRequired && (
        <RateField
          currency={currency}
          targetCurrency={targetCurrency}
          hint="Some days have no daily rate. Enter the one to use for those."
          value={rateText}
          onChangeText={setRateText}
        />
      )}
      <FieldError message={request.errorMessage} />
      <Button
        label={`Convert to ${targetCurrency}`}
        disabled={isRateRequired && !fallbackRate}
        isLoading={request.isRunning}
        onPress={() => request.run()}
      />
    </Sheet>
  );
}
