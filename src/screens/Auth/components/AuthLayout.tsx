import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  Column,
  Icon,
  Row,
  Screen,
  ScrollArea,
  Text,
  type IconComponent,
} from '@/components';
import { useIsKeyboardOpen } from '@/hooks/layout/useIsKeyboardOpen';
import { useStyles } from './AuthLayout.styles';
import { useIsCompactHeight } from './useIsCompactHeight';

interface AuthLayoutProps {
  icon: IconComponent;
  title: string;
  message: string;
  headerExtra?: ReactNode;
  cardTitle?: string;
  children: ReactNode;
}

/** The hero shrinks on a small phone and above the keyboard, so that the form stays in view. */
export function AuthLayout({
  icon,
  title,
  message,
  headerExtra,
  cardTitle,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useIsCompactHeight();
  const isKeyboardOpen = useIsKeyboardOpen();
  const header = isCompact ? (
    <Column
      gap={8}
      style={[
        styles.header,
        styles.compactHeader,
        { paddingTop: insets.top + 8 },
      ]}
    >
      <Row>
        <View style={[styles.logo, styles.compactLogo]}>
          <Icon icon={icon} color="onStrong" />
        </View>
        <Text role="heading" variant="section" style={styles.compactTitle}>
          {title}
        </Text>
      </Row>
      {!isKeyboardOpen && <Text color="muted">{message}</Text>}
    </Column>
  ) : (
    <Column
      align="center"
      style={[styles.header, { paddingTop: insets.top + 36 }]}
    >
      <LogoTile icon={icon} />
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {headerExtra}
    </Column>
  );
  return (
    <Screen>
      <ScrollArea isForm header={header}>
        <Card style={[styles.card, isCompact && styles.compactCard]}>
          {cardTitle && !isKeyboardOpen ? (
            <Text role="heading" variant="section">
              {cardTitle}
            </Text>
          ) : null}
          {children}
        </Card>
      </ScrollArea>
    </Screen>
  );
}

export function LogoTile({ icon }: { icon: IconComponent }) {
  return (
    <View style={useStyles().logo}>
      <Icon icon={icon} size={44} color="onStrong" />
    </View>
  );
}
