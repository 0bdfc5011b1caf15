import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ChipButton, OptionSheet, type Option } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';

interface OptionChipProps {
  title: string;
  message?: string;
  options: Option<string>[];
  value: string;
  onChange(value: string): void;
}

/** A chip that shows the chosen option and opens the list. */
export function OptionChip(props: OptionChipProps) {
  const sheet = useDisclosure();
  const label =
    props.options.find(option => option.value === props.value)?.title ??
    props.value;
  return (
    <>
      <ChipButton
        icon={ChevronDown}
        label={label}
        accessibilityLabel={`${props.title}, ${label}`}
        onPress={sheet.open}
      />
      {sheet.isOpen && <OptionSheet {...props} onClose={sheet.close} />}
    </>
  );
}
