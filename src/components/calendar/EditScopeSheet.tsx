import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { ActionSheet } from '..';
import type { CalendarEvent } from '@/domain/calendar/events';
import { getStartDate } from '@/domain/calendar/eventTimes';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { formatLongDate } from '@/text/planner/calendar';

export interface ScopeRequest {
  action: 'save' | 'delete';
  scopes: EditScope[];
  listDroppedOverrides?(scope: EditScope): CalendarEvent[];
  applyScope(scope: EditScope): void;
}

export function needsScopeChoice({
  scopes,
  listDroppedOverrides,
}: ScopeRequest): boolean {
  return (
    scopes.length > 1 || Boolean(listDroppedOverrides?.(scopes[0]!).length)
  );
}

interface EditScopeSheetProps extends ScopeRequest {
  /** The occurrence's date on the calendar. */
  date: string;
  onClose(): void;
}

function describeDroppedOverrides(
  overrides: CalendarEvent[],
): string | undefined {
  const [firstDate] = overrides.map(getStartDate).sort();
  if (!firstDate) {
    return undefined;
  }
  return overrides.length === 1
    ? `This deletes the event on ${formatLongDate(firstDate)}, which you changed separately.`
    : `This deletes ${overrides.length} events that you changed separately, the first on ${formatLongDate(firstDate)}.`;
}

export function EditScopeSheet({
  action,
  scopes,
  listDroppedOverrides = () => [],
  applyScope,
  date,
  onClose,
}: EditScopeSheetProps) {
  const dateText = formatLongDate(date);
  const rowsByScope = {
    one: { title: 'This event', subtitle: dateText, icon: Calendar1 },
    following: {
      title: 'This and following events',
      subtitle: `From ${dateText}`,
      icon: CalendarRange,
    },
    all: { title: 'All events', icon: CalendarSync },
  };
  return (
    <ActionSheet
      title={`${action === 'save' ? 'Change' : 'Delete'} repeating event`}
      message={describeDroppedOverrides([
        ...new Set(scopes.flatMap(listDroppedOverrides)),
      ])}
      actions={scopes.map(scope => ({
        ...rowsByScope[scope],
        tone: action === 'save' ? 'blue' : 'danger',
        run: () => applyScope(scope),
      }))}
      onClose={onClose}
    />
  );
}
