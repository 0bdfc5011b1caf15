// The step plan in the user's words.
import { groupBy } from '@/domain/collections';
import type { Step } from '@/domain/reminders/stepPlan';
import { formatTime } from '../dates';
import { CHANNEL_TEXTS, SKIP_REASON_TEXTS } from './deliveries';
import { capitalizeText, formatNames, joinDetails } from '../phrases';

export interface RecipientSteps {
  name: string;
  steps: Step[];
}

/** Describes one channel's step where recipients differ or are skipped, such as "You at 09:10 · Dad at 09:00". */
export function describeChannelSteps(
  plans: RecipientSteps[],
  timeZone?: string,
): string {
  const groups = groupPlans(
    plans,
    ({ dueAt, skipReason }) => skipReason ?? String(dueAt),
  );
  const parts = groups.map(({ names, steps: [step] }) => {
    const isEveryone = names.length === plans.length;
    if (step?.skipReason) {
      const reason = SKIP_REASON_TEXTS[step.skipReason];
      return isEveryone
        ? `skipped: ${reason}`
        : `skipped for ${formatNames(names)}: ${reason}`;
    }
    return (
      step &&
      !isEveryone &&
      `${formatNames(names)} at ${formatTime(step.dueAt, timeZone)}`
    );
  });
  return capitalizeText(joinDetails(...parts));
}

/** Lists the steps that will be sent, such as "Text 09:20, Call 09:30". */
export function describeSentSteps(
  plans: RecipientSteps[],
  timeZone?: string,
): string {
  const describeStep = ({ channel, dueAt }: Step) =>
    `${CHANNEL_TEXTS[channel].shortName}\u00a0${formatTime(dueAt, timeZone)}`;
  const sentPlans = plans.map(({ name, steps }) => ({
    name,
    steps: steps.filter(step => !step.skipReason),
  }));
  const groups = groupPlans(sentPlans, describeStep);
  return groups
    .map(({ names, steps }) => {
      const text = steps.map(describeStep).join(', ') || 'Nothing can be sent';
      return groups.length === 1
        ? text
        : `${capitalizeText(formatNames(names))}: ${text}`;
    })
    .join('\n');
}

function groupPlans(
  plans: RecipientSteps[],
  getStepKey: (step: Step) => string,
) {
  const groups = groupBy(plans, ({ steps }) => steps.map(getStepKey).join());
  return [...groups.values()].map(group => ({
    names: group.map(({ name }) => name),
    steps: group[0]!.steps,
  }));
}
