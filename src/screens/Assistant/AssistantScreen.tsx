import Eraser from 'lucide-react-native/icons/eraser';
import { ConfirmDialog, IconButton, PlainHeader, Screen } from '@/components';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { conversationCleared } from '@/redux/assistant/assistant';
import { Composer } from './components/Composer';
import { Conversation } from './components/Conversation';
import { Introduction } from './components/Introduction';
import { Suggestions } from './components/Suggestions';
import { UnavailableBanner } from './components/UnavailableBanner';

export function AssistantScreen() {
  const dispatch = useAppDispatch();
  const clearDialog = useDisclosure();
  const turns = useAppSelector(state => state.assistant.turns);
  const isUnavailable = useAppSelector(
    state => !state.connection.isOnline || state.assistant.errorCode !== null,
  );
  const hasTurns = turns.length > 0;

  function clearConversation(): void {
    clearDialog.close();
    dispatch(conversationCleared());
  }

  return (
    <Screen
      footer={
        <>
          {isUnavailable ? <UnavailableBanner /> : <Suggestions />}
          <Composer />
        </>
      }
    >
      <PlainHeader
        title="Assistant"
        actions={
          hasTurns && (
            <IconButton
              icon={Eraser}
              label="Clear conversation"
              onPress={clearDialog.open}
            />
          )
        }
      />
      {hasTurns ? <Conversation turns={turns} /> : <Introduction />}
      {clearDialog.isOpen && (
        <ConfirmDialog
          title="Clear this conversation?"
          message="Everything you confirmed stays saved."
          confirmLabel="Clear"
          cancelLabel="Keep it"
          onConfirm={clearConversation}
          onCancel={clearDialog.close}
        />
      )}
    </Screen>
  );
}
