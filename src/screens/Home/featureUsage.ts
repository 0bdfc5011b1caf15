// Which features the account uses, and so which of them get room on Home.
import { shallowEqual } from 'react-redux';
import type { RootState } from '@/app/store';
import { billSelectors } from '@/redux/bills/bills';
import { createSingleEntrySelector } from '@/redux/cache/createSingleEntrySelector';
import { contactSelectors } from '@/redux/contacts/contacts';
import { eventSelectors } from '@/redux/events/events';
import { habitSelectors } from '@/redux/habits/habits';
import { expenseSelectors } from '@/redux/money/expenses';
import { selectSharedSpaces } from '@/redux/money/spaces';
import { selectOwnBalance } from '@/redux/money/spending';
import { noteSelectors } from '@/redux/notes/notes';
import { selectFilterContacts } from '@/redux/reminders/personReminders';
import { reminderSelectors } from '@/redux/reminders/reminders';
import { taskSelectors } from '@/redux/tasks/tasks';
import { profileSelectors } from '@/redux/teams/business';
import { teamSelectors } from '@/redux/teams/teams';

const MAX_PERSON_COUNT = 3;

const CONTENT_SELECTORS = [
  reminderSelectors,
  taskSelectors,
  habitSelectors,
  eventSelectors,
  billSelectors,
  expenseSelectors,
  noteSelectors,
  teamSelectors,
  profileSelectors,
];

export const selectFeatureUsage = createSingleEntrySelector(
  [
    (state: RootState) =>
      CONTENT_SELECTORS.every(selectors =>
        selectors.selectCollection(state).isEmpty(),
      ),
    reminderSelectors.selectCollection,
    contactSelectors.selectCollection,
    teamSelectors.selectCollection,
    profileSelectors.selectCollection,
  ],
  (isNewAccount, reminders, contacts, teams, profiles) => ({
    isNewAccount,
    hasReminders: !reminders.isEmpty(),
    hasContacts: !contacts.isEmpty(),
    hasTeams: !teams.isEmpty(),
    hasBusiness: !profiles.isEmpty(),
  }),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectShortcutContacts = createSingleEntrySelector(
  [selectFilterContacts],
  contacts =>
    contacts.filter(contact => !contact.is_client).slice(0, MAX_PERSON_COUNT),
);

/** Returns a new array of the spaces in which the user owes or is owed money. The balances are memoized. */
export function selectUnsettledSpaces(state: RootState) {
  return selectSharedSpaces(state).filter(
    space => selectOwnBalance(state, space.id) !== 0,
  );
}
