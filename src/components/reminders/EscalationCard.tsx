import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { StyleSheet } from 'react-native';
import {
  Card,
  ChipButton,
  FieldError,
  OptionSheet,
  Row,
  SwitchRow,
  Text,
  Touchable,
} from '..';
import { CALLING_HOURS } from '@/domain/reminders/escalation';
import type { Step } from '@/domain/reminders/stepPlan';
import { useDisclosure } from '@/hooks/useDisclosure';
import {
  useStepPreview,
  type StepPreviewInput,
} from '@/hooks/reminders/useStepPreview';
import type { Channel, Reminder } from '@/services/api/types';
import { formatClockTime, formatTime } from '@/text/dates';
import { formatNames } from '@/text/phrases';
import {
  describeChannelSteps,
  describeSentSteps,
  type RecipientSteps,
} from '@/text/reminders/steps';
import { TOUCH_TARGET } from '@/theme';
import { ChannelListEditor } from './ChannelListEditor';
import { SkippedStepBanners } from './SkippedStepBanners';
import { StepRow } from './StepRow';

const WAIT_OPTIONS = [5, 10, 15, 20, 30, 45, 60].map(minutes => ({
  value: minutes,
  title: `${minutes} minutes`,
}));
const RETRY_OPTIONS = [
  'Don’t try again',
  'Try again once',
  'Try again twice',
  'Try again 3 times',
].map((title, value) => ({ title, value }));

interface BoundField<Value> {
  value: Value;
  onChange(value: Value): void;
}

interface EscalationCardProps extends StepPreviewInput {
  sourceKind?: Reminder['source_kind'];
  timeZone?: string;
  channels: BoundField<Channel[]>;
  channelsError: string | undefined;
  escalationMinutes: BoundField<number>;
  retryCount?: BoundField<number>;
  isUrgent: BoundField<boolean>;
}

export function EscalationCard({
  sourceKind,
  timeZone,
  channels,
  channelsError,
  escalationMinutes,
  retryCount,
  isUrgent,
  ...input
}: EscalationCardProps) {
  const waitSheet = useDisclosure();
  const retrySheet = useDisclosure();
  const escalation = {
    source_kind: sourceKind,
    channels: channels.value,
    escalation_minutes: escalationMinutes.value,
    retry_count: retryCount?.value ?? 0,
    is_urgent: isUrgent.value,
  };
  const [plans = []] = useStepPreview(escalation, {
    ...input,
    periods: input.periods.slice(0, 1),
  });
  const selectSteps = (select: (steps: Step[]) => Step[]) =>
    plans.map(({ name, steps }) => ({ name, steps: select(steps) }));
  const selectChannelSteps = (channel: Channel) =>
    selectSteps(steps =>
      steps.filter(step => step.channel === channel).slice(0, 1),
    );
  const retryPlans = selectSteps(steps =>
    steps.slice(steps.length / (1 + escalation.retry_count)),
  );

  return (
    <>
      <Card style={styles.card}>
        <Row justify="space-between">
          <Text variant="label" color="muted" style={styles.heading}>
            How to reach {formatNames(plans.map(({ name }) => name)) || 'them'}
          </Text>
          <Touchable
            label={`Wait for an answer, ${escalationMinutes.value} min apart`}
            onPress={waitSheet.open}
            style={styles.waitButton}
          >
            <Text variant="button" color="accent">
              {escalationMinutes.value} min apart
            </Text>
          </Touchable>
        </Row>
        <ChannelListEditor
          allowsPush={input.includesOwner}
          describeStep={channel =>
            describeChannelSteps(selectChannelSteps(channel), timeZone)
          }
          getStepTime={channel =>
            formatFirstTime(selectChannelSteps(channel), timeZone)
          }
          lastRow={
            escalation.retry_count > 0 && (
              <StepRow
                time={formatFirstTime(retryPlans, timeZone)}
                title={RETRY_OPTIONS[escalation.retry_count]!.title}
                subtitle={describeSentSteps(retryPlans, timeZone)}
                onPress={retrySheet.open}
              />
            )
          }
          lastChip={
            retryCount?.value === 0 && (
              <ChipButton
                icon={Repeat2}
                label="Try again"
                onPress={() => retryCount.onChange(1)}
              />
            )
          }
          {...channels}
        />
        <FieldError message={channelsError} />
      </Card>
      <SkippedStepBanners
        {...input}
        escalation={escalation}
        onMakeUrgent={() => isUrgent.onChange(true)}
      />
      {waitSheet.isOpen && (
        <OptionSheet
          title="Wait for an answer"
          message="The time between one step and the next"
          options={WAIT_OPTIONS}
          onClose={waitSheet.close}
          {...escalationMinutes}
        />
      )}
      {retrySheet.isOpen && retryCount && (
        <OptionSheet
          title="Try again"
          message="Go through the steps again if nobody answers"
          options={RETRY_OPTIONS}
          onClose={retrySheet.close}
          {...retryCount}
        />
      )}
    </>
  );
}

/** Returns the time of the earliest step that will be sent, or null if there is none. */
function formatFirstTime(
  plans: RecipientSteps[],
  timeZone?: string,
): string | null {
  const times = plans.flatMap(({ steps }) =>
    steps.filter(step => !step.skipReason).map(step => step.dueAt),
  );
  return times.length > 0 ? formatTime(Math.min(...times), timeZone) : null;
}

export function UrgentRow(field: BoundField<boolean>) {
  return (
    <SwitchRow
      title="Urgent"
      subtitle={`Also call between ${formatClockTime(CALLING_HOURS.end)} and ${formatClockTime(CALLING_HOURS.start)}`}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4, paddingBottom: 8 },
  heading: { flexShrink: 1, paddingVertical: 10 },
  waitButton: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
