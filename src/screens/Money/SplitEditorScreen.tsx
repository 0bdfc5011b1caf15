import { CommonActions } from '@react-navigation/native';
import { object } from 'yup';
import { Column, EditorScreen, SegmentedControl, Text } from '@/components';
import { LargeAmount } from '@/components/money/LargeAmount';
import {
  findSplitProblem,
  SPLIT_MODE_LABELS,
  type SplitValues,
} from '@/forms/money/splitForm';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useIsNarrow } from '@/hooks/layout/useIsNarrow';
import type { ScreenProps } from '@/navigation/routes';
import { ProblemNotice } from './components/ProblemNotice';
import { SplitEntryList } from './components/SplitEntryList';
import { styles } from './SplitEditorScreen.styles';

const SHORT_MODE_LABELS = { ...SPLIT_MODE_LABELS, percent: '%' };

export function SplitEditorScreen({
  route,
  navigation,
}: ScreenProps<'SplitEditor'>) {
  const { editorKey, side, amount, currency, caption, split } = route.params;
  const total = { amount, currency };
  const editor = useEditorForm(split, object());
  const { form, values, bindField } = editor;
  const isNarrow = useIsNarrow();
  const problem = findSplitProblem(values, side, total);

  function returnSplit(editedSplit: SplitValues): void {
    navigation.dispatch({
      ...CommonActions.setParams({ editedSplit }),
      source: editorKey,
    });
  }

  return (
    <EditorScreen
      title={side === 'shares' ? 'Split' : 'Who paid'}
      saveLabel={side === 'shares' ? 'Save split' : 'Save payers'}
      form={form}
      onSave={returnSplit}
      saveBlocker={problem && <ProblemNotice {...problem} />}
    >
      <Column gap={2} style={!isNarrow && styles.total}>
        <Text variant="caption" color="muted" align="center" numberOfLines={2}>
          {caption || 'Total'}
        </Text>
        <LargeAmount {...total} />
      </Column>
      {side === 'shares' && (
        <SegmentedControl
          labels={isNarrow ? SHORT_MODE_LABELS : SPLIT_MODE_LABELS}
          {...bindField('mode')}
        />
      )}
      <SplitEntryList editor={editor} side={side} total={total} />
    </EditorScreen>
  );
}
