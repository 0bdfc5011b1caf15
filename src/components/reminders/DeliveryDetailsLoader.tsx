import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, useEffectEvent } from 'react';
import { useRequest } from '@/hooks/useRequest';
import { useAppDispatch } from '@/hooks/useStore';
import { loadDeliveryDetails } from '@/redux/reminders/deliveryDetails';
import { EmptyState } from '../EmptyState';
import { Skeleton } from '../Skeleton';

/** Takes the place of the recipients of an occurrence that has a `delivery_summary`, and loads them. */
export function DeliveryDetailsLoader({
  occurrenceId,
}: {
  occurrenceId: string;
}) {
  const dispatch = useAppDispatch();
  const request = useRequest((id: string) => dispatch(loadDeliveryDetails(id)));
  const startRequest = useEffectEvent(request.run);

  useEffect(() => {
    startRequest(occurrenceId);
  }, [occurrenceId]);

  return request.errorMessage ? (
    <EmptyState
      icon={CloudOff}
      title="Couldn’t load everyone’s answers"
      message={request.errorMessage}
      action={{ label: 'Try again', onPress: () => request.run(occurrenceId) }}
    />
  ) : (
    <Skeleton />
  );
}
