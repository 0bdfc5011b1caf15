import type { Device } from '@/platform/device';

const CURRENCIES_BY_REGION: Record<string, string> = { GB: 'GBP', US: 'USD' };

const region = new Intl.Locale(navigator.language).maximize().region ?? 'US';

export const device: Device = {
  name: 'Browser preview',
  locale: navigator.language,
  region,
  currency: CURRENCIES_BY_REGION[region] ?? 'EUR',
  uses24HourClock: !new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions().hour12,
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
