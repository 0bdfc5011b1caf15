import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToday } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useAppSelector } from '@/hooks/useStore';
import { selectIsContentHidden } from '@/redux/account/lock';
import { formatClockTime, formatRelativeDate } from '@/text/dates';
import { createStyles, RADII } from '@/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface DateTimeFieldProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, according to `mode`. */
  value: string;
  onChange(value: string): void;
}

export function DateTimeField({
  mode,
  label,
  value,
  onChange,
}: DateTimeFieldProps) {
  const styles = useStyles();
  const picker = useDisclosure();
  const today = useToday();
  const valueText =
    mode === 'date' ? formatRelativeDate(value, today) : formatClockTime(value);

  return (
    <>
      <Touchable
        label={`${label}, ${valueText}`}
        onPress={picker.open}
        style={[styles.field, mode === 'date' && styles.wide]}
      >
        <Icon icon={mode === 'date' ? Calendar : Clock} size={18} />
        <Text variant="row" isTabular>
          {valueText}
        </Text>
      </Touchable>
      {picker.isOpen && (
        <DateTimeDialog
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}

/** The platform's picker, which is open while this is mounted. */
export function DateTimeDialog({
  mode,
  label,
  value,
  onChange,
  onClose,
}: DateTimeFieldProps & { onClose(): void }) {
  const { DateTimePicker } = useServices().platform;
  // Android's picker is a window of its own, which would show above the lock screen.
  const isHidden = useAppSelector(selectIsContentHidden);

  function selectValue(selectedValue: string): void {
    onClose();
    onChange(selectedValue);
  }

  return isHidden ? null : (
    <DateTimePicker
      mode={mode}
      title={label}
      value={value}
      onSelect={selectValue}
      onClose={onClose}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 50,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: RADII.input,
    borderColor: colors.border,
  },
  wide: { flexGrow: 6 },
}));
