import type { ReactNode } from 'react';
import { RowCard, Text } from '@/components';

export function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}) {
  return (
    <>
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      <RowCard>{children}</RowCard>
    </>
  );
}
