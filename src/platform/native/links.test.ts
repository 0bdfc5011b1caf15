import { Linking } from 'react-native';
import { links } from './links';

const [, sendUrlEvent] = jest.mocked(Linking.addEventListener).mock.calls[0]!;

test('a link that arrives before the user interface is kept for it', async () => {
  sendUrlEvent({ url: 'belfry://new/task' });

  const url = await new Promise(resolve => links.addUrlListener(resolve));

  expect(url).toBe('belfry://new/task');
});
