import { render, screen } from '@testing-library/react-native';
import type { Occurrence } from '@/services/api/types';
import { LogTime } from './DeliveryLog';

test.each([
  ['2027-01-08T23:55:00Z', /^23:55$/],
  ['2027-01-09T07:05:00Z', /^Sat,? 9 Jan, 07:05$/],
])(
  'an entry at %s in a log of 8 January matches %s',
  async (instant, expectedText) => {
    const occurrence = { scheduled_at: '2027-01-08T18:00:00Z' } as Occurrence;

    await render(<LogTime occurrence={occurrence} instant={instant} />);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
