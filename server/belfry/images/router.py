from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from belfry.accounts.auth.dependencies import CurrentUser, FileWorkUser, MutationId, record_mutation
from belfry.core.dependencies import CurrentRuntime, RequestTransaction
from belfry.images import service
from belfry.images.encoding import encode_clean_jpeg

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
    runtime: CurrentRuntime,
    user: FileWorkUser,
    image_id: UUID,
    file: UploadFile,
    mutation_id: MutationId = None,
) -> None:
    content = encode_clean_jpeg(file.file)
    with runtime.begin_transaction() as transaction:
        record_mutation(transaction, user, mutation_id)
        service.create_image(transaction, user.id, image_id, content)


@router.get("/{image_id}", response_class=JpegResponse)
def download_image(transaction: RequestTransaction, user: CurrentUser, image_id: UUID) -> JpegResponse:
    return JpegResponse(service.read_image(transaction, user.id, image_id), headers=IMAGE_HEADERS)
