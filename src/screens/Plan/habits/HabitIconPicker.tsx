import { IconTile, Row } from '@/components';
import { IconOption } from '@/components/fields/IconOption';
import type { Habit } from '@/domain/habits/habit';
import { capitalizeText } from '@/text/phrases';
import { HABIT_APPEARANCE } from '@/theme/appearance/habitAppearance';

const ICON_NAMES = Object.keys(HABIT_APPEARANCE) as Habit['icon'][];

interface HabitIconPickerProps {
  value: Habit['icon'];
  onChange(icon: Habit['icon']): void;
}

export function HabitIconPicker({ value, onChange }: HabitIconPickerProps) {
  return (
    <Row wraps gap={3} justify="center" role="radiogroup" aria-label="Icon">
      {ICON_NAMES.map(name => (
        <IconOption
          key={name}
          label={capitalizeText(name)}
          isSelected={name === value}
          onPress={() => onChange(name)}
        >
          <IconTile {...HABIT_APPEARANCE[name]} size={42} />
        </IconOption>
      ))}
    </Row>
  );
}
