import Apple from 'lucide-react-native/icons/apple';
import BookOpen from 'lucide-react-native/icons/book-open';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PenLine from 'lucide-react-native/icons/pen-line';
import Pill from 'lucide-react-native/icons/pill';
import Target from 'lucide-react-native/icons/target';
import type { IconComponent } from '@/components';
import type { Habit } from '@/domain/habits/habit';
import type { ToneName } from '@/theme';

export const HABIT_APPEARANCE: Record<
  Habit['icon'],
  { icon: IconComponent; tone: ToneName }
> = {
  goal: { icon: Target, tone: 'green' },
  reading: { icon: BookOpen, tone: 'blue' },
  walking: { icon: Footprints, tone: 'purple' },
  workout: { icon: Dumbbell, tone: 'orange' },
  water: { icon: GlassWater, tone: 'blue' },
  food: { icon: Apple, tone: 'pink' },
  sleep: { icon: Moon, tone: 'purple' },
  meditation: { icon: Flower2, tone: 'pink' },
  medicine: { icon: Pill, tone: 'orange' },
  language: { icon: Languages, tone: 'green' },
  music: { icon: Music, tone: 'purple' },
  writing: { icon: PenLine, tone: 'blue' },
};
