import { MessageField } from '@/components/messages/MessageField';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import {
  selectIsAwaitingReply,
  sendMessage,
  textTyped,
} from '@/redux/assistant/assistant';

export function Composer() {
  const dispatch = useAppDispatch();
  const typedText = useAppSelector(state => state.assistant.typedText);
  const isReady = useAppSelector(
    state => state.connection.isOnline && !selectIsAwaitingReply(state),
  );
  return (
    <MessageField
      value={typedText}
      placeholder="Ask or add anything"
      isSendDisabled={!isReady}
      onChangeText={text => dispatch(textTyped(text))}
      onSend={message => dispatch(sendMessage(message))}
    />
  );
}
