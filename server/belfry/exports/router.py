from typing import Annotated
from urllib.parse import quote

from fastapi import APIRouter, Path, Response

from belfry.core.dependencies import RequestTransaction
from belfry.exports import service

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/{token}", response_class=Response)
def download_export(
    transaction: RequestTransaction, token: Annotated[str, Path(pattern="^[0-9a-f]+$")]
) -> Response:
    export = service.get_export(transaction, token)
    headers = {
        "Cache-Control": "no-store",
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(export.file_name)}",
    }
    content = transaction.runtime.file_storage.read_file(export.id)
    return Response(content, headers=headers, media_type=export.media_type)
