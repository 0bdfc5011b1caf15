import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import {
  Banner,
  IconTile,
  RowCard,
  showToast,
  SyncedRow,
  Text,
} from '@/components';
import { MoveNoticeBanner } from '@/components/attendance/MoveNoticeBanner';
import { CancellationDialog } from '@/components/attendance/CancellationDialog';
import {
  EditScopeSheet,
  needsScopeChoice,
} from '@/components/calendar/EditScopeSheet';
import type { EditScope } from '@/domain/calendar/seriesEdits';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectCardStatus,
  snapshotTaken,
  type ChangeSnapshot,
} from '@/redux/assistant/assistant';
import { selectHasRecord } from '@/redux/cache/recordLookup';
import { selectUnsentMutation } from '@/redux/sync/writeQueue';
import { joinWords } from '@/text/phrases';
import { getCardAppearance } from '../../cardAppearance';
import {
  isRefusal,
  type ChangePlan,
  type PlanContext,
} from '../../changes/changePlan';
import {
  confirmChange,
  isSamePlan,
  planChange,
  toSnapshot,
} from '../../changes/planChange';
import { BeforeAndAfter } from './BeforeAndAfter';
import { CardFrame, DismissedRow, InactiveRow } from './CardFrame';
import { openChangedRecord } from './openChangedRecord';
import { OverlapBanner } from './OverlapBanner';
import type { ProposalProps } from './ProposalCard';

type ChangeProposalProps = ProposalProps<'change' | 'budget'>;

/** A change to a saved record. It is planned again whenever the record changes. */
export function ChangeProposal({ card, now }: ChangeProposalProps) {
  const navigation = useNavigation();
  const context = {
    now,
    timeZone: useServices().platform.device.getTimeZone(),
  };
  const status = useAppSelector(state => selectCardStatus(state, card.id));
  const snapshot = useAppSelector(
    state => state.assistant.changeSnapshots[card.id],
  );
  const plan = useAppSelector(
    state => (status === 'open' ? planChange(state, card, context) : undefined),
    isSamePlan,
  );
  const hasRecord = useAppSelector(state =>
    selectHasRecord(
      state,
      card.kind === 'budget' ? card.category_id : card.target_id,
    ),
  );
  const isRejected = useAppSelector(
    state =>
      snapshot &&
      selectUnsentMutation(state, snapshot.recordId)?.status === 'rejected',
  );
  const appearance = getCardAppearance(card);
  const title =
    snapshot?.title ??
    (card.kind === 'change' ? card.target_name : appearance.title);
  const openRecord = hasRecord
    ? () => openChangedRecord(navigation, card, snapshot)
    : undefined;

  if (status === 'saved' && snapshot) {
    return (
      <RowCard>
        <SyncedRow
          recordId={snapshot.recordId}
          title={title}
          subtitle={snapshot.after}
          leading={<IconTile {...appearance} />}
          chip={!isRejected && { icon: Check, tone: 'accent', label: 'Saved' }}
          onPress={openRecord}
          onEdit={openRecord}
        />
      </RowCard>
    );
  }
  if (!plan) {
    return <DismissedRow card={card} title={title} />;
  }
  if (isRefusal(plan)) {
    return (
      <InactiveRow
        card={card}
        title={title}
        subtitle={plan.reason}
        hasChevron={hasRecord}
        onPress={openRecord}
      />
    );
  }
  return (
    <OpenChange card={card} plan={plan} snapshot={snapshot} context={context} />
  );
}

interface OpenChangeProps {
  card: ChangeProposalProps['card'];
  plan: ChangePlan;
  /** Undefined until the card has been shown once. */
  snapshot: ChangeSnapshot | undefined;
  context: PlanContext;
}

function OpenChange({ card, plan, snapshot, context }: OpenChangeProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const scopeSheet = useDisclosure();
  const [cancelledScope, setCancelledScope] = useState<EditScope>();
  const { eventQuestions: questions } = plan;
  const scopeRequest = questions && {
    ...questions,
    applyScope: questions.confirmsCancellation
      ? setCancelledScope
      : applyChange,
  };
  const asksForScope =
    scopeRequest !== undefined && needsScopeChoice(scopeRequest);
  const noteText = joinWords(
    ...(plan.notes ?? []),
    asksForScope && 'It repeats, so you choose the dates next.',
  );
  const hasRecordChanged = (['title', 'before', 'recipients'] as const).some(
    field => snapshot && snapshot[field] !== plan[field],
  );

  useEffect(() => {
    if (!snapshot) {
      dispatch(snapshotTaken({ cardId: card.id, snapshot: toSnapshot(plan) }));
    }
  }, [dispatch, card.id, plan, snapshot]);

  function applyChange(scope?: EditScope): void {
    setCancelledScope(undefined);
    const toast = dispatch(confirmChange(card, plan, context, scope));
    if (toast) {
      showToast(toast.message, toast.undo);
    }
  }

  function editChange(): void {
    dispatch(snapshotTaken({ cardId: card.id, snapshot: toSnapshot(plan) }));
    if (plan.openEditor) {
      plan.openEditor(navigation);
    } else {
      openChangedRecord(navigation, card, plan);
    }
  }

  function startConfirmation(): void {
    if (!scopeRequest) {
      applyChange();
    } else if (asksForScope) {
      scopeSheet.open();
    } else {
      scopeRequest.applyScope(scopeRequest.scopes[0]!);
    }
  }

  return (
    <>
      <CardFrame
        card={card}
        title={plan.title}
        recipients={plan.recipients}
        onEdit={editChange}
        onConfirm={startConfirmation}
      >
        {hasRecordChanged && (
          <Banner
            title="This has changed since you asked"
            message="The card shows it as it is now."
          />
        )}
        <BeforeAndAfter
          before={plan.before}
          after={plan.after}
          isDestructive={card.kind === 'change' && card.action === 'delete'}
        />
        {noteText !== '' && (
          <Text variant="caption" color="muted">
            {noteText}
          </Text>
        )}
        {questions?.newInterval && (
          <OverlapBanner
            interval={questions.newInterval}
            ignoredRecordId={plan.recordId}
          />
        )}
        {questions?.announcesMove && (
          <MoveNoticeBanner attendees={questions.occurrence.event} />
        )}
      </CardFrame>
      {scopeRequest && scopeSheet.isOpen && (
        <EditScopeSheet {...scopeRequest} onClose={scopeSheet.close} />
      )}
      {questions && cancelledScope && (
        <CancellationDialog
          occurrence={questions.occurrence}
          scope={cancelledScope}
          onConfirm={() => applyChange(cancelledScope)}
          onCancel={() => setCancelledScope(undefined)}
        />
      )}
    </>
  );
}
