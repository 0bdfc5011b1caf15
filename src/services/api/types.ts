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
export type Reminder = EntityRecord<'reminders'>;
export type User = EntityRecord<'users'>;
