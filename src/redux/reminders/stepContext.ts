import type { StepContext } from '@/domain/reminders/stepPlan';
import { selectUser } from '@/redux/account/account';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { selectContactsById } from '@/redux/contacts/contacts';
import type { RootState } from '@/app/store';

/** Triggers are scheduled also without permission, which the user can grant while the app is closed. */
export const selectTriggerContext = createSingleEntrySelector(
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

const selectIsPushBlocked = (state: RootState) =>
  state.notificationPermission.status !== 'granted' &&
  !state.preferences.hasOtherNotifyingDevice;

export const selectStepContext = createSingleEntrySelector(
  [selectTriggerContext, selectIsPushBlocked],
  (context, isPushBlocked): StepContext => ({ ...context, isPushBlocked }),
);
