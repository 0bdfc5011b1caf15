from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from belfry.imports.models import SavedLayout
from belfry.imports.statements.layout import Layout, LayoutChoices


def load_saved_choices(session: Session, owner_id: UUID) -> dict[str, LayoutChoices]:
    layouts = session.scalars(select(SavedLayout).filter_by(owner_id=owner_id))
    return {layout.key: LayoutChoices.model_validate(layout.choices) for layout in layouts}


def save_layout(session: Session, owner_id: UUID, layout: Layout, base_currency: str) -> None:
    """The date order is saved even if this file showed it, because the next one may not.

    The decimal separator is not, because the app offers it only as a question: a wrong answer would stay.
    """
    choices = layout.choices.model_copy(update={"date_order": layout.dates.order, "decimal_separator": None})
    if layout.is_currency_assumed and choices.currency is None and layout.currency == base_currency:
        # A bank account keeps its currency when `base_currency` changes.
        choices = choices.model_copy(update={"currency": base_currency})
    session.merge(SavedLayout(owner_id=owner_id, key=layout.key, choices=choices.model_dump(mode="json")))
