from fastapi import APIRouter

from belfry.accounts.auth.dependencies import FileWorkUser
from belfry.core.dependencies import CurrentRuntime
from belfry.exports.schemas import ExportRecord
from belfry.exports.service import PDF_MEDIA_TYPE, build_file_name, enforce_export_limit, save_export
from belfry.reminders.history.pdf import render_pdf
from belfry.reminders.history.report import HistoryReportCreate, load_report

router = APIRouter(tags=["exports"])


@router.post("/history-reports")
def create_history_report(
    runtime: CurrentRuntime, user: FileWorkUser, body: HistoryReportCreate
) -> ExportRecord:
    with runtime.begin_transaction() as transaction:
        enforce_export_limit(transaction, user.id)
        report = load_report(transaction, user, body)
    file_name = build_file_name(report.name, f"reminders-{body.first_date}-to-{body.last_date}.pdf")
    export = save_export(runtime, user.id, file_name, PDF_MEDIA_TYPE, render_pdf(report))
    return ExportRecord.model_validate(export)
