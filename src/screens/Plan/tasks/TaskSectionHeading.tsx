import { StyleSheet } from 'react-native';
import { Button, Row, Text } from '@/components';
import type { TaskSection } from '@/domain/tasks/sections';
import { formatSectionKey } from '@/text/planner/tasks';
import { TEXT_STYLES, TOUCH_TARGET } from '@/theme';

interface TaskSectionHeadingProps {
  section: TaskSection;
  today: string;
  onReschedule?(): void;
}

export function TaskSectionHeading({
  section,
  today,
  onReschedule,
}: TaskSectionHeadingProps) {
  return (
    <Row>
      <Text role="heading" variant="label" color="muted" style={styles.title}>
        {`${formatSectionKey(section.key, today)} · ${section.tasks.length}`}
      </Text>
      {onReschedule && (
        <Button
          variant="text"
          label="Reschedule all"
          onPress={onReschedule}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  action: {
    marginVertical: (TEXT_STYLES.button.lineHeight - TOUCH_TARGET) / 2,
  },
});
