from io import BytesIO
from uuid import uuid4

from PIL import Image


def encode_image(size=(40, 20), image_format="JPEG", mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


def upload_image(account, content=None):
    image_id = str(uuid4())
    response = account.put(f"/images/{image_id}", files={"file": content or encode_image()})
    assert response.status_code == 204, response.text
    return image_id
