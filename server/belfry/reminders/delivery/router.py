from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.core.dependencies import RequestTransaction
from belfry.reminders.delivery.schemas import OccurrenceRecord
from belfry.reminders.delivery.summaries import load_occurrence_details

router = APIRouter(tags=["reminders"])


@router.get("/occurrences/{occurrence_id}")
def get_occurrence(
    transaction: RequestTransaction, user: CurrentUser, occurrence_id: UUID
) -> OccurrenceRecord:
    """Return every delivery, also of an occurrence that syncs with a `delivery_summary`."""
    return load_occurrence_details(transaction.session, user.id, occurrence_id)
