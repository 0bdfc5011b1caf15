import { IconTile, Row, Touchable } from '../../../components';
import type { Habit } from '../../../domain/habits/habit';
import { capitalizeText } from '../../../text/phrases';
import { HABIT_APPEARANCE } from './habitAppearance';
import { useStyles } from './HabitIconPicker.styles';

const ICON_NAMES = Object.keys(HABIT_APPEARANCE) as Habit['icon'][];

interface HabitIconPickerProps {
  value: Habit['icon'];
  onChange(icon: Habit['icon']): void;
}

export function HabitIconPicker({ value, onChange }: HabitIconPickerProps) {
  const styles = useStyles();
  return (
    <Row wraps gap={3} justify="center" role="radiogroup" aria-label="Icon">
      {ICON_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          label={capitalizeText(name)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.option, name === value && styles.selected]}
        >
          <IconTile {...HABIT_APPEARANCE[name]} size={42} />
        </Touchable>
      ))}
    </Row>
  );
}
