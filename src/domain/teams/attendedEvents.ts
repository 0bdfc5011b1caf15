import type { CalendarEvent } from '../calendar/events';

/** Takes `events` earliest first, and returns both parts with the nearest event first. */
export function splitUpcomingEvents(events: CalendarEvent[], now: number) {
  const hasEnded = (event: CalendarEvent) => Date.parse(event.end_at) <= now;
  return {
    upcomingEvents: events.filter(event => !hasEnded(event)),
    pastEvents: events.filter(hasEnded).reverse(),
  };
}
