import { BILL_DEFAULTS } from '@/domain/bills';
import { createId } from '@/domain/ids';
import { buildEqualSplit } from '@/domain/money/splits';
import { createItem } from '@/domain/notes/checklist';
import { buildExpense } from '@/redux/money/expenses';
import { DEFAULT_SPACE_SETTINGS } from '@/redux/money/spaces';
import { TEAM_ALERT_DEFAULTS } from '@/redux/teams/teamAlerts';
import {
  buildCategory,
  buildExpenseCreate,
  buildMember,
  SPACE_ID,
} from './money';
import { buildEvent, buildHabit, buildTask } from './planRecords';
import {
  buildContact,
  buildNote,
  buildOccurrence,
  buildReminder,
  TEST_USER,
} from './records';
import { TEST_NOW, type RecordsByEntity } from './store';

const { created_at } = TEST_USER;
const sharedSpaceId = createId();
const teamId = createId();
const contact = buildContact({ is_client: true });
const reminder = buildReminder({
  due_at: '2027-01-08T09:00:00Z',
  repeat_rule: 'FREQ=DAILY',
});
const category = buildCategory({ monthly_budget: 1500 });
const ownFields = { user_id: TEST_USER.id, name: 'Maya' };
const personalMember = buildMember(ownFields);
const ownMember = buildMember({ ...ownFields, space_id: sharedSpaceId });
const otherMember = buildMember({ space_id: sharedSpaceId });

/** A small account that gives every tab something to show. */
export const SAMPLE_ACCOUNT = {
  users: [TEST_USER],
  contacts: [contact],
  reminders: [reminder],
  occurrences: [buildOccurrence(reminder, TEST_NOW)],
  tasks: [buildTask({ due_date: '2027-01-07' })],
  habits: [buildHabit({ done_dates: ['2027-01-07'] })],
  events: [buildEvent({ contact_id: contact.id })],
  notes: [
    buildNote({
      title: 'Shopping',
      body: 'For Sunday',
      checklist: [createItem('Milk')],
    }),
  ],
  spaces: [
    {
      ...DEFAULT_SPACE_SETTINGS,
      id: sharedSpaceId,
      kind: 'shared',
      name: 'Flat 4B',
      currency: 'EUR',
      created_at,
    },
    {
      ...DEFAULT_SPACE_SETTINGS,
      id: SPACE_ID,
      kind: 'personal',
      name: 'Personal',
      currency: 'EUR',
      created_at,
    },
  ],
  space_members: [personalMember, ownMember, otherMember],
  categories: [category],
  expenses: [
    buildExpense(
      buildExpenseCreate(1250, {
        category_id: category.id,
        ...buildEqualSplit(1250, personalMember.id, [personalMember.id]),
      }),
      TEST_NOW,
    ),
    buildExpense(
      buildExpenseCreate(4000, {
        space_id: sharedSpaceId,
        note: '',
        ...buildEqualSplit(4000, ownMember.id, [ownMember.id, otherMember.id]),
      }),
      TEST_NOW,
    ),
  ],
  bills: [
    {
      ...BILL_DEFAULTS,
      id: createId(),
      name: 'Rent',
      amount: 90_000,
      currency: 'EUR',
      space_id: SPACE_ID,
      category_id: null,
      first_due_date: '2027-01-01',
      repeat_rule: 'FREQ=MONTHLY',
      paid_through: null,
    },
  ],
  teams: [
    { id: teamId, name: 'Choir', kind: 'project', member_ids: [contact.id] },
  ],
  team_alerts: [
    {
      ...TEAM_ALERT_DEFAULTS,
      id: createId(),
      team_id: teamId,
      message: 'Rehearsal moved',
      channels: ['sms'],
      is_draft: true,
    },
  ],
  business_profiles: [
    { id: createId(), name: 'Maya Tutoring', category: 'Tutoring' },
  ],
} as const satisfies RecordsByEntity;
