import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Card,
  Column,
  Icon,
  Screen,
  ScrollArea,
  Text,
  type IconComponent,
} from '../../../components';
import { useStyles } from './AuthLayout.styles';

interface AuthLayoutProps {
  icon: IconComponent;
  title: string;
  message: string;
  headerExtra?: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  icon,
  title,
  message,
  headerExtra,
  children,
}: AuthLayoutProps) {
  const styles = useStyles();
  const header = (
    <Column
      align="center"
      style={[styles.header, { paddingTop: useSafeAreaInsets().top + 36 }]}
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
        <Card style={styles.card}>{children}</Card>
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
