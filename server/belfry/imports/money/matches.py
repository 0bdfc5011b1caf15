"""Finds the rows that someone has probably entered by hand, or imported from a differently worded file."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from datetime import date, timedelta
from uuid import UUID

from belfry.imports.money.existing_records import DAY_OFFSETS, ExistingRecord
from belfry.imports.rows import MatchedRecord, MoneyRow, RowRemark, RowStatus


def mark_likely_matches(
    rows: Sequence[MoneyRow], records: Sequence[ExistingRecord], matched_row_dates: Mapping[UUID, date]
) -> None:
    """Pair each record with at most one new row of its amount.

    A record that an earlier file has created or matched needs the date of that file's row.
    """
    duplicate_ids = {row.earlier_record_id for row in rows}
    unmatched = defaultdict(list)
    exact_date_ids = {record.id for record in records if record.is_imported} | matched_row_dates.keys()
    for record in sorted(records, key=lambda record: record.id not in exact_date_ids):
        if record.id not in duplicate_ids:
            day = matched_row_dates.get(record.id, record.date)
            unmatched[record.kind, record.amount, record.currency, day].append(record)
    for day_offset in DAY_OFFSETS:
        offset = timedelta(days=day_offset)
        for row in rows:
            candidates = unmatched.get((row.kind, row.amount, row.currency, row.date + offset))
            if (
                row.status is RowStatus.NEW
                and candidates
                and not (day_offset and candidates[-1].id in exact_date_ids)
            ):
                record = candidates.pop(-1 if day_offset else 0)
                row.status, row.match = RowStatus.LIKELY_MATCH, MatchedRecord(record.note, record.date)
                row.earlier_record_id = record.id


def mark_personal_matches(
    rows: Sequence[MoneyRow], own_index: int, expenses: Sequence[ExistingRecord]
) -> None:
    """Add `IN_PERSONAL_SPACE` to each row whose payment by the person at `own_index` is in `expenses`.

    The rows stay selected, because the group's balances depend on them.
    """
    unmatched = defaultdict(list)
    for expense in expenses:
        unmatched[expense.amount, expense.currency, expense.date].append(expense)
    paid_rows = [row for row in rows if row.is_selected and own_index in row.paid_amounts]
    for day_offset in DAY_OFFSETS:
        offset = timedelta(days=day_offset)
        for row in paid_rows:
            candidates = unmatched.get((row.paid_amounts[own_index], row.currency, row.date - offset))
            if candidates and row.match is None:
                expense = candidates.pop()
                row.match = MatchedRecord(expense.note, expense.date)
                row.remarks.append(RowRemark.IN_PERSONAL_SPACE)
