import type { ForegroundColor } from '@/components';

export function getBalanceColor(balance: number): ForegroundColor {
  if (balance === 0) {
    return 'muted';
  }
  return balance > 0 ? 'green' : 'orange';
}
