import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { Banner } from '@/components';
import { useCalendarItems } from '@/hooks/useCalendarItems';
import {
  createDateRange,
  intersectsInterval,
  type Interval,
} from '@/domain/calendar/dateRanges';
import { getEventInterval } from '@/domain/calendar/events';
import { getStartDate } from '@/domain/calendar/eventTimes';
import { getLocalDate } from '@/domain/time';
import { useAppSelector } from '@/hooks/useStore';
import { createEvent, eventSelectors } from '@/redux/events/events';
import { formatInterval } from '@/text/calendar';
import { formatPeriod } from '@/text/periods';
import { formatNames } from '@/text/phrases';
import { createEventFormValues } from '@/forms/eventForm';
import { createEventSchema } from '@/forms/eventSchema';
import { buildDateChip, buildRepeatChip } from './detailChips';
import { findValidationError } from '@/forms/findValidationError';
import { ProposalCard, type ProposalProps } from './ProposalCard';

export function EventProposal({ card, now }: ProposalProps<'event'>) {
  const { kind, id: eventId, ...draft } = card;
  const navigation = useNavigation();
  const event = useAppSelector(state =>
    eventSelectors.selectById(state, eventId),
  );
  const fields = event ?? draft;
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
      details={[
        buildDateChip(formatPeriod(period, getLocalDate(now))),
        {
          icon: Clock,
          label: fields.is_all_day ? 'All day' : formatInterval(interval),
        },
        buildRepeatChip(fields.repeat_rule, getStartDate(fields)),
      ]}
      error={findValidationError(createEventSchema(draft.time_zone), values)}
      buildCreateAction={() => createEvent({ ...draft, id: eventId })}
      onEdit={() => navigation.navigate('EventEditor', { eventId, draft })}
    >
      {!fields.is_all_day && <OverlapBanner interval={interval} />}
    </ProposalCard>
  );
}

function OverlapBanner({ interval }: { interval: Interval }) {
  const titles = useCalendarItems(
    createDateRange(getLocalDate(interval.startAt)),
  )
    .filter(item => item.isBusy && intersectsInterval(item, interval))
    .map(item => item.title);
  return (
    titles.length > 0 && <Banner title={`Overlaps ${formatNames(titles)}`} />
  );
}
