import Hourglass from 'lucide-react-native/icons/hourglass';
import Moon from 'lucide-react-native/icons/moon';
import { Banner } from '..';
import { OptOutBanners } from '@/components/contacts/OptOutBanners';
import { PauseBanner } from '@/components/pauses/PauseBanner';
import { isRecipientPaused } from '@/domain/reminders/pauses';
import type { EscalationFields } from '@/domain/reminders/stepPlan';
import {
  useStepPreview,
  type StepPreviewInput,
} from '@/hooks/reminders/useStepPreview';
import { useNow } from '@/hooks/useNow';

interface SkippedStepBannersProps extends StepPreviewInput {
  escalation: EscalationFields;
  onMakeUrgent(): void;
}

/** Warns of pauses, of opt-outs, of calls at night, and of steps that the next occurrence supersedes. */
export function SkippedStepBanners({
  escalation,
  onMakeUrgent,
  ...input
}: SkippedStepBannersProps) {
  const reasons = useStepPreview(escalation, input)
    .flat()
    .flatMap(({ steps }) => steps.map(step => step.skipReason));
  const now = useNow();
  const pausedContacts = input.contacts.filter(contact =>
    input.periods.some(({ startAt }) =>
      isRecipientPaused(escalation, contact, startAt),
    ),
  );
  return (
    <>
      {pausedContacts.map(contact => (
        <PauseBanner key={contact.id} target={contact} now={now} />
      ))}
      <OptOutBanners
        contacts={input.contacts}
        includesOwner={input.includesOwner}
        channels={escalation.channels}
      />
      {reasons.includes('outside_calling_hours') && (
        <Banner
          icon={Moon}
          title="The call would be at night, so it will be skipped"
          message="Tap to make this urgent and call anyway."
          onPress={onMakeUrgent}
        />
      )}
      {reasons.includes('superseded') && (
        <Banner
          icon={Hourglass}
          title="Not every step fits before the next reminder"
          message="Shorten the wait or remove a step."
        />
      )}
    </>
  );
}
