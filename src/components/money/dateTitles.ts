import { weakMapMemoize } from '@reduxjs/toolkit';
import { insertSectionTitles } from '@/domain/collections';

/** Puts each date before its entries, as a section title of a `RecordList`. */
export const insertDateTitles = weakMapMemoize(
  <Entry extends { date: string }>(entries: Entry[]) =>
    insertSectionTitles(entries, entry => entry.date),
);
