import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Column, IconButton, Row, Text, TextField } from '..';
import { parseDecimal } from '@/domain/money/parsing';

interface CountFieldProps {
  label: string;
  /** In the singular. */
  unit: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** A whole number from 1 to `max`, to type or to step through. */
export function CountField({
  label,
  unit,
  value,
  max,
  onChange,
}: CountFieldProps) {
  const [invalidText, setInvalidText] = useState<string | null>(null);

  function changeText(text: string): void {
    const count = Number(parseDecimal(text, '.'));
    const isValid = Number.isInteger(count) && count >= 1 && count <= max;
    setInvalidText(isValid ? null : text);
    if (isValid) {
      onChange(count);
    }
  }

  return (
    <Row gap={8}>
      <Column flex={1}>
        <TextField
          hidesLabel
          selectTextOnFocus
          label={label}
          placeholder=""
          keyboardType="number-pad"
          value={invalidText ?? String(value)}
          error={invalidText ? `Enter a number from 1 to ${max}.` : undefined}
          trailing={
            <Text color="muted">{value === 1 ? unit : `${unit}s`}</Text>
          }
          onChangeText={changeText}
          onBlur={() => setInvalidText(null)}
        />
      </Column>
      <IconButton
        icon={Minus}
        variant="inset"
        label={`Decrease ${label.toLowerCase()}`}
        disabled={value <= 1}
        onPress={() => changeText(String(value - 1))}
      />
      <IconButton
        icon={Plus}
        variant="inset"
        label={`Increase ${label.toLowerCase()}`}
        disabled={value >= max}
        onPress={() => changeText(String(value + 1))}
      />
    </Row>
  );
}
