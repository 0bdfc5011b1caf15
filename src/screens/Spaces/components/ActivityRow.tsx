import { memo } from 'react';
import { Avatar, Card, Column, Row, Text } from '@/components';
import type { SpaceActivity } from '@/domain/money/types';
import { getLocalDate } from '@/domain/time';
import { formatRelativeDate, formatTime } from '@/text/dates';
import { describeActivity } from '@/text/spaces';
import { useMembers } from '../useMembers';

export const ActivityRow = memo(function ActivityRow({
  activity,
  today,
}: {
  activity: SpaceActivity;
  today: string;
}) {
  const { members, names } = useMembers(activity.space_id);
  const actor = members.find(({ id }) => id === activity.actor_member_id);
  const createdAt = Date.parse(activity.created_at);
  return (
    <Card>
      <Row>
        <Avatar name={actor?.name ?? ''} size={36} />
        <Column flex={1} gap={0}>
          <Text>{describeActivity(activity, names)}</Text>
          <Text variant="caption" color="muted">
            {formatRelativeDate(getLocalDate(createdAt), today)},{' '}
            {formatTime(createdAt)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
