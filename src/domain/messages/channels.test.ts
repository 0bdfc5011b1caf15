import { buildReply } from '@/testing/messages';
import { buildContact, TEST_USER } from '@/testing/records';
import { TEST_NOW } from '@/testing/store';
import { getChannelOptions } from './channels';

const INPUT: Parameters<typeof getChannelOptions>[0] = {
  contact: buildContact({ email: 'dad@example.com' }),
  replies: [],
  user: { ...TEST_USER, phone: '+447400100000' },
  availableChannels: ['sms', 'whatsapp', 'email', 'voice'],
  now: TEST_NOW,
};

test.each(['sms', 'whatsapp', 'email'] as const)(
  'a reply by %s is answered there',
  channel => {
    const { channels } = getChannelOptions({
      ...INPUT,
      replies: [buildReply({ channel })],
    });

    expect(channels[0]).toBe(channel);
  },
);

test('other channels replace WhatsApp after 24 hours', () => {
  const reply = buildReply({
    channel: 'whatsapp',
    sent_at: '2027-01-07T08:59:00Z',
  });

  expect(getChannelOptions({ ...INPUT, replies: [reply] })).toEqual({
    channels: ['sms', 'email'],
    isWhatsAppClosed: true,
  });
});

test('a message from the link page does not open WhatsApp', () => {
  const reply = buildReply({ channel: 'whatsapp', is_from_page: true });

  expect(
    getChannelOptions({ ...INPUT, replies: [reply] }).channels,
  ).not.toContain('whatsapp');
});

test('an opted-out number leaves only e-mail', () => {
  const contact = { ...INPUT.contact, is_phone_opted_out: true };

  expect(getChannelOptions({ ...INPUT, contact }).channels).toEqual(['email']);
});
