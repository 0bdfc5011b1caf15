"""Generated files, which a short-lived link downloads without a session."""

import re
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select

from belfry.core.errors import NotFoundError
from belfry.core.runtime import Runtime, Transaction
from belfry.exports.models import Export

URL_VALIDITY = timedelta(minutes=15)
EXPORTS_PER_ACCOUNT = "30 per 10 minutes"
PDF_MEDIA_TYPE = "application/pdf"


def enforce_export_limit(transaction: Transaction, user_id: UUID) -> None:
    transaction.runtime.rate_limiter.enforce_limit("exports", EXPORTS_PER_ACCOUNT, str(user_id))


def save_export(runtime: Runtime, user_id: UUID, file_name: str, media_type: str, content: bytes) -> Export:
    export = Export(
        id=uuid4(),
        owner_id=user_id,
        token=secrets.token_hex(32),
        file_name=file_name,
        media_type=media_type,
        expires_at=runtime.clock.now() + URL_VALIDITY,
    )
    with runtime.begin_transaction() as transaction:
        runtime.file_storage.write_file(export.id, content)
        transaction.session.add(export)
    return export


def get_export(transaction: Transaction, token: str) -> Export:
    export = transaction.session.scalar(select(Export).where(Export.token == token))
    if export is None or export.owner_id is None or export.expires_at <= transaction.now:
        raise NotFoundError("token", token)
    return export


def build_file_name(subject_name: str, suffix: str) -> str:
    """Leave out the characters of `subject_name` that have a meaning in a path or a URL."""
    words = re.findall(r'[^\s/\\:*?"<>|#%.]+', subject_name[:40])
    return "-".join([*words, suffix])
