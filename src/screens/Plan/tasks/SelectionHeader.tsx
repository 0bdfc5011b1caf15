import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components';
import type { TaskSelection } from './useTaskSelection';

export function SelectionHeader({ selection }: { selection: TaskSelection }) {
  const { tasks, hasAllTasks, selectAll, selectNone } = selection;
  return (
    <Row justify="space-between" style={styles.header}>
      <Text variant="row" aria-live="polite">{`${tasks.length} selected`}</Text>
      <Button
        variant="text"
        label={hasAllTasks ? 'Select none' : 'Select all'}
        onPress={hasAllTasks ? selectNone : selectAll}
      />
    </Row>
  );
}

// The same height as the filter chips that it replaces, so that the rows do not move.
const styles = StyleSheet.create({ header: { marginBottom: -8 } });
