import SystemPicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet } from '../../components';
import { useTheme } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker';

const VALUE_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

export function DateTimePicker({
  mode,
  title,
  value,
  onSelect,
  onClose,
}: DateTimePickerProps) {
  const { tones, colorScheme } = useTheme();
  const [date, setDate] = useState(() =>
    dayjs(mode === 'date' ? `${value}T12:00` : `2025-01-15T${value}`).toDate(),
  );
  const selectDate = (selectedDate: Date) =>
    onSelect(dayjs(selectedDate).format(VALUE_FORMATS[mode]));

  if (Platform.OS === 'android') {
    return (
      <SystemPicker
        mode={mode}
        value={date}
        onValueChange={(_event, selectedDate) => selectDate(selectedDate)}
        onDismiss={onClose}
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

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
