import re

import phonenumbers

from tarhab.core.digits import convert_to_ascii_digits

_PHONE_PATTERN = re.compile(r"\+?[0-9 ().\-]{4,30}")
_BIDI_MARKS = re.compile("[\u200e\u200f\u202a-\u202e\u2066-\u2069]")


def parse_phone(text: str, country: str) -> str | None:
    """Return `text` in E.164, reading a local number as one of `country`; None if invalid."""
    cleaned = " ".join(_BIDI_MARKS.sub("", convert_to_ascii_digits(text)).split())
    if not _PHONE_PATTERN.fullmatch(cleaned):
        return None
    try:
        number = phonenumbers.parse(cleaned, country)
    except phonenumbers.NumberParseException:
        return None
    if not phonenumbers.is_valid_number(number):
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def get_national_digits(phone: str) -> str:
    """Return the digits of the E.164 `phone` that follow its country calling code."""
    digits = phone.removeprefix("+")
    code_length = next(
        length
        for length in (1, 2, 3)
        if int(digits[:length]) in phonenumbers.COUNTRY_CODE_TO_REGION_CODE
    )
    return digits[code_length:]
