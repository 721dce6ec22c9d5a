from io import BytesIO

from PIL import Image

from tarhab.guests.models import Guest
from tarhab.tickets.ticket import render_qr_png

# A chat can crop a header to a landscape shape, which would cut a square QR code.
_HEADER_ASPECT_RATIO = 1.91


def render_header_image(guest: Guest) -> bytes:
    """Center the guest's QR code in an 8-bit RGB image, because WhatsApp refuses a 1-bit one."""
    code = Image.open(BytesIO(render_qr_png(guest)))
    header = Image.new("RGB", (round(code.width * _HEADER_ASPECT_RATIO), code.height), "white")
    header.paste(code, ((header.width - code.width) // 2, 0))
    buffer = BytesIO()
    header.save(buffer, "PNG")
    return buffer.getvalue()
