import { StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap={16} style={styles.container}>
      <Illustration icon={icon} />
      <Column gap={4}>
        <Text variant="section" align="center">
          {title}
        </Text>
        <Text color="muted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button isCompact {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: 16, paddingVertical: 36 },
});
