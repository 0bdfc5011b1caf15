import Baby from 'lucide-react-native/icons/baby';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BusFront from 'lucide-react-native/icons/bus-front';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Coffee from 'lucide-react-native/icons/coffee';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Plane from 'lucide-react-native/icons/plane';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import type { CategoryIcon } from '@/domain/money/types';
import type { ToneName } from '@/theme';
import type { IconComponent } from '../Icon';
import { IconTile } from '../IconTile';

export const CATEGORY_APPEARANCES: Record<
  CategoryIcon,
  { label: string; icon: IconComponent; tone: ToneName }
> = {
  groceries: { label: 'Groceries', icon: ShoppingBasket, tone: 'green' },
  dining: { label: 'Dining', icon: Utensils, tone: 'orange' },
  transport: { label: 'Transport', icon: BusFront, tone: 'purple' },
  housing: { label: 'Housing', icon: House, tone: 'blue' },
  utilities: { label: 'Utilities', icon: Zap, tone: 'blue' },
  health: { label: 'Health', icon: HeartPulse, tone: 'pink' },
  entertainment: { label: 'Entertainment', icon: Clapperboard, tone: 'purple' },
  shopping: { label: 'Shopping', icon: ShoppingBag, tone: 'pink' },
  travel: { label: 'Travel', icon: Plane, tone: 'blue' },
  education: { label: 'Education', icon: GraduationCap, tone: 'green' },
  personal_care: { label: 'Personal care', icon: Scissors, tone: 'pink' },
  pets: { label: 'Pets', icon: PawPrint, tone: 'orange' },
  gifts: { label: 'Gifts', icon: Gift, tone: 'pink' },
  children: { label: 'Children', icon: Baby, tone: 'blue' },
  sport: { label: 'Sport', icon: Dumbbell, tone: 'green' },
  coffee: { label: 'Coffee', icon: Coffee, tone: 'orange' },
  work: { label: 'Work', icon: Briefcase, tone: 'purple' },
  other: { label: 'Other', icon: Shapes, tone: 'neutral' },
};

/** Without `icon` it is the tile of an expense that has no category. */
export function CategoryTile({
  icon,
  size,
}: {
  icon: CategoryIcon | undefined;
  size?: number;
}) {
  const appearance = icon && CATEGORY_APPEARANCES[icon];
  return (
    <IconTile
      icon={appearance?.icon ?? Tag}
      tone={appearance?.tone ?? 'neutral'}
      size={size}
    />
  );
}
