import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '@/components';
import { combineDateAndTime, getLocalDate, getLocalTime } from '@/domain/time';
import { useTheme } from '@/theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATTERS = { date: getLocalDate, time: getLocalTime };

export function DateTimePicker({
  mode,
  title,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps) {
  const { tones, colorScheme } = useTheme();
  const [date, setDate] = useState(
    () =>
      new Date(
        mode === 'date'
          ? combineDateAndTime(value, '12:00')
          : combineDateAndTime('2025-01-15', value),
      ),
  );
  const selectDate = (selectedDate: Date) =>
    onSelect(VALUE_FORMATTERS[mode](selectedDate.getTime()));

  if (Platform.OS === 'android') {
    return (
      <AndroidDialog
        mode={mode}
        date={date}
        onSelect={selectDate}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <SystemPicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        onValueChange={(_event, selectedDate) => setDate(selectedDate)}
        accentColor={tones.accent.strong}
        themeVariant={colorScheme}
        style={styles.picker}
      />
      <Button label="Done" onPress={() => selectDate(date)} />
    </Sheet>
  );
}

/** The library's component resets its open dialog whenever a render passes new callbacks. */
function AndroidDialog({
  mode,
  date,
  onSelect,
  onClose,
}: Pick<DateTimePickerProps, 'mode' | 'onClose'> & {
  date: Date;
  onSelect(date: Date): void;
}) {
  const handleSelect = useEffectEvent(onSelect);
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: date,
      onValueChange: (_event, selectedDate) => handleSelect(selectedDate),
      onDismiss: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, date]);
  return null;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
