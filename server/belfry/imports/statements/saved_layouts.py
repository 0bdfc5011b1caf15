from uuid import UUID

from pydantic import Field
from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.imports.models import Import, SavedLayout
from belfry.imports.statements.layout import Layout, LayoutChoices


class SavedChoices(LayoutChoices):
    currency_import_ids: set[UUID] = Field(default_factory=set)
    """The imports for which `currency` was assumed. Empty if the user chose it."""


def load_saved_choices(session: Session, owner_id: UUID) -> dict[str, SavedChoices]:
    """An assumed currency is left out once all its imports are undone."""
    query = select(Import.id).filter_by(owner_id=owner_id, kept_count=0)
    undone_import_ids = set(session.scalars(query.where(Import.undone_at.is_not(None))))
    layouts = session.scalars(select(SavedLayout).filter_by(owner_id=owner_id))
    choices_by_key = {layout.key: SavedChoices.model_validate(layout.choices) for layout in layouts}
    for choices in choices_by_key.values():
        if choices.currency_import_ids and choices.currency_import_ids <= undone_import_ids:
            choices.currency = None
    return choices_by_key


def save_layout(session: Session, record: Import, layout: Layout, base_currency: str) -> None:
    """The date order is saved even if this file showed it, because the next one may not.

    The decimal separator is not, because the app offers it only as a question: a wrong answer would stay.
    """
    previous = load_saved_choices(session, record.owner_id).get(layout.key, SavedChoices())
    choices = SavedChoices(**layout.choices.model_dump(include=set(LayoutChoices.model_fields)))
    choices.date_order, choices.decimal_separator = layout.dates.order, None
    if layout.is_currency_assumed and choices.currency is None and layout.currency == base_currency:
        # A bank account keeps its currency when `base_currency` changes.
        choices.currency, choices.currency_import_ids = base_currency, {record.id}
    elif previous.currency_import_ids and choices.currency == previous.currency:
        choices.currency_import_ids = previous.currency_import_ids | {record.id}
    session.merge(
        SavedLayout(owner_id=record.owner_id, key=layout.key, choices=choices.model_dump(mode="json"))
    )
