import { useNavigation } from '@react-navigation/native';
import Banknote from 'lucide-react-native/icons/banknote';
import Clock from 'lucide-react-native/icons/clock';
import { shallowEqual } from 'react-redux';
import { Banner, Text } from '@/components';
import { UnreachableBanner } from '@/components/contacts/UnreachableBanner';
import { getEventInterval } from '@/domain/calendar/events';
import { getStartDate } from '@/domain/calendar/eventTimes';
import { hasBookingConfirmation } from '@/domain/teams/announcements';
import { hasSameJson } from '@/domain/collections';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { createEvent, eventSelectors } from '@/redux/events/events';
import {
  getAttendeeId,
  selectAttendeeContacts,
  selectAttendeeNamesById,
  selectDefaultAttendeeFields,
} from '@/redux/teams/attendance';
import { formatInterval } from '@/text/planner/calendar';
import { formatMoney } from '@/text/money/amounts';
import { formatPeriod } from '@/text/money/periods';
import {
  createEventFormValues,
  hasStartPassed,
  isAttendeeRemindedOnSave,
  type EventFormValues,
} from '@/forms/eventForm';
import { createEventSchema } from '@/forms/eventSchema';
import { OWNER_ONLY_LABEL } from '../../recipients';
import { buildDateChip, buildRepeatChip } from './detailChips';
import { findValidationError } from '@/forms/findValidationError';
import { OverlapBanner } from './OverlapBanner';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function EventProposal({ card, now }: ProposalProps<'event'>) {
  const { kind, id: eventId, ...cardFields } = card;
  const navigation = useNavigation();
  const event = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const attendees = useAppSelector(
    state => selectDefaultAttendeeFields(state, card),
    hasSameJson,
  );
  const draft = { ...cardFields, ...attendees };
  const fields = event ?? draft;
  const attendeeId = getAttendeeId(fields);
  const attendeeName = useAppSelector(selectAttendeeNamesById).get(attendeeId);
  const interval = getEventInterval(fields);
  const period = {
    first_day: getLocalDate(interval.startAt),
    last_day: getLocalDate(interval.endAt - 1),
  };
  const values = createEventFormValues(draft, {
    now,
    timeZone: draft.time_zone,
  });

  return (
    <ProposalCard
      card={card}
      hasRecord={Boolean(event)}
      title={fields.title}
      recipients={attendeeName ?? OWNER_ONLY_LABEL}
      details={[
        buildDateChip(formatPeriod(period, getLocalDate(now))),
        {
          icon: Clock,
          label: fields.is_all_day ? 'All day' : formatInterval(interval),
        },
        buildRepeatChip(fields.repeat_rule, getStartDate(fields)),
        fields.fee
          ? {
              icon: Banknote,
              label: formatMoney(fields.fee.amount, fields.fee.currency),
            }
          : false,
      ]}
      channels={fields.reminder_channels}
      error={
        attendeeId && !attendeeName
          ? 'Its client or team has been deleted.'
          : findValidationError(createEventSchema(draft.time_zone), values)
      }
      buildCreateAction={() => createEvent({ ...draft, id: eventId })}
      onEdit={() => navigation.navigate('EventEditor', { eventId, draft })}
    >
      {attendeeName && <AttendeeNotes values={values} now={now} />}
      {!fields.is_all_day && <OverlapBanner interval={interval} />}
    </ProposalCard>
  );
}

/** Says what Confirm sends to the client or the team. */
function AttendeeNotes({
  values,
  now,
}: {
  values: EventFormValues;
  now: number;
}) {
  const { attendees } = values;
  const contacts = useAppSelector(
    state => selectAttendeeContacts(state, attendees),
    shallowEqual,
  );
  if (hasStartPassed(values, now)) {
    return <Banner title="That time has passed" />;
  }
  const sendsAtOnce =
    isAttendeeRemindedOnSave(values, undefined, now) ||
    hasBookingConfirmation({ ...attendees, repeat_rule: values.repeatRule });
  return (
    <>
      <Text variant="caption" color="muted">
        {sendsAtOnce
          ? 'They get a message when you confirm.'
          : 'They’re reminded before it starts.'}
      </Text>
      <UnreachableBanner
        contacts={contacts}
        channels={attendees.reminder_channels}
      />
    </>
  );
}
