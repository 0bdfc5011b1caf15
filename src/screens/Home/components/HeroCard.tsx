import type { ReactNode } from 'react';
import {
  Chip,
  Column,
  Row,
  Text,
  Touchable,
  type ChipProps,
} from '@/components';
import { useStyles } from './HeroCard.styles';

interface HeroCardProps {
  label: string;
  chip?: ChipProps;
  title: string;
  message: string;
  onPress(): void;
  /** The buttons. */
  children: ReactNode;
}

export function HeroCard({
  label,
  chip,
  title,
  message,
  onPress,
  children,
}: HeroCardProps) {
  const styles = useStyles();
  return (
    <Column gap={8} style={styles.card}>
      <Row justify="space-between">
        <Text variant="label" color="accent">
          {label}
        </Text>
        {chip && <Chip {...chip} />}
      </Row>
      <Touchable
        label={`${title}. ${message}`}
        onPress={onPress}
        style={styles.titles}
      >
        <Text variant="section" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="accent">
          {message}
        </Text>
      </Touchable>
      <Row wraps>{children}</Row>
    </Column>
  );
}
