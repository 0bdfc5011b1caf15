import { CommonActions } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useWindowDimensions } from 'react-native';
import { object } from 'yup';
import {
  Banner,
  Column,
  EditorScreen,
  FieldError,
  RowCard,
  SegmentedControl,
  Text,
} from '@/components';
import { useEditorForm } from '@/hooks/useEditorForm';
import type { ScreenProps } from '@/navigation/routes';
import { formatMoney } from '@/text/money';
import { joinDetails } from '@/text/phrases';
import { SplitEntryRow } from './components/SplitEntryRow';
import { styles } from './SplitEditorScreen.styles';
import {
  findSplitProblem,
  previewOwedAmounts,
  SPLIT_MODE_LABELS,
  type SplitEntry,
  type SplitProblem,
  type SplitValues,
} from '@/forms/splitForm';

/** On a shorter screen a pinned banner and the keyboard would hide the fields. */
const MIN_HEIGHT_FOR_BANNER = 700;

export function SplitEditorScreen({
  route,
  navigation,
}: ScreenProps<'SplitEditor'>) {
  const { editorKey, side, amount, currency, caption, split } = route.params;
  const total = { amount, currency };
  const { form, values, setField, bindField } = useEditorForm(split, object());
  const problem = findSplitProblem(values, side, total);
  const owedAmounts = previewOwedAmounts(values, total);

  function updateEntry(updated: SplitEntry): void {
    setField(
      'entries',
      values.entries.map(entry =>
        entry.memberId === updated.memberId ? updated : entry,
      ),
    );
  }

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
      <Column gap={2} style={styles.total}>
        <Text variant="caption" color="muted" align="center" numberOfLines={2}>
          {caption || 'Total'}
        </Text>
        <Text variant="display" align="center" isTabular>
          {formatMoney(amount, currency)}
        </Text>
      </Column>
      {side === 'shares' && (
        <SegmentedControl labels={SPLIT_MODE_LABELS} {...bindField('mode')} />
      )}
      <RowCard>
        {values.entries.map(entry => (
          <SplitEntryRow
            key={entry.memberId}
            entry={entry}
            field={side === 'shares' ? values.mode : 'paid'}
            currency={currency}
            owedAmount={owedAmounts.get(entry.memberId)}
            onChange={updateEntry}
          />
        ))}
      </RowCard>
    </EditorScreen>
  );
}

function ProblemNotice({ title, message }: SplitProblem) {
  return useWindowDimensions().height < MIN_HEIGHT_FOR_BANNER ? (
    <FieldError message={joinDetails(title, message)} />
  ) : (
    <Banner tone="danger" icon={CircleAlert} title={title} message={message} />
  );
}
