import type { Channel, Contact, Schemas } from '@/services/api/types';
import { useDebouncedResult } from '../useDebouncedResult';
import { useServices } from '../useServices';
import { useAppSelector } from '../useStore';

const FORECAST_DELAY_MS = 400;

export interface PlannedSends {
  contacts: Contact[];
  includesOwner?: boolean;
  channels: Channel[];
  text: string;
  sendTimes: number[];
  sourceKind?: Schemas['SourceKind'];
  isUrgent?: boolean;
}

/** Asks the server which of the sends it would refuse. There is no forecast without a connection. */
export function useSendForecast(
  sends: PlannedSends,
): Schemas['SendForecast'] | undefined {
  const { api } = useServices();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const body = {
    contact_ids: sends.contacts.map(({ id }) => id),
    includes_owner: sends.includesOwner,
    channels: sends.channels.filter(channel => channel !== 'push'),
    text: sends.text,
    send_times: sends.sendTimes.map(time => new Date(time).toJSON()),
    source_kind: sends.sourceKind,
    is_urgent: sends.isUrgent,
  };
  const hasSends = body.channels.length > 0 && body.send_times.length > 0;
  return useDebouncedResult(
    isOnline && hasSends ? JSON.stringify(body) : null,
    FORECAST_DELAY_MS,
    () => api.call('post', '/send-forecasts', { body }),
  );
}
