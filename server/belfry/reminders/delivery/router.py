from uuid import UUID

from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentDeviceSession, CurrentUser
from belfry.accounts.auth.models import DeviceSession
from belfry.core.dependencies import RequestTransaction
from belfry.notifications.schemas import DeviceReport, DeviceReportResponse
from belfry.reminders.delivery.device_reports import record_device_report
from belfry.reminders.delivery.push_coverage import has_notifying_device
from belfry.reminders.delivery.schemas import OccurrenceRecord
from belfry.reminders.delivery.summaries import load_occurrence_details

router = APIRouter(tags=["reminders"])


@router.get("/occurrences/{occurrence_id}")
def get_occurrence(
    transaction: RequestTransaction, user: CurrentUser, occurrence_id: UUID
) -> OccurrenceRecord:
    """Return every delivery, also of an occurrence that syncs with a `delivery_summary`."""
    return load_occurrence_details(transaction.session, user.id, occurrence_id)


@router.put("/device-report")
def put_device_report(
    transaction: RequestTransaction, device: CurrentDeviceSession, body: DeviceReport
) -> DeviceReportResponse:
    """Replace what the server knows about the notifications of the calling device."""
    record_device_report(transaction, device, body)
    is_other_device = DeviceSession.id != device.id
    return DeviceReportResponse(
        has_other_notifying_device=has_notifying_device(transaction.session, device.owner_id, is_other_device)
    )
