import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Column, GroupedRow, Row, Text } from '@/components';
import type { SpaceActivity } from '@/domain/money/types';
import { formatTime } from '@/text/dates';
import { describeActivity } from '@/text/money/spaces';
import { useMembers } from '../useMembers';

export const ActivityRow = memo(function ActivityRow({
  activity,
}: {
  activity: SpaceActivity;
}) {
  const { members, names } = useMembers(activity.space_id);
  const actor = members.find(({ id }) => id === activity.actor_member_id);
  return (
    <GroupedRow>
      <Row style={styles.row}>
        <Avatar name={actor?.name ?? ''} size={36} />
        <Column flex={1} gap={0}>
          <Text>{describeActivity(activity, names)}</Text>
          <Text variant="caption" color="muted">
            {formatTime(Date.parse(activity.created_at))}
          </Text>
        </Column>
      </Row>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
