import type { AppStore } from '@/app/store';
import { mutationDiscarded } from '@/redux/cache/cacheSlice';
import type { SeededRandom } from '@/testing/SeededRandom';
import { selectRejectedMutations } from '@/testing/store';
import { IntentLog } from './models/IntentLog';
import { MoneyModel } from './models/MoneyModel';
import type { ActionContext, Intent } from './models/ReferenceModel';
import { ReminderModel } from './models/ReminderModel';
import { SeriesModel } from './models/SeriesModel';

const UNDO_PERCENT = 50;

/** Performs the actions whose outcome a reference model predicts. */
export class RandomUser {
  readonly intentLog = new IntentLog();
  readonly reminderModel = new ReminderModel();
  readonly models = [new MoneyModel(), this.reminderModel, new SeriesModel()];
  private readonly lastIntents = new Map<AppStore, Intent>();
  private readonly random: SeededRandom;
  private actionCount = 0;

  constructor(random: SeededRandom) {
    this.random = random;
  }

  performAction(store: AppStore): void {
    this.discardConflicts(store);
    const lastIntent = this.lastIntents.get(store);
    if (lastIntent?.undoAction && this.random.generateBoolean(UNDO_PERCENT)) {
      this.intentLog.recordUndo(store, lastIntent);
      this.lastIntents.delete(store);
    } else {
      const model = this.random.pickItem(this.models);
      this.recordAction(store, context => model.performAction(context));
    }
  }

  /** Creates a reminder, and then moves, snoozes, confirms or deletes it. */
  createStoppedReminder(store: AppStore): void {
    const { recordId } = this.recordAction(store, context =>
      this.reminderModel.createReminder(context),
    );
    this.recordAction(store, context =>
      this.reminderModel.changeReminder(context, recordId),
    );
  }

  createActiveReminder(store: AppStore): void {
    this.recordAction(store, context =>
      this.reminderModel.createReminder(context),
    );
  }

  private recordAction(
    store: AppStore,
    performAction: (context: ActionContext) => Intent,
  ): Intent {
    const text = `action${this.actionCount++}`;
    const intent = this.intentLog.recordAction(store, () =>
      performAction({ store, random: this.random, text }),
    );
    this.lastIntents.set(store, intent);
    return intent;
  }

  private discardConflicts(store: AppStore): void {
    for (const { id } of selectRejectedMutations(store.getState())) {
      if (this.intentLog.hasMutation(id)) {
        store.dispatch(mutationDiscarded(id));
        this.lastIntents.delete(store);
      }
    }
  }
}
