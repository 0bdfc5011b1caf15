import timeZones from '@vvo/tzdb/raw-time-zones.json';

/**
 * Returns a formatter of the numeric month, day, year, hour and minute in `timeZone`. Hermes uses the system's zone
 * table, and an older one knows a renamed zone, such as Europe/Kyiv, only by another name of its group.
 */
export function createZoneFormatter(timeZone: string): Intl.DateTimeFormat {
  const equivalentNames =
    timeZones.find(({ group }) => group.includes(timeZone))?.group ?? [];
  for (const name of [timeZone, ...equivalentNames]) {
    try {
      return new Intl.DateTimeFormat('en-US', {
        timeZone: name,
        hour12: false,
        year: 'numeric',
        month: 'numeric',
        day: 'numeric',
        hour: 'numeric',
        minute: 'numeric',
      });
    } catch {
      continue;
    }
  }
  throw new RangeError(
    `timeZone=${timeZone} is not in the system's zone table`,
  );
}
