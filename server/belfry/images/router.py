from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from belfry.accounts.auth.dependencies import CurrentUser, MutatingUser
from belfry.core.dependencies import RequestTransaction
from belfry.images import service

IMAGE_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/images", tags=["images"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.put("/{image_id}", status_code=204)
def upload_image(
    transaction: RequestTransaction, user: MutatingUser, image_id: UUID, file: UploadFile
) -> None:
    service.create_image(transaction, user.id, image_id, file.file)


@router.get("/{image_id}", response_class=JpegResponse)
def download_image(transaction: RequestTransaction, user: CurrentUser, image_id: UUID) -> JpegResponse:
    return JpegResponse(service.read_image(transaction, user.id, image_id), headers=IMAGE_HEADERS)
