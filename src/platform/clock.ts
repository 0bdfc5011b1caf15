export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  now(): number;
}
