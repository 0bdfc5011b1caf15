import type { ReactNode } from 'react';
import { SegmentedControl, TintedHeader } from '@/components';
import { AssistantButton } from '@/components/assistant/AssistantButton';
import { usePlanParams, VIEW_LABELS } from '../usePlanParams';

interface PlanHeaderProps {
  subtitle: string;
  actions?: ReactNode;
  children?: ReactNode;
}

export function PlanHeader({ subtitle, actions, children }: PlanHeaderProps) {
  const { view, setParams } = usePlanParams();
  return (
    <TintedHeader
      title="Plan"
      subtitle={subtitle}
      actions={
        <>
          {actions}
          <AssistantButton />
        </>
      }
    >
      <SegmentedControl
        labels={VIEW_LABELS}
        value={view}
        onChange={selectedView => setParams({ view: selectedView })}
      />
      {children}
    </TintedHeader>
  );
}
