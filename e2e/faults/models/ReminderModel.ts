import { expect } from '@playwright/test';
import type { RootState } from '@/app/store';
import { listPlannedOccurrences } from '@/domain/reminders/schedule';
import { DAY_MS } from '@/domain/time';
import {
  acknowledgeOccurrence,
  restoreOccurrence,
  snoozeOccurrence,
} from '@/redux/reminders/occurrences';
import {
  createReminder,
  deleteReminder,
  reminderSelectors,
  updateReminder,
} from '@/redux/reminders/reminders';
import type { Reminder } from '@/services/api/types';
import { TEST_NOW } from '@/testing/store';
import { pickRecord } from '../pickRecord';
import {
  createCreationIntent,
  createDeletionIntent,
  createUpdateIntent,
  type ActionContext,
  type Intent,
  type ReferenceModel,
} from './ReferenceModel';

const DUE_AT = '2027-01-08T10:00:00Z';
export const POSTPONED_UNTIL = '2027-01-08T15:00:00Z';

interface ModelReminder {
  title: string;
  isDone: boolean;
  /** Moved to or snoozed until `POSTPONED_UNTIL`. */
  isPostponed: boolean;
}

export function isTextReminder({ channels }: Reminder): boolean {
  return channels.includes('sms');
}

/** Text reminders, and whether the user still expects each of them. */
export class ReminderModel implements ReferenceModel {
  private readonly reminders = new Map<string, ModelReminder>();

  performAction(context: ActionContext): Intent {
    const { store, random } = context;
    const reminders = reminderSelectors
      .selectAll(store.getState())
      .filter(isTextReminder);
    return reminders.length === 0 || random.generateBoolean(25)
      ? this.createReminder(context)
      : this.changeReminder(context, pickRecord(random, reminders).id);
  }

  expectRecords(state: RootState): void {
    const reminders = reminderSelectors.selectAll(state).filter(isTextReminder);
    expect
      .soft(new Set(reminders.map(({ id }) => id)))
      .toEqual(new Set(this.reminders.keys()));
  }

  listExpectedTitles({
    includesPostponed,
  }: {
    includesPostponed: boolean;
  }): string[] {
    return [...this.reminders.values()]
      .filter(
        ({ isDone, isPostponed }) =>
          !isDone && (includesPostponed || !isPostponed),
      )
      .map(({ title }) => title)
      .sort();
  }

  createReminder({ store, random, text }: ActionContext): Intent {
    const id = random.generateId();
    store.dispatch(
      createReminder({
        id,
        title: text,
        due_at: DUE_AT,
        time_zone: 'Europe/London',
        channels: ['sms'],
      }),
    );
    return createCreationIntent('create reminder', this.reminders, id, {
      title: text,
      isDone: false,
      isPostponed: false,
    });
  }

  changeReminder({ store, random }: ActionContext, id: string): Intent {
    const reminder = reminderSelectors.selectById(store.getState(), id)!;
    const [occurrence] = listPlannedOccurrences(
      reminder,
      TEST_NOW,
      TEST_NOW + DAY_MS,
    );
    const target = { reminder, ...occurrence! };
    const kind = random.pickItem([
      'move reminder',
      'snooze reminder',
      'confirm reminder',
      'delete reminder',
    ]);
    switch (kind) {
      case 'move reminder':
        store.dispatch(updateReminder(id, { due_at: POSTPONED_UNTIL }));
        return createUpdateIntent(kind, this.reminders, id, () => ({
          isPostponed: true,
        }));
      case 'snooze reminder':
        store.dispatch(snoozeOccurrence(target, Date.parse(POSTPONED_UNTIL)));
        return createUpdateIntent(kind, this.reminders, id, ({ isDone }) =>
          isDone ? {} : { isPostponed: true },
        );
      case 'delete reminder':
        return createDeletionIntent(
          kind,
          this.reminders,
          id,
          store.dispatch(deleteReminder(reminder)),
        );
      case 'confirm reminder': {
        store.dispatch(acknowledgeOccurrence(target));
        return {
          ...createUpdateIntent(kind, this.reminders, id, () => ({
            isDone: true,
          })),
          undoAction: () => {
            store.dispatch(restoreOccurrence(target));
            return createUpdateIntent(
              `undo ${kind}`,
              this.reminders,
              id,
              () => ({ isDone: false }),
            );
          },
        };
      }
    }
  }
}
