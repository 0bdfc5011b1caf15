import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import {
  Checkbox,
  Column,
  Icon,
  IconButton,
  ListRow,
  Row,
  RowCard,
  useInputColorProps,
  useTextProps,
} from '@/components';
import { createId } from '@/domain/ids';
import { MAX_TITLE_LENGTH } from '@/forms/fieldSchemas';
import { MAX_DESCRIPTION_LENGTH } from '@/forms/taskForm';
import type { StepDraft } from '@/redux/tasks/taskSteps';
import { describeSteps } from '@/text/tasks';
import { TOUCH_TARGET } from '@/theme';

interface StepsCardProps {
  value: StepDraft[];
  onChange(steps: StepDraft[]): void;
}

export function StepsCard({ value: steps, onChange }: StepsCardProps) {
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
          label={`Step ${index + 1}`}
          step={step}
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
  label: string;
  step: StepDraft;
  onChange(changes: Partial<StepDraft>): void;
  onRemove(): void;
  onSubmit(): void;
}

function StepRow({ label, step, onChange, onRemove, onSubmit }: StepRowProps) {
  const colorProps = useInputColorProps();
  const titleProps = useTextProps('body', step.is_done ? 'muted' : 'text');
  const descriptionProps = useTextProps('caption', 'muted');
  // Only an imported step has a description. Its field stays while the user empties it.
  const [hasDescription] = useState(step.description !== '');
  const name = step.title || label;
  return (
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
          value={step.title}
          maxLength={MAX_TITLE_LENGTH}
          returnKeyType="next"
          submitBehavior="submit"
          onChangeText={title => onChange({ title })}
          onSubmitEditing={onSubmit}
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
      <IconButton
        icon={X}
        variant="plain"
        label={`Remove ${name}`}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // On iOS, a line height moves the text of a single-line input off its centre.
  title: { minHeight: TOUCH_TARGET + 4, padding: 0, lineHeight: undefined },
  description: { padding: 0, paddingBottom: 10, textAlignVertical: 'top' },
  removeButton: { marginHorizontal: -10 },
});
