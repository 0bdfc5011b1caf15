import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent } from 'react';
import {
  EmptyState,
  Screen,
  ScrollArea,
  SectionHeader,
  Skeleton,
  TintedHeader,
} from '@/components';
import { SPACE_LIMIT_NAMES, type LimitUsage } from '@/domain/usage';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { loadUsage } from '@/redux/account/usage';
import { UsageCard } from './components/UsageCard';

function isPerSpace({ name }: LimitUsage): boolean {
  return SPACE_LIMIT_NAMES.includes(name);
}

export function UsageScreen() {
  const dispatch = useAppDispatch();
  const usages = useAppSelector(state => state.usage.usages);
  const loading = useRequest(() => dispatch(loadUsage()));
  const startLoading = useEffectEvent(loading.run);
  useEffect(() => {
    startLoading();
  }, []);

  const header = (
    <TintedHeader
      hasBackButton
      title="Storage and limits"
      subtitle="Reaching a limit never deletes anything"
    />
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        {loading.errorMessage && (
          <EmptyState
            icon={CloudOff}
            title="Your storage didn’t load"
            message={loading.errorMessage}
            action={{ label: 'Try again', onPress: loading.run }}
          />
        )}
        {!loading.errorMessage && usages.length === 0 && <Skeleton />}
        {!loading.errorMessage && usages.length > 0 && (
          <>
            <SectionHeader title="Your account" />
            <UsageCard usages={usages.filter(usage => !isPerSpace(usage))} />
            <SectionHeader title="Most in one space" />
            <UsageCard usages={usages.filter(isPerSpace)} />
          </>
        )}
      </ScrollArea>
    </Screen>
  );
}
