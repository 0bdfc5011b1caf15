import type { Channel, Schemas } from '@/services/api/types';

const MESSAGE_NOUNS: Record<Channel, string> = {
  push: 'notifications',
  sms: 'texts',
  whatsapp: 'WhatsApp messages',
  email: 'e-mails',
  voice: 'calls',
};

/** A later channel reaches only the people who have not confirmed, so it may stay within its limit. */
export function describeShortfall(
  { channel, allowed_count, message_count }: Schemas['QuotaShortfall'],
  isFirstChannel: boolean,
): { title: string; message: string } {
  const noun = MESSAGE_NOUNS[channel];
  if (allowed_count === 0) {
    return {
      title: `The daily limit for ${noun} is used up`,
      message:
        'They would be skipped. Choose another way to send it, or another day.',
    };
  }
  const consequence = isFirstChannel
    ? 'The rest would be skipped.'
    : 'If more people than that haven’t answered, the rest are skipped.';
  const remedy =
    channel === 'sms'
      ? 'Long texts and emoji use more of the limit.'
      : 'Each way of sending has its own limit.';
  return {
    title: `Only ${allowed_count} of ${message_count} ${noun} fit the daily limit`,
    message: `${consequence} ${remedy}`,
  };
}
