"""Matches the people of a Splitwise file with members, and reconciles their balances with its totals."""

from collections import defaultdict
from collections.abc import Callable, Mapping
from uuid import UUID

from belfry.core.errors import ApiError, NotFoundError
from belfry.imports.money.context import MoneyContext
from belfry.imports.reading.amounts import convert_to_minor_units
from belfry.imports.reading.text import normalize_text
from belfry.imports.rows import MoneyRow, RowStatus
from belfry.imports.schemas import PersonChoice, PreviewBalance
from belfry.imports.splitwise import SplitwiseExport
from belfry.money.expenses.money import convert_to_major_units


def resolve_people(
    names: list[str], choices: list[PersonChoice] | None, context: MoneyContext
) -> list[PersonChoice]:
    if choices is None:
        return _propose_people(names, context)
    if len(choices) != len(names):
        raise ApiError("invalid_people", f"people has {len(choices)} items for {len(names)} names", "people")
    member_ids = {member.id for member in context.members}
    if unknown_ids := {choice for choice in choices if isinstance(choice, UUID)} - member_ids:
        raise NotFoundError("member_id", min(unknown_ids))
    choices = ["you" if choice == context.own_member_id else choice for choice in choices]
    if len(set(choices) - {"new"}) < len(choices) - choices.count("new"):
        raise ApiError("duplicate_member", "people has a member more than once", "people")
    return choices


def compute_balances(file: SplitwiseExport) -> list[list[PreviewBalance]]:
    """Return each person's balance in each currency of the file."""
    rows_by_currency: dict[str, list[MoneyRow]] = defaultdict(
        list, {key: [] for key in file.totals_by_currency}
    )
    for row in file.rows:
        rows_by_currency[row.currency].append(row)
    return [
        [_compute_balance(file, index, currency, rows) for currency, rows in rows_by_currency.items()]
        for index in range(len(file.names))
    ]


def _compute_balance(
    file: SplitwiseExport, index: int, currency: str, rows: list[MoneyRow]
) -> PreviewBalance:
    """A duplicate that is selected counts twice."""
    counted_rows = [row for row in rows if row.is_selected]
    counted_rows += [row for row in rows if row.status is RowStatus.DUPLICATE]
    stored_amount = sum(row.stored_balances[index] for row in rows if row.stored_balances)
    amount = stored_amount + sum(row.get_balance(index) for row in counted_rows)
    exact = convert_to_major_units(stored_amount, currency) + sum(
        file.values_by_row_number[row.number][index] for row in counted_rows
    )
    total = file.totals_by_currency[currency][index] if currency in file.totals_by_currency else exact
    return PreviewBalance(
        currency=currency,
        amount=amount,
        file_amount=None if total == exact else convert_to_minor_units(total, currency),
        rounding_difference=f"{(convert_to_major_units(amount, currency) - exact).normalize():f}",
    )


def _propose_people(names: list[str], context: MoneyContext) -> list[PersonChoice]:
    """Match by an earlier import, then by full name, then by a first name that is unique on both sides."""
    free_names: dict[PersonChoice, str] = {
        member.id: member.name for member in context.members if member.id != context.own_member_id
    }
    free_names["you"] = context.user_name
    merge_targets = {merged_id: member.id for member in context.members for merged_id in member.merged_ids}
    choices: dict[int, PersonChoice] = {}
    for index, name in enumerate(names):
        if name in context.earlier_member_ids:
            earlier_id = UUID(context.earlier_member_ids[name])
            member_id = merge_targets.get(earlier_id, earlier_id)
            choice: PersonChoice = "you" if member_id == context.own_member_id else member_id
            if free_names.pop(choice, None) is not None:
                choices[index] = choice
    inactive_ids = {member.id for member in context.members if not member.is_active}
    for get_key in (normalize_text, _get_first_name):
        taken = inactive_ids | set(choices.values())
        choices |= _match_unique_keys(
            {index: name for index, name in enumerate(names) if index not in choices},
            {choice: name for choice, name in free_names.items() if choice not in taken},
            get_key,
        )
    return [choices.get(index, "new") for index in range(len(names))]


def _match_unique_keys(
    names: Mapping[int, str], member_names: Mapping[PersonChoice, str], get_key: Callable[[str], str]
) -> dict[int, PersonChoice]:
    keys = [get_key(name) for name in [*names.values(), *member_names.values()]]
    choices_by_key = {get_key(name): choice for choice, name in member_names.items()}
    return {
        index: choices_by_key[key]
        for index, name in names.items()
        if (key := get_key(name)) in choices_by_key and keys.count(key) == 2
    }


def _get_first_name(name: str) -> str:
    return normalize_text(name).partition(" ")[0]
