import type { LinkedSource } from '@/domain/reminders/leads';
import type { components } from './generated';

export type Schemas = components['schemas'];

type SyncChanges = Required<Schemas['SyncChanges']>;

/** The entities that the server has registered for sync. */
export type EntityName = keyof SyncChanges;
export type EntityRecord<Entity extends EntityName> =
  SyncChanges[Entity]['records'][number];

export type Channel = Schemas['Channel'];
export type Contact = EntityRecord<'contacts'>;
export type Occurrence = EntityRecord<'occurrences'>;
/** `reminderSelectors` add `source` to the reminder of a task, habit, event or bill. */
export type Reminder = EntityRecord<'reminders'> & { source?: LinkedSource };
export type User = EntityRecord<'users'>;
