import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import ListTodo from 'lucide-react-native/icons/list-todo';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import Receipt from 'lucide-react-native/icons/receipt';
import Target from 'lucide-react-native/icons/target';
import Wallet from 'lucide-react-native/icons/wallet';
import type { IconComponent } from '@/components';
import type { AssistantCard } from '@/redux/assistant/assistant';
import { capitalizeText } from '@/text/phrases';
import type { ToneName } from '@/theme';
import type { ChangeCard } from './changes/changePlan';

interface CardAppearance {
  title: string;
  icon: IconComponent;
  tone: ToneName;
}

export const CARD_APPEARANCES: Record<
  Exclude<AssistantCard['kind'], 'change'>,
  CardAppearance
> = {
  reminder: { title: 'New reminder', icon: BellRing, tone: 'accent' },
  task: { title: 'New task', icon: ListTodo, tone: 'purple' },
  event: { title: 'New event', icon: CalendarClock, tone: 'blue' },
  habit: { title: 'New habit', icon: Target, tone: 'green' },
  note: { title: 'New note', icon: NotebookPen, tone: 'pink' },
  expense: { title: 'New expense', icon: Wallet, tone: 'orange' },
  budget: { title: 'Monthly budget', icon: PiggyBank, tone: 'orange' },
  bill: { title: 'New bill', icon: Receipt, tone: 'warning' },
  repayment: { title: 'Repayment', icon: HandCoins, tone: 'green' },
  team_alert: { title: 'New team alert', icon: Megaphone, tone: 'warning' },
};

function getChangeAppearance({
  action,
  target_kind: kind,
}: ChangeCard): CardAppearance {
  const verb =
    kind === 'bill' && action === 'complete' ? 'Pay' : capitalizeText(action);
  return kind === 'contact'
    ? { ...CARD_APPEARANCES.reminder, title: `${verb} reminders` }
    : { ...CARD_APPEARANCES[kind], title: `${verb} ${kind}` };
}

export function getCardAppearance(card: AssistantCard): CardAppearance {
  if (card.kind === 'change') {
    return getChangeAppearance(card);
  }
  return card.kind === 'event' && card.contact_id
    ? { ...CARD_APPEARANCES.event, title: 'New appointment' }
    : CARD_APPEARANCES[card.kind];
}
