import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, RowCard, Text } from '@/components';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <Column gap={8} style={styles.section}>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      <RowCard>{children}</RowCard>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: 8 } });
