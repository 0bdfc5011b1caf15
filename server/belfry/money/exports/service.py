from uuid import UUID

from belfry.core.runtime import Runtime
from belfry.exports.models import Export
from belfry.exports.service import PDF_MEDIA_TYPE, build_file_name, enforce_export_limit, save_export
from belfry.money.exports.pdf import render_pdf
from belfry.money.exports.report import load_combined_report, load_report
from belfry.money.exports.schemas import ExportCreate, ExportFormat
from belfry.money.exports.workbook import render_workbook
from belfry.money.spaces.access import get_active_member
from belfry.money.spaces.models import Space

RENDERERS = {ExportFormat.PDF: render_pdf, ExportFormat.XLSX: render_workbook}
MEDIA_TYPES = {
    ExportFormat.PDF: PDF_MEDIA_TYPE,
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def create_export(runtime: Runtime, user_id: UUID, fields: ExportCreate) -> Export:
    period = fields.get_period()
    with runtime.begin_transaction() as transaction:
        session = transaction.session
        member = get_active_member(session, user_id, fields.space_id) if fields.space_id else None
        enforce_export_limit(transaction, user_id)
        if member:
            report = load_report(session, session.get_one(Space, member.space_id), period)
        else:
            report = load_combined_report(session, user_id, period)
    dates = (
        f"{period.first_date:%Y-%m}"
        if period.is_calendar_month
        else f"{period.first_date}-to-{period.last_date}"
    )
    file_name = build_file_name(report.space_name, f"expenses-{dates}.{fields.format}")
    content = RENDERERS[fields.format](report)
    return save_export(runtime, user_id, file_name, MEDIA_TYPES[fields.format], content)
