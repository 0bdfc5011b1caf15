import Calendar1 from 'lucide-react-native/icons/calendar-1';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import { ActionSheet } from '@/components';
import { formatLongDate } from '@/text/calendar';
import type { ScopeRequest } from '../useScopeRequest';

interface EditScopeSheetProps extends ScopeRequest {
  /** The occurrence's date on the calendar. */
  date: string;
  onClose(): void;
}

export function EditScopeSheet({
  action,
  scopes,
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
      actions={scopes.map(scope => ({
        ...rowsByScope[scope],
        tone: action === 'save' ? 'blue' : 'danger',
        run: () => applyScope(scope),
      }))}
      onClose={onClose}
    />
  );
}
