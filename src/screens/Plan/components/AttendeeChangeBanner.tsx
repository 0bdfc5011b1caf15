import { Banner } from '@/components';
import { MoveNoticeBanner } from '@/components/attendance/MoveNoticeBanner';
import { NoticeBanner } from '@/components/attendance/NoticeBanner';
import { useSendTiming } from '@/components/attendance/useSendTiming';
import type { OccurrenceReference } from '@/domain/calendar/seriesEdits';
import { hasStartPassed, type EventFormValues } from '@/forms/eventForm';
import { useAppSelector } from '@/hooks/useStore';
import { getAttendeeId } from '@/redux/teams/attendance';
import {
  selectIsEventAnnounced,
  selectIsMoveAnnounced,
  selectIsReturnToToldTime,
  selectIsScopeAnnounced,
} from '@/redux/teams/eventAnnouncements';

interface AttendeeChangeBannerProps {
  occurrence: OccurrenceReference;
  values: EventFormValues;
  savedValues: EventFormValues;
  isMoved: boolean;
  now: number;
}

/** Says which notice the attendees of a saved event get about the edit. */
export function AttendeeChangeBanner({
  occurrence,
  values,
  savedValues,
  isMoved,
  now,
}: AttendeeChangeBannerProps) {
  const sendTiming = useSendTiming('when you save');
  const isSeriesAnnounced = useAppSelector(state =>
    selectIsEventAnnounced(state, occurrence.event.id, now),
  );
  const isDateAnnounced = useAppSelector(state =>
    isMoved
      ? selectIsMoveAnnounced(state, occurrence, 'one', now)
      : selectIsScopeAnnounced(state, occurrence, 'one', now),
  );
  const move = { from: savedValues.startAt, to: values.startAt };
  const isToldTime = useAppSelector(state =>
    selectIsReturnToToldTime(state, occurrence, move, now),
  );
  const hasNewAttendees =
    getAttendeeId(values.attendees) !== getAttendeeId(savedValues.attendees);
  const hasNewTime = isMoved && !isToldTime;
  const hasNewLocation = values.location.trim() !== savedValues.location;

  if (hasNewAttendees) {
    return (
      isSeriesAnnounced && (
        <NoticeBanner
          attendees={savedValues.attendees}
          title="The earlier booking will be cancelled"
          message="Belfry tells whoever it was with about each upcoming date that they lose."
        />
      )
    );
  }
  if (hasNewTime ? hasStartPassed(values, now) : !hasNewLocation) {
    return null;
  }
  if (!isDateAnnounced) {
    return (
      isSeriesAnnounced && (
        <Banner
          tone="neutral"
          title="They may get a message"
          message="Belfry writes to them if this changes one of their next dates."
        />
      )
    );
  }
  return hasNewTime ? (
    <MoveNoticeBanner attendees={values.attendees} />
  ) : (
    <NoticeBanner
      attendees={values.attendees}
      title="They’ll be told the location changed"
      message={`Belfry writes to them ${sendTiming}.`}
    />
  );
}
