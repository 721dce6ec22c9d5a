"""Undoes what spreadsheets and other programs do to a cell's text."""

import re
import unicodedata
from decimal import Decimal
from functools import cache

from flask_babel import gettext as _
from marshmallow import ValidationError
from phonenumbers import PhoneMetadata

from tarhab.core.csv_export import FORMULA_PREFIXES
from tarhab.core.digits import convert_to_ascii_digits
from tarhab.core.phones import parse_phone

# Direction marks, zero-width spaces and byte order marks. Joiners stay: Persian spells with them.
_INVISIBLE_CHARACTERS = re.compile(
    "[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]"
)
_PLACEHOLDERS = {
    "-", "--", "---", "–", "—", "?", "n/a", "none", "null", "tbd", "tbc", "info requested",
    "#n/a", "#ref!", "#value!", "#name?", "لا يوجد", "لايوجد", "غير متوفر",
}  # fmt: skip
_LOST_CHARACTERS = re.compile(r"\?\?|\w\?\w|\ufffd")
_NAMED_ADDRESS = re.compile(r"[^<>@]*<([^<>]+)>")
_FORMATTED_INTEGER = re.compile(r"\+?[0-9]{1,3}([,٬'’][0-9]{3})+([.,]0{1,2})?|[0-9]+[.,]0{1,2}")
_SCIENTIFIC_NOTATION = re.compile(r"([0-9])(?:[.,]([0-9]{1,20}))?[eE]\+?([0-9]{1,2})")
_PHONE_PUNCTUATION = re.compile(r"[ ()\-\u2010-\u2015\u2212]")
# Google Contacts joins a contact's addresses or numbers with this.
_VALUE_SEPARATOR = " ::: "


def clean_cell(cell: str) -> str:
    """Return the text that the author meant, which is empty for a placeholder such as `N/A`."""
    if not cell.isascii():
        cell = unicodedata.normalize("NFC", _INVISIBLE_CHARACTERS.sub("", cell))
    text = " ".join(cell.split())
    if text.startswith("'") and (text[1:].startswith(FORMULA_PREFIXES) or text[1:2].isdigit()):
        return text[1:]
    if text.startswith('="') and text.endswith('"'):
        return text[2:-1]
    return "" if text.lower() in _PLACEHOLDERS else text


def require_intact_text(text: str) -> None:
    """Refuse text whose letters Excel replaced because the file's code page lacks them."""
    if _LOST_CHARACTERS.search(text):
        raise ValidationError(
            _("Letters were lost when the file was saved. Save it as .xlsx or “CSV UTF-8”.")
        )


def extract_email(text: str) -> str:
    address = text.partition(_VALUE_SEPARATOR)[0].removeprefix("mailto:")
    match = _NAMED_ADDRESS.fullmatch(address)
    return match[1] if match else address


def parse_phone_cell(text: str, country: str) -> str:
    """Return the cleaned cell `text` in E.164, also when it was stored as a number."""
    number = _restore_digits(convert_to_ascii_digits(text.partition(_VALUE_SEPARATOR)[0]))
    number = _PHONE_PUNCTUATION.sub("", number)
    calling_code, mobile_pattern = _get_mobile_pattern(country)
    if match := mobile_pattern.fullmatch(number):
        return f"+{calling_code}{match['national']}"
    phone = parse_phone(number, country)
    # A number cell drops the plus sign of a foreign number. Shorter ones are mistyped local ones.
    if phone is None and len(number) >= 11:
        phone = parse_phone(f"+{number}", country)
    if phone is None:
        raise ValidationError(_("This phone number isn’t valid. Add the country code if abroad."))
    return phone


def _restore_digits(text: str) -> str:
    if _FORMATTED_INTEGER.fullmatch(text):
        return re.sub(r"[.,]0{1,2}$|[,٬'’]", "", text)
    match = _SCIENTIFIC_NOTATION.fullmatch(text)
    if match is None:
        return text
    if len(match[2] or "") < int(match[3]):
        raise ValidationError(
            _("Excel shortened this number and its digits are lost. Format the column as text.")
        )
    return f"{Decimal(text.replace(',', '.')).normalize():f}"


@cache
def _get_mobile_pattern(country: str) -> tuple[int | None, re.Pattern[str]]:
    """Match the mobile numbers of `country`, about 30 times faster than `parse_phone` does."""
    metadata = PhoneMetadata.metadata_for_region(country)
    if metadata is None or metadata.mobile is None or not metadata.mobile.national_number_pattern:
        return None, re.compile("(?!)")
    prefixes = rf"\+?{metadata.country_code}|{metadata.national_prefix or ''}"
    pattern = f"(?:{prefixes})?(?P<national>{metadata.mobile.national_number_pattern})"
    return metadata.country_code, re.compile(pattern, re.ASCII)
