import type { ParsedTitle } from '@/components/assistant/TitleTimeChip';
import { hasSameJson } from '@/domain/collections';
import {
  listTodayChanges,
  type TodayChange,
} from '@/domain/reminders/todayChanges';
import {
  canReplaceWithheldSlots,
  changeRepeatRule,
  replaceWithheldSlots,
  toScheduleFields,
  type ScheduleContext,
  type ScheduleValues,
} from '@/forms/reminderSchedule';
import type { ReminderFormValues } from '@/forms/reminderForm';
import type { EditorForm } from '@/hooks/editors/useEditorForm';
import { useAppSelector } from '@/hooks/useStore';
import { selectContactsById } from '@/redux/contacts/contacts';
import type { Occurrence, Reminder } from '@/services/api/types';

/** Edits the form's `schedule`, and returns what the edit changes in today's `occurrences` of `reminder`. */
export function useScheduleField(
  {
    values: { schedule, recipients },
    initialValues,
    setField,
  }: EditorForm<ReminderFormValues>,
  reminder: Reminder | undefined,
  occurrences: Occurrence[],
  context: ScheduleContext,
) {
  const contactsById = useAppSelector(selectContactsById);
  const todayChanges = listChanges(schedule);

  function listChanges(updated: ScheduleValues): TodayChange[] {
    const fields = {
      ...toScheduleFields(updated, context),
      recipient_ids: recipients.contactIds,
      includes_owner: recipients.includesOwner,
    };
    const isEdited = !hasSameJson(updated, initialValues.schedule);
    return reminder && isEdited
      ? listTodayChanges(
          reminder,
          { ...reminder, ...fields },
          occurrences,
          contactsById,
          context.now,
        )
      : [];
  }

  /** Moving a finished reminder that does not repeat can only mean that it should be sent again. */
  function changeSchedule(updated: ScheduleValues): void {
    const pastChanges = updated.repeatRule
      ? []
      : listChanges(updated).filter(
          change => change.scheduledAt <= context.now,
        );
    setField(
      'schedule',
      replaceWithheldSlots(updated, pastChanges, occurrences),
    );
  }

  function sendWithheldTimes(): void {
    setField(
      'schedule',
      replaceWithheldSlots(schedule, todayChanges, occurrences),
    );
  }

  function applyParsedTitle({
    title,
    date,
    time,
    repeatRule,
  }: ParsedTitle): void {
    const timesOfDay = time
      ? [{ ...schedule.timesOfDay[0]!, time }]
      : schedule.timesOfDay;
    setField('title', title);
    changeSchedule(
      changeRepeatRule(
        { ...schedule, date, timesOfDay },
        repeatRule ?? schedule.repeatRule,
      ),
    );
  }

  return {
    todayChanges,
    canSendWithheldTimes: canReplaceWithheldSlots(
      schedule,
      todayChanges,
      occurrences,
    ),
    changeSchedule,
    sendWithheldTimes,
    applyParsedTitle,
  };
}
