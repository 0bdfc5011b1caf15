import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { useUser } from '../../hooks/useUser';
import { selectContactsById } from '../../redux/contacts';
import type { ReminderFormContext } from './reminderForm';

export function useReminderFormContext(): ReminderFormContext {
  return {
    now: useNow(),
    phoneTimeZone: useServices().platform.device.getTimeZone(),
    defaultChannels: useUser().default_channels,
    availableChannels: useAppSelector(state => state.cache.availableChannels),
    contactsById: useAppSelector(selectContactsById),
  };
}
