import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '@/components';
import type { AssistantCard } from '@/redux/assistant/assistant';
import type { ToneName } from '@/theme';

export const CARD_APPEARANCES: Record<
  AssistantCard['kind'],
  { title: string; icon: IconComponent; tone: ToneName }
> = {
  reminder: { title: 'New reminder', icon: BellRing, tone: 'accent' },
  task: { title: 'New task', icon: ListTodo, tone: 'purple' },
  event: { title: 'New event', icon: CalendarClock, tone: 'blue' },
  note: { title: 'New note', icon: NotebookPen, tone: 'pink' },
  expense: { title: 'New expense', icon: Wallet, tone: 'orange' },
  team_alert: { title: 'New team alert', icon: Megaphone, tone: 'warning' },
};
