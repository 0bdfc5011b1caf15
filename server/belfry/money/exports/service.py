import re
import secrets
from datetime import date, timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from belfry.core.errors import NotFoundError
from belfry.core.runtime import Transaction
from belfry.money.exports.models import Export
from belfry.money.exports.pdf import render_pdf
from belfry.money.exports.report import load_report
from belfry.money.exports.schemas import ExportCreate, ExportFormat
from belfry.money.exports.workbook import render_workbook
from belfry.money.spaces.access import get_active_member
from belfry.money.spaces.models import Space

URL_VALIDITY = timedelta(minutes=15)
EXPORTS_PER_ACCOUNT = "30 per 10 minutes"
RENDERERS = {ExportFormat.PDF: render_pdf, ExportFormat.XLSX: render_workbook}
MEDIA_TYPES = {
    ExportFormat.PDF: "application/pdf",
    ExportFormat.XLSX: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
}


def create_export(transaction: Transaction, user_id: UUID, fields: ExportCreate) -> Export:
    session, runtime = transaction.session, transaction.runtime
    space = session.get_one(Space, get_active_member(session, user_id, fields.space_id).space_id)
    runtime.rate_limiter.enforce_limit("exports", EXPORTS_PER_ACCOUNT, str(user_id))
    report = load_report(session, space, date.fromisoformat(f"{fields.month}-01"))
    export = Export(
        id=uuid4(),
        owner_id=user_id,
        token=secrets.token_hex(32),
        file_name=_build_file_name(report.space_name, fields),
        media_type=MEDIA_TYPES[fields.format],
        expires_at=transaction.now + URL_VALIDITY,
    )
    runtime.file_storage.write_file(export.id, RENDERERS[fields.format](report))
    session.add(export)
    return export


def get_export(transaction: Transaction, token: str) -> Export:
    export = transaction.session.scalar(select(Export).where(Export.token == token))
    if export is None or export.owner_id is None or export.expires_at <= transaction.now:
        raise NotFoundError("token", token)
    return export


def _build_file_name(space_name: str, fields: ExportCreate) -> str:
    """Leave out the characters that have a meaning in a path or a URL."""
    words = re.findall(r'[^\s/\\:*?"<>|#%.]+', space_name[:40])
    return f"{'-'.join([*words, 'expenses', fields.month])}.{fields.format}"
