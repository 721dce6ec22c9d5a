"""Checks an uploaded image and encodes it again, upright, bounded and without metadata."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import IO

from flask_babel import gettext as _
from PIL import Image, ImageOps

from tarhab.core.errors import InvalidInputError

_ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
_MAX_MEGAPIXELS = 50
# Each row costs memory of its own, so a very thin image counts as this many pixels across.
_MIN_COUNTED_SIDE = 100
_JPEG_QUALITY = 85

# Decoding an image at the limit takes up to 600 MB, so a process decodes one at a time.
_decoder = ThreadPoolExecutor(max_workers=1)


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
        return _decoder.submit(_read_thumbnail, upload, max_side).result()
    except Image.DecompressionBombError:
        message = _("The limit is %(limit)d megapixels.", limit=_MAX_MEGAPIXELS)
    except (OSError, SyntaxError, ValueError):
        message = _("This file isn’t a complete JPEG, PNG or WebP image.")
    raise InvalidInputError({"file": message})


def _read_thumbnail(upload: IO[bytes], max_side: int) -> Image.Image:
    with Image.open(upload, formats=_ACCEPTED_FORMATS) as image:
        # Only the header has been read so far.
        width, height = (max(side, _MIN_COUNTED_SIDE) for side in image.size)
        if width * height > _MAX_MEGAPIXELS * 1_000_000:
            raise Image.DecompressionBombError()
        image.thumbnail((max_side, max_side))
        return ImageOps.exif_transpose(image).convert("RGBA")
