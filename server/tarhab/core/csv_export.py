"""CSV files that Excel opens as text, in Arabic too."""

import csv
from collections.abc import Iterable, Iterator, Sequence
from decimal import Decimal
from enum import StrEnum
from io import StringIO

from flask import Response, stream_with_context

from tarhab.core.tenancy import activate_workspace, get_tenant

CsvCell = str | int | Decimal | None

FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r", "\n", "＝", "＋", "－", "＠")

_BYTE_ORDER_MARK = "\ufeff"
_CHUNK_CHARACTERS = 64 * 1024


class CsvSeparator(StrEnum):
    """Excel splits on the system's list separator, which some regions set to a semicolon."""

    COMMA = ","
    SEMICOLON = ";"


def encode_csv(
    rows: Iterable[Sequence[CsvCell]], separator: CsvSeparator = CsvSeparator.COMMA
) -> Iterator[bytes]:
    """Yield `rows` as UTF-8 chunks. Text never runs as a formula; numbers stay numeric."""
    buffer = StringIO()
    buffer.write(_BYTE_ORDER_MARK)
    writer = csv.writer(buffer, delimiter=separator, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow(map(_escape_formula, row))
        if buffer.tell() >= _CHUNK_CHARACTERS:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def stream_csv(
    filename: str, rows: Iterable[Sequence[CsvCell]], separator: CsvSeparator = CsvSeparator.COMMA
) -> Response:
    """`rows` may be a generator that queries the active workspace."""
    workspace = get_tenant()

    def generate_chunks() -> Iterator[bytes]:
        # The request's database session is closed before the body is sent; this is a new one.
        activate_workspace(workspace)
        yield from encode_csv(rows, separator)

    response = Response(stream_with_context(generate_chunks()), mimetype="text/csv")
    response.headers.set("Content-Disposition", "attachment", filename=filename)
    return response


def _escape_formula(cell: CsvCell) -> CsvCell:
    return f"'{cell}" if isinstance(cell, str) and cell.startswith(FORMULA_PREFIXES) else cell
