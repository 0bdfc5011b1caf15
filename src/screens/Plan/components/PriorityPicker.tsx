import Flag from 'lucide-react-native/icons/flag';
import { Column, Icon, Row, Text, Touchable } from '@/components';
import { PRIORITY_TONES } from '@/components/tasks/taskAppearance';
import { PRIORITIES, type TaskPriority } from '@/domain/tasks/task';
import { PRIORITY_NAMES } from '@/text/planner/tasks';
import { useTheme } from '@/theme';
import { useStyles } from './PriorityPicker.styles';

interface PriorityPickerProps {
  value: TaskPriority;
  onChange(priority: TaskPriority): void;
}

export function PriorityPicker({ value, onChange }: PriorityPickerProps) {
  const styles = useStyles();
  const selectedTone = useTheme().tones[PRIORITY_TONES[value]];
  const selectedStyle = {
    backgroundColor: selectedTone.tint,
    borderColor: selectedTone.strong,
  };
  return (
    <Column gap={6}>
      <Text variant="label" color="muted">
        Priority
      </Text>
      <Row wraps gap={6} role="radiogroup" aria-label="Priority">
        {PRIORITIES.map(priority => (
          <Touchable
            key={priority}
            role="radio"
            label={PRIORITY_NAMES[priority]}
            aria-checked={priority === value}
            onPress={() => onChange(priority)}
            style={[styles.option, priority === value && selectedStyle]}
          >
            <Icon icon={Flag} size={14} color={PRIORITY_TONES[priority]} />
            <Text
              variant="caption"
              color={priority === value ? PRIORITY_TONES[priority] : 'muted'}
            >
              {PRIORITY_NAMES[priority]}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
