"""The content of a Saudi invoice's QR code: tag, length and value triples in base64."""

from base64 import b64encode
from collections.abc import Sequence

_MAX_SHORT_LENGTH = 127


def encode_qr_content(values: Sequence[str | bytes]) -> str:
    """Encode `values` under the tags 1, 2, 3 and so on. Lengths count bytes, not characters."""
    content = bytearray()
    for tag, value in enumerate(values, start=1):
        encoded = value.encode() if isinstance(value, str) else value
        content += bytes([tag]) + _encode_length(len(encoded)) + encoded
    return b64encode(content).decode()


def _encode_length(length: int) -> bytes:
    """Use one byte up to 127, and the BER long form above."""
    if length <= _MAX_SHORT_LENGTH:
        return bytes([length])
    length_bytes = length.to_bytes((length.bit_length() + 7) // 8)
    return bytes([0x80 | len(length_bytes)]) + length_bytes
