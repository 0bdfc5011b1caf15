import Check from 'lucide-react-native/icons/check';
import { Icon, Row, Touchable } from '@/components';
import { capitalizeText } from '@/text/phrases';
import { useTheme } from '@/theme';
import { ACCENT_NAMES, type AccentName } from '@/theme/colors';
import { styles } from './AccentPicker.styles';

interface AccentPickerProps {
  value: AccentName;
  onChange(accentName: AccentName): void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps) {
  const { tones } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Colour" gap={0} justify="space-between">
      {ACCENT_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          label={capitalizeText(name)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.swatch, { backgroundColor: tones[name].strong }]}
        >
          {name === value && <Icon icon={Check} color="onStrong" />}
        </Touchable>
      ))}
    </Row>
  );
}
