import Gauge from 'lucide-react-native/icons/gauge';
import { useEffect } from 'react';
import { getUsedAmount, isNearLimit, type LimitName } from '@/domain/usage';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { refreshUsage, selectLimitUsage } from '@/redux/account/usage';
import { describeLimitRemedy, formatUsage, LIMIT_NOUNS } from '@/text/usage';
import { Banner } from './Banner';

export interface UsageWarningProps {
  name: LimitName;
  /** For a limit that applies to each space. */
  spaceId?: string;
}

/** Renders nothing until the account is near the limit `name`. */
export function UsageWarning({ name, spaceId }: UsageWarningProps) {
  const dispatch = useAppDispatch();
  const usage = useAppSelector(state => selectLimitUsage(state, name));
  useEffect(() => {
    dispatch(refreshUsage(name));
  }, [dispatch, name]);

  if (!usage || !isNearLimit(usage, spaceId)) {
    return null;
  }
  const isFull = getUsedAmount(usage, spaceId) >= usage.maximum;
  return (
    <Banner
      icon={Gauge}
      tone={isFull ? 'danger' : 'warning'}
      title={`${isFull ? 'No room for more' : 'Running out of room for'} ${LIMIT_NOUNS[name]}`}
      message={`${formatUsage(usage, spaceId)} used. ${describeLimitRemedy(name)}`}
    />
  );
}
