import { createId } from '@/domain/ids';
import type { Reply } from '@/domain/messages/threads';

export function buildReply(fields: Partial<Reply> = {}): Reply {
  return {
    id: createId(),
    contact_id: null,
    is_from_owner: false,
    channel: 'sms',
    address: '+447400123456',
    text: 'Took them but feel a bit dizzy',
    media_kind: null,
    is_from_page: false,
    is_sender_verified: true,
    sent_at: '2027-01-08T08:55:00Z',
    received_at: '2027-01-08T08:55:00Z',
    outcome: 'forwarded',
    decision: null,
    is_unread: true,
    answer: null,
    occurrence_id: null,
    other_delivery_ids: [],
    delivery_id: null,
    ...fields,
  };
}
