"""Decides what importing a statement or a Splitwise file would do. The preview and the import share it."""

from collections import defaultdict
from datetime import date

from belfry.core.errors import NotFoundError
from belfry.imports.models import ImportKind
from belfry.imports.money.changes import mark_changed_rows, set_matched_balances, sort_unchanged_rows_first
from belfry.imports.money.context import MoneyContext, MoneyFile, get_new_space_name
from belfry.imports.money.matches import mark_likely_matches, mark_personal_matches
from belfry.imports.money.people import compute_balances, resolve_people
from belfry.imports.questions import ImportQuestion
from belfry.imports.reading.table import TableRow
from belfry.imports.reading.text import shorten_text
from belfry.imports.records import mark_duplicates
from belfry.imports.rows import MoneyRow, apply_selections
from belfry.imports.schemas import (
    ImportOptions,
    ImportPreview,
    ImportRequest,
    PersonChoice,
    PreviewColumn,
    PreviewPerson,
    PreviewRate,
    PreviewRow,
    SplitwisePreview,
    StatementPreview,
)
from belfry.imports.splitwise import SplitwiseExport, find_splitwise_header, read_splitwise
from belfry.imports.statements.layout import LayoutChoices, ReadingDefaults
from belfry.imports.statements.reader import Statement, read_statement

EXAMPLE_COUNT = 2
MAX_EXAMPLE_LENGTH = 30


def read_money_file(rows: list[TableRow], choices: LayoutChoices, defaults: ReadingDefaults) -> MoneyFile:
    if header := find_splitwise_header(rows):
        return read_splitwise(rows, header, defaults.date_order, choices.date_order)
    return read_statement(rows, choices, defaults)


def plan_money_import(file: MoneyFile, request: ImportRequest, context: MoneyContext) -> ImportPreview:
    """Set the status, selection and category of each row of `file`, and return the preview."""
    mark_duplicates(_sort_for_pairing(file, request.options, context), context.earlier_rows)
    mark_likely_matches(file.rows, context.existing_records, context.matched_row_dates)
    apply_selections(file.rows, request.options.selections, request.options.duplicate_selections)
    _assign_categories(file, request.options, context)
    rates = _resolve_rates(file, request.options, context)
    splitwise = None if isinstance(file, Statement) else _reconcile_splitwise(file, request, context)
    preview = ImportPreview(
        kind=ImportKind.STATEMENT if isinstance(file, Statement) else ImportKind.SPLITWISE,
        target_id=context.space.id if context.space else None,
        target_name=context.space.name if context.space else get_new_space_name(request),
        rows=[PreviewRow.model_validate(row) for row in file.rows],
        skipped_rows=file.skipped_rows,
        questions=[],
        date_readings=(file.layout if isinstance(file, Statement) else file).dates.readings,
        rates=rates,
        splitwise=splitwise,
    )
    if isinstance(file, Statement):
        preview.statement = _describe_statement(file)
        preview.questions += file.questions
    if splitwise and all(person.choice != "you" for person in splitwise.people):
        preview.questions.append(ImportQuestion.OWN_PERSON)
    if any(rate.is_missing for rate in rates):
        preview.questions.append(ImportQuestion.RATE)
    return preview


def _sort_for_pairing(file: MoneyFile, options: ImportOptions, context: MoneyContext) -> list[MoneyRow]:
    if isinstance(file, Statement) or not context.earlier_rows:
        return file.rows
    member_ids = _list_member_ids(resolve_people(file.names, options.people, context), context)
    return sort_unchanged_rows_first(file.rows, context.earlier_rows, member_ids, context.stored_balances)


def _list_member_ids(choices: list[PersonChoice], context: MoneyContext) -> list[str]:
    return [str(context.own_member_id if choice == "you" else choice) for choice in choices]


def _assign_categories(file: MoneyFile, options: ImportOptions, context: MoneyContext) -> None:
    if unknown_ids := set(filter(None, options.category_ids.values())) - set(context.category_ids.values()):
        raise NotFoundError("category_id", min(unknown_ids))
    names_by_id = {category_id: name for name, category_id in context.category_ids.items()}
    for row in file.rows:
        if row.number in options.category_ids:
            category_id = options.category_ids[row.number]
            row.category_name, row.category_confidence = names_by_id[category_id] if category_id else "", None
        row.category_id = context.category_ids.get(row.category_name)


def _resolve_rates(file: MoneyFile, options: ImportOptions, context: MoneyContext) -> list[PreviewRate]:
    """A Splitwise currency has one rate, so that debts which were settled in it stay settled."""
    dates_by_currency: dict[str, set[date]] = defaultdict(set)
    for row in file.rows:
        if row.is_selected and row.currency != context.currency:
            dates_by_currency[row.currency].add(row.date)
    rates = []
    for currency, dates in dates_by_currency.items():
        daily_rates = [context.rates.find_rate(currency, context.currency, day) for day in sorted(dates)]
        default_rate = context.earlier_rates.get(currency, daily_rates[-1])
        rate = options.rates.get(currency) or (None if isinstance(file, Statement) else default_rate)
        is_missing = rate is None and not all(daily_rates)
        rates.append(
            PreviewRate(currency=currency, target_currency=context.currency, rate=rate, is_missing=is_missing)
        )
    return rates


def _describe_statement(file: Statement) -> StatementPreview:
    layout = file.layout
    return StatementPreview(
        columns=[
            PreviewColumn(
                header=column.header,
                examples=[
                    shorten_text(cell, MAX_EXAMPLE_LENGTH) for cell in column.filled_cells[:EXAMPLE_COUNT]
                ],
            )
            for column in file.columns
        ],
        roles=layout.roles,
        spending_sign=layout.spending_sign,
        guessed_directions=layout.guessed_directions,
        decimal_separator=layout.decimal_separator,
        assumed_currency=layout.currency if layout.is_currency_assumed else None,
        is_remembered=layout.is_remembered,
    )


def _reconcile_splitwise(
    file: SplitwiseExport, request: ImportRequest, context: MoneyContext
) -> SplitwisePreview:
    choices = resolve_people(file.names, request.options.people, context)
    member_ids = _list_member_ids(choices, context)
    mark_changed_rows(file.rows, member_ids, context.stored_balances)
    set_matched_balances(file.rows, member_ids, context.stored_balances)
    matched_ids = {row.earlier_record_id for row in file.rows if row.is_accepted_match}
    if "you" in choices:
        mark_personal_matches(file.rows, choices.index("you"), context.personal_expenses)
    return SplitwisePreview(
        people=[
            PreviewPerson(name=name, choice=choice, balances=balances)
            for name, choice, balances in zip(file.names, choices, compute_balances(file), strict=True)
        ],
        has_totals={row.currency for row in file.rows} <= file.totals_by_currency.keys(),
        outdated_records=[
            record for record_id, record in context.outdated_records.items() if record_id not in matched_ids
        ],
        new_space_name=get_new_space_name(request),
    )
