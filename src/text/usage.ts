import { getUsedAmount, type LimitName, type LimitUsage } from '@/domain/usage';
import { localeSettings } from './locale';

const BYTES_PER_MEGABYTE = 1e6;
const MEGABYTES_PER_GIGABYTE = 1000;

export const LIMIT_NOUNS: Record<LimitName, string> = {
  alerts: 'team alerts',
  bills: 'bills',
  categories: 'categories',
  contacts: 'contacts',
  events: 'events',
  expenses: 'expenses',
  habits: 'habits',
  note_suggestions: 'note suggestions',
  notes: 'notes',
  photos: 'photos',
  reminders: 'reminders',
  settlements: 'repayments',
  spaces: 'spaces',
  task_lists: 'task lists',
  task_steps: 'task steps',
  tasks: 'tasks',
  teams: 'teams',
};

const REMEDIES: Partial<Record<string, string>> = {
  expenses: 'Delete old ones, or start a new space.',
  note_suggestions: 'Delete old notes and empty the trash.',
  notes: 'Delete old ones and empty the trash.',
  photos: 'Removing old ones frees their space after two weeks.',
  settlements: 'Start a new space to carry on.',
  spaces: 'Leave one that you no longer need.',
};

/** Says how to get below the limit `name`. */
export function describeLimitRemedy(name: string): string {
  return REMEDIES[name] ?? 'Delete some that you no longer need.';
}

/** Returns "1,204 of 100,000" or "35 MB of 5 GB". */
export function formatUsage(usage: LimitUsage, spaceId?: string): string {
  const formatAmount = usage.name === 'photos' ? formatByteCount : formatNumber;
  return `${formatAmount(getUsedAmount(usage, spaceId))} of ${formatAmount(usage.maximum)}`;
}

function formatNumber(value: number): string {
  return value.toLocaleString(localeSettings.locale, {
    maximumFractionDigits: 2,
  });
}

function formatByteCount(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < MEGABYTES_PER_GIGABYTE
    ? `${formatNumber(megabytes)} MB`
    : `${formatNumber(megabytes / MEGABYTES_PER_GIGABYTE)} GB`;
}
