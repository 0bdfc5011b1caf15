import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from './Button';
import type { IconComponent } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Layout';
import { Text } from './Text';

/** On a shorter screen, the illustration would push the text and the action out of view. */
const MIN_ILLUSTRATED_HEIGHT = 640;

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const hasRoomForIllustration =
    useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <Column align="center" gap={16} style={styles.container}>
      {hasRoomForIllustration && <Illustration icon={icon} />}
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
