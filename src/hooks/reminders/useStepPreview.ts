import {
  OWNER,
  planSteps,
  type EscalationFields,
} from '@/domain/reminders/stepPlan';
import { selectStepContext } from '@/redux/reminders/stepContext';
import type { Contact } from '@/services/api/types';
import type { RecipientSteps } from '@/text/reminders/steps';
import { useAppSelector } from '../useStore';

export interface StepPreviewInput {
  contacts: Contact[];
  includesOwner: boolean;
  /** The next occurrence, then the others of its first day. */
  periods: { startAt: number; expiresAt?: number }[];
}

/** Returns every recipient's steps for each of `periods`. */
export function useStepPreview(
  escalation: EscalationFields,
  { contacts, includesOwner, periods }: StepPreviewInput,
): RecipientSteps[][] {
  const context = useAppSelector(selectStepContext);
  const recipients = [
    ...(includesOwner ? [{ name: 'you', ...OWNER }] : []),
    ...contacts.map(({ id, name }) => ({
      name,
      is_owner: false,
      contact_id: id,
    })),
  ];
  return periods.map(({ startAt, expiresAt = Infinity }) =>
    recipients.map(recipient => ({
      name: recipient.name,
      steps: planSteps(escalation, { recipient, startAt, expiresAt }, context),
    })),
  );
}
