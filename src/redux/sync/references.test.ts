import { buildRequest } from '@/services/api/requests';
import type { Reminder } from '@/services/api/types';
import { clearReferences } from './references';
import type { Write } from './writes';

function buildWrite(backups: Reminder['backups']): Write {
  return {
    label: 'Tablets',
    request: buildRequest('patch', '/reminders/{reminder_id}', {
      path: { reminder_id: 'tablets' },
      body: { backups },
    }),
    changes: [
      {
        entity: 'reminders',
        id: 'tablets',
        kind: 'update',
        fields: { backups },
      },
    ],
  };
}

test('a backup whose contact was never saved is removed, and the owner stays', () => {
  const write = buildWrite([
    { contact_id: null, channels: ['push'] },
    { contact_id: 'tom', channels: ['sms'] },
  ]);

  expect(clearReferences(write, new Set(['tom']))).toEqual(
    buildWrite([{ contact_id: null, channels: ['push'] }]),
  );
});
