import { useNow } from '../useNow';
import { useServices } from '../useServices';
import { useAppSelector } from '../useStore';
import { useUser } from '../useUser';
import { selectContactsById } from '@/redux/contacts/contacts';
import type { ReminderFormContext } from '@/forms/reminderForm';

export function useReminderFormContext(): ReminderFormContext {
  return {
    now: useNow(),
    phoneTimeZone: useServices().platform.device.getTimeZone(),
    defaultChannels: useUser().default_channels,
    availableChannels: useAppSelector(state => state.cache.availableChannels),
    contactsById: useAppSelector(selectContactsById),
  };
}
