import type { Device } from '@/platform/device';

export const localeSettings: Pick<Device, 'locale' | 'uses24HourClock'> = {
  locale: 'en-GB',
  uses24HourClock: true,
};

/** Sets the locale of all formatting. Call it before the first screen renders. */
export function configureLocale({
  locale,
  uses24HourClock,
}: typeof localeSettings): void {
  Object.assign(localeSettings, { locale, uses24HourClock });
}
