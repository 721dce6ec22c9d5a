"""Reads the sheets of an .xlsx file as rows of text."""

import warnings
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, time
from io import BytesIO
from typing import Any
from zipfile import ZipFile

from flask_babel import gettext as _
from openpyxl import load_workbook

from tarhab.guest_import.limits import MAX_SHEET_COUNT, OversizedFileError, UnreadableFileError

_MEGABYTE = 1024 * 1024
_MAX_EXPANDED_BYTES = 100 * _MEGABYTE
# openpyxl streams these parts, and loads any other one, such as the styles, into memory whole.
_STREAMED_PART_PREFIXES = ("xl/worksheets/", "xl/sharedStrings", "xl/calcChain", "xl/media/")
_MAX_LOADED_PART_BYTES = 8 * _MEGABYTE
# A real sheet compresses about 10 to 1.
_MAX_COMPRESSION_RATIO = 100

warnings.filterwarnings("ignore", category=UserWarning, module="openpyxl")


def read_workbook(content: bytes) -> dict[str, Iterator[list[str]]]:
    """Map the name of each visible sheet to its rows, which are read on demand."""
    with _report_damage():
        _require_bounded_archive(ZipFile(BytesIO(content)))
        workbook = load_workbook(BytesIO(content), read_only=True, data_only=True, keep_links=False)
    sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
    if len(sheets) > MAX_SHEET_COUNT:
        raise OversizedFileError()
    return {sheet.title: _iterate_rows(sheet) for sheet in sheets}


def _require_bounded_archive(archive: ZipFile) -> None:
    """Refuse a zip bomb by its declared sizes, beyond which `zipfile` never expands a part."""
    parts = archive.infolist()
    if sum(part.file_size for part in parts) > _MAX_EXPANDED_BYTES:
        raise OversizedFileError()
    for part in parts:
        is_streamed = part.filename.startswith(_STREAMED_PART_PREFIXES)
        if not is_streamed and part.file_size > _MAX_LOADED_PART_BYTES:
            raise OversizedFileError()
        if part.file_size > max(_MEGABYTE, part.compress_size * _MAX_COMPRESSION_RATIO):
            raise OversizedFileError()


def _iterate_rows(sheet: Any) -> Iterator[list[str]]:
    # Some programs declare a range that is smaller than the data, which would hide rows.
    sheet.reset_dimensions()
    with _report_damage():
        for values in sheet.iter_rows(values_only=True):
            yield [value if isinstance(value, str) else _format_value(value) for value in values]


def _format_value(value: object) -> str:
    if value is None:
        return ""
    if isinstance(value, float) and value.is_integer():
        return str(int(value))
    if isinstance(value, datetime) and value.time() == time.min:
        return value.date().isoformat()
    return str(value)


@contextmanager
def _report_damage() -> Iterator[None]:
    try:
        yield
    except UnreadableFileError:
        raise
    # openpyxl has no error type of its own: a damaged part raises whatever its parser hits.
    except Exception as error:
        message = _(
            "This file is damaged, or isn’t an Excel workbook. Save the list as .xlsx or CSV."
        )
        raise UnreadableFileError("unsupported_file", message) from error
