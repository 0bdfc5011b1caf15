from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from belfry.core.errors import ApiError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNTS = {"JPEG": 50_000_000, "MPO": 50_000_000, "PNG": 25_000_000, "WEBP": 13_000_000}
"""Only JPEG and its variant MPO are scaled during decoding. WebP's decoder holds several full-size copies."""
MAX_STORED_SIZE = (2048, 2048)
JPEG_QUALITY = 85


def encode_clean_jpeg(file: BinaryIO) -> bytes:
    """Decode `file` and encode only its pixels, which drops the location and all other metadata."""
    pixels = _decode_image(file)
    canvas = Image.new("RGB", pixels.size, "white")
    canvas.paste(pixels, mask=pixels)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _decode_image(file: BinaryIO) -> Image.Image:
    try:
        with Image.open(file, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PIXEL_COUNTS[str(image.format)]:
                raise Image.DecompressionBombError
            image.thumbnail(MAX_STORED_SIZE)
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ApiError("invalid_image", f"file has more pixels than {MAX_PIXEL_COUNTS}", "file") from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ApiError("invalid_image", f"file is not an image in {ACCEPTED_FORMATS}", "file") from error
