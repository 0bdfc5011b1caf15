import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';
import { Text } from '../Text';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps) {
  return (
    <Row gap={8}>
      <IconButton
        icon={Minus}
        variant="inset"
        label={`Decrease ${label}`}
        accessibilityValue={{ text: valueText }}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <Text variant="row" isTabular aria-live="polite">
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="inset"
        label={`Increase ${label}`}
        accessibilityValue={{ text: valueText }}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </Row>
  );
}
