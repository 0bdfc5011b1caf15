import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import UserRound from 'lucide-react-native/icons/user-round';
import {
  Button,
  ChipButton,
  ChipRow,
  FieldError,
  Row,
  Sheet,
} from '@/components';
import { DeliveryLog } from '@/components/reminders/DeliveryLog';
import type { Answer } from '@/domain/teams/attendance';
import type { EventDate } from '@/domain/teams/eventDates';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectAttendeeContacts } from '@/redux/teams/attendance';
import { updateAttendance } from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { ANSWER_LABELS } from '@/text/teams/attendance';
import { useAnswerRequest } from './useAnswerRequest';
import { useAttendee } from './useAttendee';

interface AttendeeSheetProps {
  eventDate: EventDate;
  contact: Contact;
  now: number;
  onClose(): void;
}

export function AttendeeSheet({
  eventDate,
  contact,
  now,
  onClose,
}: AttendeeSheetProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { answer, description, occurrence, delivery, hasFailed, canSend } =
    useAttendee(eventDate, contact, now);
  const isCurrentAttendee = useAppSelector(state =>
    selectAttendeeContacts(state, eventDate.event).some(
      ({ id }) => id === contact.id,
    ),
  );
  const request = useAnswerRequest(eventDate, contact.id, onClose);

  function setAnswer(choice: Answer): void {
    onClose();
    if (choice !== answer) {
      dispatch(
        updateAttendance(eventDate, contact.id, {
          answer: choice === 'none' ? null : choice,
        }),
      );
    }
  }

  function openContact(): void {
    onClose();
    navigation.navigate('Person', { contactId: contact.id });
  }

  return (
    <Sheet
      title={contact.name}
      message={description || undefined}
      onClose={onClose}
    >
      {isCurrentAttendee && (
        <ChipRow>
          {(Object.keys(ANSWER_LABELS) as Answer[]).map(choice => (
            <ChipButton
              key={choice}
              label={ANSWER_LABELS[choice]}
              isSelected={choice === answer}
              onPress={() => setAnswer(choice)}
            />
          ))}
        </ChipRow>
      )}
      {occurrence && delivery && (
        <DeliveryLog occurrence={occurrence} delivery={delivery} />
      )}
      <FieldError message={request.errorMessage} />
      <Row wraps>
        {canSend && (
          <Button
            isCompact
            grows
            icon={Send}
            label={answer === 'none' && !hasFailed ? 'Ask now' : 'Send again'}
            isLoading={request.isRunning}
            onPress={() => request.run()}
          />
        )}
        <Button
          isCompact
          grows
          variant="secondary"
          icon={UserRound}
          label="Their page"
          onPress={openContact}
        />
      </Row>
    </Sheet>
  );
}
