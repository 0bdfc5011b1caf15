import { getAvatarTone } from './avatarTone';

test('names whose character codes have the same sum modulo the tone count get different tones', () => {
  expect(new Set(['Maya', 'Jonas', 'Priya'].map(getAvatarTone)).size).toBe(3);
});
