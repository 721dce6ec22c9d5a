"""Turns an uploaded file into a header and numbered rows."""

from collections.abc import Iterator
from dataclasses import dataclass
from itertools import chain, islice

from flask_babel import gettext as _

from tarhab.guest_import.columns import count_known_headers, has_name_column, suggest_targets
from tarhab.guest_import.delimited_text import read_delimited_text
from tarhab.guest_import.limits import (
    HEADER_SEARCH_ROW_COUNT,
    MAX_CELL_COUNT,
    MAX_COLUMN_COUNT,
    MAX_ROW_COUNT,
    OversizedFileError,
    UnreadableFileError,
)
from tarhab.guest_import.workbooks import read_workbook

# The row's number as a spreadsheet shows it, and its cells.
NumberedRow = tuple[int, list[str]]

_ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks and password-protected ones share this container.
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
_DOCUMENT_SIGNATURES = (b"%PDF", b"\x89PNG", b"\xff\xd8\xff", b"GIF8", b"{\\rtf", b"\x1f\x8b")


@dataclass(frozen=True)
class Table:
    header: list[str]
    rows: list[NumberedRow]
    # Only delimited text can have rows whose cells shifted because of an unquoted delimiter.
    is_delimited: bool
    # The sheet that was read, among all sheets with content. Text has no sheets.
    sheet_name: str | None
    sheet_names: list[str]

    def is_header(self, cells: list[str]) -> bool:
        return cells[:1] == self.header[:1] and "".join(cells) == "".join(self.header)


def read_table(content: bytes, country: str, sheet_name: str | None, has_header: bool) -> Table:
    """Read `sheet_name`, or else the first sheet that has a name column."""
    _require_spreadsheet(content)
    is_delimited = not content.startswith(_ZIP_SIGNATURE)
    sheets = {"": read_delimited_text(content, country)} if is_delimited else read_workbook(content)
    budget = _CellBudget()
    remaining_rows = {name: _number_rows(rows, budget) for name, rows in sheets.items()}
    leading_rows = {
        name: rows
        for name, iterator in remaining_rows.items()
        if (rows := list(islice(iterator, HEADER_SEARCH_ROW_COUNT)))
    }
    if not leading_rows:
        raise UnreadableFileError("empty_file", _("This file is empty."))
    if sheet_name is None:
        sheet_name = max(leading_rows, key=lambda name: _holds_guest_list(leading_rows[name]))
    elif sheet_name not in leading_rows:
        raise UnreadableFileError("unknown_sheet", _("This file has no sheet with that name."))

    first_rows = leading_rows[sheet_name]
    header_index = _find_header_index(first_rows) if has_header else -1
    data_rows = chain(first_rows[header_index + 1 :], remaining_rows[sheet_name])
    table_rows = list(islice(data_rows, MAX_ROW_COUNT + 1))
    if len(table_rows) > MAX_ROW_COUNT:
        message = _("The limit is 100,000 rows for one import. Split the list into smaller files.")
        raise UnreadableFileError("too_many_rows", message)
    header = first_rows[header_index][1] if has_header else []
    if not has_header or not is_delimited:
        column_count = max((len(cells) for _number, cells in table_rows), default=0)
        header = header + [""] * (column_count - len(header))
    sheet_names = [] if is_delimited else list(leading_rows)
    return Table(header, table_rows, is_delimited, sheet_name or None, sheet_names)


def _require_spreadsheet(content: bytes) -> None:
    if content.startswith(_COMPOUND_FILE_SIGNATURE):
        message = _(
            "This is an old Excel file (.xls) or has a password. Save it as .xlsx or CSV, without"
            " a password."
        )
        raise UnreadableFileError("unsupported_file", message)
    if content.startswith(_DOCUMENT_SIGNATURES):
        message = _("This file isn’t a spreadsheet. Choose an .xlsx or CSV file.")
        raise UnreadableFileError("unsupported_file", message)


class _CellBudget:
    """Bounds the cells that are read from all sheets of one file."""

    def __init__(self) -> None:
        self._remaining = MAX_CELL_COUNT

    def consume(self, cell_count: int) -> None:
        self._remaining -= cell_count
        if self._remaining < 0:
            raise OversizedFileError()


def _number_rows(rows: Iterator[list[str]], budget: _CellBudget) -> Iterator[NumberedRow]:
    """Yield the rows that are not blank."""
    for number, cells in enumerate(rows, start=1):
        budget.consume(len(cells) or 1)
        if "".join(cells[MAX_COLUMN_COUNT:]).strip():
            raise OversizedFileError()
        if "".join(cells).strip():
            yield number, cells[:MAX_COLUMN_COUNT]


def _holds_guest_list(rows: list[NumberedRow]) -> bool:
    header_index = _find_header_index(rows)
    has_data = header_index + 1 < len(rows)
    return has_data and has_name_column(suggest_targets(rows[header_index][1], []))


def _find_header_index(rows: list[NumberedRow]) -> int:
    scores = [_rate_header(cells) for _number, cells in rows]
    return scores.index(max(scores))


def _rate_header(cells: list[str]) -> tuple[int, int]:
    """Rank by known headers, then above a one-cell title such as "Guests".

    Without any known header, the fullest row ranks first.
    """
    known_count = count_known_headers(cells)
    filled_count = sum(bool(cell.strip()) for cell in cells)
    return known_count, min(filled_count, 2) if known_count else filled_count
