// Backups in the user's words.
import type { Backup } from '@/domain/reminders/backups';
import type { Step } from '@/domain/reminders/stepPlan';
import type { Channel, Contact } from '@/services/api/types';
import { formatTime } from '../dates';
import { CHANNEL_TEXTS, SKIP_REASON_TEXTS } from './deliveries';
import { capitalizeText } from '../phrases';

export function getBackupTitle(
  contactId: string | null,
  contactsById: Map<string, Contact>,
): string {
  return contactId
    ? `Ask ${contactsById.get(contactId)?.name ?? 'someone'} to check`
    : 'Tell me';
}

/** Returns text such as "Me, then Tom". */
export function describeBackups(
  backups: Backup[],
  contactsById: Map<string, Contact>,
): string {
  return joinSequence(
    backups.flatMap(({ contact_id }) =>
      contact_id ? (contactsById.get(contact_id)?.name ?? []) : 'me',
    ),
  );
}

export function describeBackupChannels({ channels }: Backup): string {
  return joinSequence(channels.map(getChannelNoun));
}

/** Returns text such as "Text, then call at 08:50". The row shows the time of the first step that is sent. */
export function describeBackupSteps(steps: Step[], timeZone?: string): string {
  const firstStep = steps.find(step => !step.skipReason);
  return joinSequence(
    steps.map(step => {
      const name = getChannelNoun(step.channel);
      if (step.skipReason) {
        return `${name} (skipped: ${SKIP_REASON_TEXTS[step.skipReason]})`;
      }
      return step === firstStep
        ? name
        : `${name} at\u00a0${formatTime(step.dueAt, timeZone)}`;
    }),
  );
}

function getChannelNoun(channel: Channel): string {
  const { shortName } = CHANNEL_TEXTS[channel];
  return channel === 'whatsapp' ? shortName : shortName.toLowerCase();
}

function joinSequence(parts: string[]): string {
  return capitalizeText(parts.join(', then '));
}
