export interface Device {
  name: string;
  /** BCP 47 language tag. */
  locale: string;
  /** ISO 3166 country code. */
  region: string;
  /** ISO 4217 currency code. */
  currency: string;
  uses24HourClock: boolean;
  /** Returns the IANA time zone, which can change while the app runs. */
  getTimeZone(): string;
}
