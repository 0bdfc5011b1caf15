import type { StepContext } from '@/domain/reminders/stepPlan';
import { selectUser } from '@/redux/account/account';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectContactsById } from '@/redux/contacts/contacts';
import type { RootState } from '@/app/store';

export const selectStepContext = createSingleEntrySelector(
  [
    selectUser,
    selectContactsById,
    (state: RootState) => state.cache.availableChannels,
  ],
  (owner, contactsById, availableChannels): StepContext => ({
    owner,
    contactsById,
    availableChannels,
  }),
);
