import { useAppSelector } from '@/hooks/useStore';
import { selectIsServerReachable } from '@/redux/sync/connectionSlice';
import { describeSendTiming } from '@/text/teams/attendance';

export function useSendTiming(onlineText?: string): string {
  return describeSendTiming(
    useAppSelector(selectIsServerReachable),
    onlineText,
  );
}
