import type { ReactNode } from 'react';
import {
  Card,
  Column,
  IconTile,
  Row,
  Text,
  type IconComponent,
} from '@/components';
import type { ToneName } from '@/theme';
import { useStyles } from './Scenes.styles';

interface SceneCardProps {
  side: 'left' | 'right';
  icon: IconComponent;
  tone: ToneName;
  title: string;
  subtitle: string;
  trailing?: ReactNode;
  children?: ReactNode;
}

/** A tilted card in an illustration. */
export function SceneCard({
  side,
  icon,
  tone,
  title,
  subtitle,
  trailing,
  children,
}: SceneCardProps) {
  const styles = useStyles();
  return (
    <Card style={[styles.card, styles[side]]}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <Column flex={1} gap={0}>
          <Text variant="row">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}
