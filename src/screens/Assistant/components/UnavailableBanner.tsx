import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActionSheet, Banner } from '@/components';
import { createId } from '@/domain/ids';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppSelector } from '@/hooks/useStore';
import { CARD_APPEARANCES } from '../cardAppearance';

/** Says why the assistant cannot answer, and offers the editors instead. */
export function UnavailableBanner() {
  const sheet = useDisclosure();
  const isOnline = useAppSelector(state => state.connection.isOnline);
  const errorCode = useAppSelector(state => state.assistant.errorCode);

  return (
    <>
      {isOnline ? (
        <Banner
          title={
            errorCode === 'network_error'
              ? 'Belfry can’t be reached'
              : 'The assistant couldn’t answer'
          }
          message="Send it again, or tap to add it yourself."
          onPress={sheet.open}
        />
      ) : (
        <Banner
          tone="neutral"
          icon={CloudOff}
          title="You’re offline"
          message="The assistant needs a connection. Tap to add it yourself."
          onPress={sheet.open}
        />
      )}
      {sheet.isOpen && <ManualEntrySheet onClose={sheet.close} />}
    </>
  );
}

function ManualEntrySheet({ onClose }: { onClose(): void }) {
  const { navigate } = useNavigation();
  const text = useAppSelector(state => state.assistant.typedText.trim());
  return (
    <ActionSheet
      title="Add it yourself"
      onClose={onClose}
      actions={[
        {
          ...CARD_APPEARANCES.reminder,
          run: () =>
            navigate('ReminderEditor', {
              reminderId: createId(),
              draft: { title: text },
            }),
        },
        {
          ...CARD_APPEARANCES.task,
          run: () =>
            navigate('TaskEditor', {
              taskId: createId(),
              draft: { title: text },
            }),
        },
        {
          ...CARD_APPEARANCES.event,
          run: () =>
            navigate('EventEditor', {
              eventId: createId(),
              draft: { title: text },
            }),
        },
        {
          ...CARD_APPEARANCES.expense,
          run: () =>
            navigate('ExpenseEditor', {
              expenseId: createId(),
              draft: { note: text },
            }),
        },
        {
          ...CARD_APPEARANCES.note,
          run: () =>
            navigate('NoteEditor', {
              noteId: createId(),
              draft: { body: text },
            }),
        },
        {
          ...CARD_APPEARANCES.team_alert,
          run: () =>
            navigate('TeamAlertEditor', {
              teamAlertId: createId(),
              draft: { message: text },
            }),
        },
      ]}
    />
  );
}
