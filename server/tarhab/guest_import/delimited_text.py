"""Reads CSV and tab-separated text as rows."""

import csv
from collections.abc import Iterator
from contextlib import suppress
from io import StringIO
from itertools import islice

from babel.languages import get_official_languages
from charset_normalizer import from_bytes
from flask_babel import gettext as _

from tarhab.guest_import.columns import count_known_headers
from tarhab.guest_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_COLUMN_COUNT,
    UnreadableFileError,
)

_DELIMITERS = ",;\t|"
_SAMPLE_CHARACTERS = 64 * 1024

# Excel saves "CSV" in the code page of Windows' language; other languages use 1252.
_CODE_PAGES = {
    "ar": "cp1256", "fa": "cp1256", "ur": "cp1256", "tr": "cp1254", "el": "cp1253",
    "he": "cp1255", "ru": "cp1251", "uk": "cp1251", "bg": "cp1251", "pl": "cp1250",
    "cs": "cp1250", "hu": "cp1250", "ro": "cp1250",
}  # fmt: skip


def read_delimited_text(content: bytes, country: str) -> Iterator[list[str]]:
    """`country` selects the Windows code page to expect when `content` is not Unicode."""
    decoded = from_bytes(content, cp_isolation=["utf_8", "utf_16", _get_code_page(country)]).best()
    if decoded is None:
        message = _("This file isn’t a spreadsheet. Choose an .xlsx or CSV file.")
        raise UnreadableFileError("unsupported_file", message)
    text = str(decoded)
    sample = text[:_SAMPLE_CHARACTERS]
    return _iterate_rows(text, max(_DELIMITERS, key=lambda symbol: _rate_delimiter(sample, symbol)))


def _get_code_page(country: str) -> str:
    languages = get_official_languages(country, de_facto=True)
    return next((_CODE_PAGES[code] for code in languages if code in _CODE_PAGES), "cp1252")


def _rate_delimiter(sample: str, delimiter: str) -> tuple[int, int]:
    """Prefer the delimiter that reveals a header, then the one that splits the most rows.

    `csv.Sniffer` needs a uniform table, which a title or a note above the header breaks.
    """
    rows: list[list[str]] = []
    with suppress(csv.Error):
        reader = csv.reader(StringIO(sample, newline=""), delimiter=delimiter)
        rows.extend(row[:MAX_COLUMN_COUNT] for row in islice(reader, HEADER_SEARCH_ROW_COUNT))
    header_count, header = max(((count_known_headers(row), row) for row in rows), default=(0, []))
    if len(header) == 1:
        # A list of names alone is not split, so "Marin, Renée" stays one name.
        return header_count, -sum(len(row) > 1 for row in rows)
    return header_count, sum(len(row) > 1 for row in rows)


def _iterate_rows(text: str, delimiter: str) -> Iterator[list[str]]:
    # Without `strict`, one unclosed quote would swallow every later row.
    reader = csv.reader(
        StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_count = 0
    try:
        for row in reader:
            row_count += 1
            yield row
    except csv.Error as error:
        message = _(
            "Row %(row)d can’t be read. Check that its quotation marks come in pairs around"
            " whole cells, and that no cell is extremely long.",
            row=row_count + 1,
        )
        raise UnreadableFileError("malformed_file", message) from error
