import type { RootState } from '@/app/store';
import { selectContactsById } from '@/redux/contacts/contacts';
import type { Space } from '@/domain/money/types';
import type { Reminder } from '@/services/api/types';
import { formatNames } from '@/text/phrases';

export const OWNER_ONLY_LABEL = 'Just you';

export function selectReminderRecipients(
  state: RootState,
  reminder: Pick<Reminder, 'recipient_ids' | 'includes_owner'>,
): string {
  const names = reminder.recipient_ids.flatMap(
    id => selectContactsById(state).get(id)?.name ?? [],
  );
  if (names.length === 0) {
    return reminder.includes_owner ? OWNER_ONLY_LABEL : 'Nobody';
  }
  return formatNames(reminder.includes_owner ? ['You', ...names] : names);
}

export function getSpaceRecipients(space: Space): string {
  return space.kind === 'shared' ? space.name : OWNER_ONLY_LABEL;
}
