import { object } from 'yup';
import { EditorScreen, SegmentedControl, showToast, Text } from '@/components';
import { SpaceBoundary } from '@/components/money/SpaceBoundary';
import { buildSavedSplit, getDefaultSplit } from '@/domain/money/savedSplits';
import type { Space } from '@/domain/money/types';
import {
  buildSavedSplitValues,
  findSplitProblem,
  parseSplit,
  SPLIT_MODE_LABELS,
  type SplitValues,
} from '@/forms/money/splitForm';
import { useEditorForm } from '@/hooks/editors/useEditorForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectSpaceMembers, updateSpace } from '@/redux/money/spaces';
import { formatMoney } from '@/text/money/amounts';
import { ProblemNotice } from './components/ProblemNotice';
import { SplitEntryList } from './components/SplitEntryList';

const SAMPLE_AMOUNT = 10_000;
/** Fixed amounts would suit only one total. */
const MODE_LABELS = {
  equal: SPLIT_MODE_LABELS.equal,
  percent: SPLIT_MODE_LABELS.percent,
  shares: SPLIT_MODE_LABELS.shares,
};

export function DefaultSplitScreen({ route }: ScreenProps<'DefaultSplit'>) {
  return (
    <SpaceBoundary spaceId={route.params.spaceId}>
      {space => <DefaultSplitEditor space={space} />}
    </SpaceBoundary>
  );
}

function DefaultSplitEditor({ space }: { space: Space }) {
  const dispatch = useAppDispatch();
  const members = useAppSelector(state => selectSpaceMembers(state, space.id));
  const total = { amount: SAMPLE_AMOUNT, currency: space.currency };
  const editor = useEditorForm(
    () =>
      buildSavedSplitValues(
        members,
        space.currency,
        getDefaultSplit(space, members),
      ),
    object(),
  );
  const mode = editor.values.mode as keyof typeof MODE_LABELS;
  const problem = findSplitProblem(editor.values, 'shares', total);

  function saveSplit(values: SplitValues): void {
    const { shares } = buildSavedSplit(parseSplit(values, total), members);
    dispatch(
      updateSpace(space, { default_split_mode: mode, default_shares: shares }),
    );
    showToast('Default split saved');
  }

  return (
    <EditorScreen
      title="Default split"
      saveLabel="Save default split"
      form={editor.form}
      onSave={saveSplit}
      saveBlocker={problem && <ProblemNotice {...problem} />}
    >
      <Text color="muted">
        Everyone’s new expenses and bills in {space.name} start with this split.
        Here is how it divides {formatMoney(total.amount, total.currency)}.
      </Text>
      <SegmentedControl
        labels={MODE_LABELS}
        value={mode}
        onChange={value => editor.setField('mode', value)}
      />
      <SplitEntryList editor={editor} side="shares" total={total} />
    </EditorScreen>
  );
}
