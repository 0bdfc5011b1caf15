import HandCoins from 'lucide-react-native/icons/hand-coins';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { IconComponent } from '@/components';
import type { AssistantCard } from '@/redux/assistant/assistant';
import { capitalizeText } from '@/text/phrases';
import type { ToneName } from '@/theme';
import { RECORD_APPEARANCES } from '@/theme/appearance/recordAppearance';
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
  reminder: { title: 'New reminder', ...RECORD_APPEARANCES.reminder },
  task: { title: 'New task', ...RECORD_APPEARANCES.task },
  event: { title: 'New event', ...RECORD_APPEARANCES.event },
  habit: { title: 'New habit', ...RECORD_APPEARANCES.habit },
  note: { title: 'New note', ...RECORD_APPEARANCES.note },
  expense: { title: 'New expense', ...RECORD_APPEARANCES.expense },
  budget: { title: 'Monthly budget', icon: PiggyBank, tone: 'orange' },
  bill: { title: 'New bill', ...RECORD_APPEARANCES.bill },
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
