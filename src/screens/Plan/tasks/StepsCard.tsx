import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  Checkbox,
  Column,
  Icon,
  IconButton,
  ListRow,
  ReorderableRow,
  ReorderSheet,
  Row,
  RowCard,
  useInputColorProps,
  useTextProps,
} from '@/components';
import { createId } from '@/domain/ids';
import { MAX_TITLE_LENGTH } from '@/forms/fieldSchemas';
import { MAX_DESCRIPTION_LENGTH, moveStep } from '@/forms/taskForm';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { StepDraft } from '@/redux/tasks/taskSteps';
import { describeSteps } from '@/text/planner/tasks';
import { getParagraphInputProps } from './paragraphInput';

interface StepsCardProps {
  value: StepDraft[];
  onChange(steps: StepDraft[]): void;
}

export function StepsCard({ value: steps, onChange }: StepsCardProps) {
  const [activeStepId, setActiveStepId] = useState<string>();
  const titledSteps = steps.filter(step => step.title.trim() !== '');

  function addStep(): void {
    const position = (steps.at(-1)?.position ?? -1) + 1;
    onChange([
      ...titledSteps,
      { id: createId(), title: '', description: '', is_done: false, position },
    ]);
  }

  return (
    <RowCard>
      {steps.map((step, index) => (
        <StepRow
          key={step.id}
          step={step}
          index={index}
          isLast={index === steps.length - 1}
          isActive={step.id === activeStepId}
          onFocus={() => setActiveStepId(step.id)}
          onMove={offset => onChange(moveStep(steps, index, offset))}
          onChange={changes =>
            onChange(
              steps.map(other =>
                other === step ? { ...step, ...changes } : other,
              ),
            )
          }
          onRemove={() => onChange(steps.filter(other => other !== step))}
          onSubmit={addStep}
        />
      ))}
      <ListRow
        title="Add a step"
        leading={<Icon icon={Plus} size={28} color="accent" />}
        value={titledSteps.length > 0 ? describeSteps(titledSteps) : undefined}
        valueColor="muted"
        onPress={addStep}
      />
    </RowCard>
  );
}

interface StepRowProps {
  step: StepDraft;
  index: number;
  isLast: boolean;
  /** The step that had the focus last shows its menu button. */
  isActive: boolean;
  onFocus(): void;
  onMove(offset: number): void;
  onChange(changes: Partial<StepDraft>): void;
  onRemove(): void;
  onSubmit(): void;
}

function StepRow({
  step,
  index,
  isLast,
  isActive,
  onFocus,
  onMove,
  onChange,
  onRemove,
  onSubmit,
}: StepRowProps) {
  const menu = useDisclosure();
  const colorProps = useInputColorProps();
  const titleProps = useTextProps('body', step.is_done ? 'muted' : 'text');
  const descriptionProps = useTextProps('caption', 'muted');
  // Only an imported step has a description. Its field stays while the user empties it.
  const [hasDescription] = useState(step.description !== '');
  const label = `Step ${index + 1}`;
  const name = step.title || label;
  return (
    <ReorderableRow onMove={onMove}>
      <Row>
        <Checkbox
          label={name}
          isChecked={step.is_done}
          onPress={() => onChange({ is_done: !step.is_done })}
        />
        <Column flex={1} gap={0}>
          <TextInput
            aria-label={label}
            placeholder="What’s the step?"
            autoFocus={step.title === ''}

            maxLength={MAX_TITLE_LENGTH}
            returnKeyType="next"

            onFocus={onFocus}

            {...getParagraphInputProps(
              step.title,
              title => onChange({ title }),
              onSubmit,
            )}
            {...colorProps}
            {...titleProps}
            style={[titleProps.style, styles.title]}
          />
          {hasDescription && (
            <TextInput
              multiline
              aria-label={`${label}, description`}
              value={step.description}
              maxLength={MAX_DESCRIPTION_LENGTH}
              onChangeText={description => onChange({ description })}
              {...colorProps}
              {...descriptionProps}
              style={[descriptionProps.style, styles.description]}
            />
          )}
        </Column>
        {isActive && (
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label="Move or delete step"
            onPress={menu.open}
            style={styles.menuButton}
          />
        )}
      </Row>
      {menu.isOpen && (
        <ReorderSheet
          title={name}
          deleteLabel="Delete step"
          isFirst={index === 0}
          isLast={isLast}
          onMove={onMove}
          onDelete={onRemove}
          onClose={menu.close}
        />
      )}
    </ReorderableRow>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 0, paddingVertical: 13 },
  description: { padding: 0, paddingBottom: 10, textAlignVertical: 'top' },
  menuButton: { marginLeft: -10 },
});
