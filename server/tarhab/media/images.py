"""Checks an uploaded image and encodes it again, upright, bounded and without metadata."""

from io import BytesIO
from typing import IO

from flask_babel import gettext as _
from PIL import Image, ImageOps

from tarhab.core.errors import InvalidInputError

_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
_MAX_MEGAPIXELS = 50
_JPEG_QUALITY = 85


def encode_jpeg(upload: IO[bytes], max_side: int) -> bytes:
    image = _decode_image(upload, max_side)
    opaque = Image.new("RGB", image.size, "white")
    opaque.paste(image, mask=image)
    output = BytesIO()
    opaque.save(output, "JPEG", quality=_JPEG_QUALITY, progressive=True)
    return output.getvalue()


def encode_png(upload: IO[bytes], max_side: int) -> bytes:
    image = _decode_image(upload, max_side)
    image.info.clear()
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def _decode_image(upload: IO[bytes], max_side: int) -> Image.Image:
    try:
        with Image.open(upload, formats=_ACCEPTED_FORMATS) as image:
            # Only the header has been read so far.
            if image.width * image.height > _MAX_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError()
            image.thumbnail((max_side, max_side))
            return ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError:
        message = _("The limit is %(limit)d megapixels.", limit=_MAX_MEGAPIXELS)
    except (OSError, SyntaxError, ValueError):
        message = _("This file isn’t a complete JPEG, PNG or WebP image.")
    raise InvalidInputError({"file": message})
