import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ListTodo from 'lucide-react-native/icons/list-todo';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Receipt from 'lucide-react-native/icons/receipt';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';

export const RECORD_APPEARANCES = {
  reminder: { icon: BellRing, tone: 'accent' },
  task: { icon: ListTodo, tone: 'purple' },
  event: { icon: CalendarClock, tone: 'blue' },
  habit: { icon: Target, tone: 'green' },
  note: { icon: NotebookPen, tone: 'pink' },
  expense: { icon: Wallet, tone: 'orange' },
  bill: { icon: Receipt, tone: 'warning' },
} as const;
