import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { Button, FieldError, RecordList, Row, Text } from '@/components';
import { GroupedRow } from '@/components/CardSegment';
import { groupBy } from '@/domain/collections';
import { hasReminderPassed } from '@/domain/teams/announcements';
import { getAnswer, type Answer } from '@/domain/teams/attendance';
import { isAnswerable, type EventDate } from '@/domain/teams/eventDates';
import { useAppSelector } from '@/hooks/useStore';
import {
  selectDateAttendees,
  selectDateRows,
} from '@/redux/teams/attendanceRows';
import type { Contact } from '@/services/api/types';
import { ANSWER_LABELS } from '@/text/teams/attendance';
import { AttendeeRow } from './AttendeeRow';
import { AttendeeSheet } from './AttendeeSheet';
import { useAnswerRequest } from './useAnswerRequest';

interface TeamAnswersProps {
  header: ReactNode;
  eventDate: EventDate;
  now: number;
}

export function TeamAnswers({ header, eventDate, now }: TeamAnswersProps) {
  const members = useAppSelector(
    state => selectDateAttendees(state, eventDate, now),
    shallowEqual,
  );
  const rows = useAppSelector(state => selectDateRows(state, eventDate));
  const [selectedMember, setSelectedMember] = useState<Contact>();
  const request = useAnswerRequest(eventDate, null);
  const rowsByContactId = new Map(rows.map(row => [row.contact_id, row]));
  const membersByAnswer = groupBy(members, ({ id }) =>
    getAnswer(eventDate, rowsByContactId.get(id)),
  );
  const unansweredMembers = membersByAnswer.get('none') ?? [];

  function listSection(answer: Answer): (Contact | string)[] {
    const contacts = membersByAnswer.get(answer);
    return contacts ? [ANSWER_LABELS[answer], ...contacts] : [];
  }

  return (
    <>
      <RecordList
        isGrouped
        header={header}
        items={[
          ...unansweredMembers,
          ...listSection('not_going'),
          ...listSection('going'),
        ]}
        getKey={member => member.id}
        renderItem={member => (
          <GroupedRow>
            <AttendeeRow
              eventDate={eventDate}
              contact={member}
              now={now}
              onPress={() => setSelectedMember(member)}
            />
          </GroupedRow>
        )}
        emptyState={{
          icon: UsersRound,
          title: 'Nobody to ask',
          message: eventDate.event.team_id
            ? 'Add members to the team, and their answers show here.'
            : 'This event has no team or client.',
        }}
      >
        <FieldError message={request.errorMessage} />
        {unansweredMembers.length > 0 && (
          <Row justify="space-between">
            <Text role="heading" variant="label" color="muted">
              {ANSWER_LABELS.none}
            </Text>
            {isAnswerable(eventDate, now) && (
              <Button
                variant="text"
                style={styles.action}
                label={
                  hasReminderPassed(eventDate, now) ? 'Ask again' : 'Ask now'
                }
                isLoading={request.isRunning}
                onPress={() => request.run()}
              />
            )}
          </Row>
        )}
      </RecordList>
      {selectedMember && (
        <AttendeeSheet
          eventDate={eventDate}
          contact={selectedMember}
          now={now}
          onClose={() => setSelectedMember(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { marginVertical: -12 } });
