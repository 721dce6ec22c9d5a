"""Summarizes an import in a response whose size does not grow with the file."""

from collections import Counter
from typing import Any

from tarhab.guest_import.cells import clean_cell
from tarhab.guest_import.operations import ImportResult
from tarhab.guest_import.rows import ImportRow, RowOutcome

MAX_ROWS_PER_OUTCOME = 200

_MAX_TEXT_LENGTH = 120
_SAMPLE_COUNT = 3
_SAMPLED_ROW_COUNT = 20


def build_report(result: ImportResult) -> dict[str, Any]:
    counts: Counter[RowOutcome] = Counter()
    listed_rows = []
    for row in result.rows:
        counts[row.outcome] += 1
        if counts[row.outcome] <= MAX_ROWS_PER_OUTCOME:
            listed_rows.append(_describe_row(row))
    return {
        "rows": listed_rows,
        **{f"{outcome}_count": counts[outcome] for outcome in RowOutcome},
        "imported_count": result.imported_count,
        "email_count": sum(guest.email is not None for guest in result.accepted_guests),
        "columns": [_describe_column(result, index) for index in range(len(result.targets))],
        "ticket_type_id": result.ticket_type_id,
        "sheet": result.table.sheet_name,
        "sheets": result.table.sheet_names,
        "refusal": result.refusal,
    }


def _describe_row(row: ImportRow) -> dict[str, Any]:
    return {
        "line": row.line,
        "outcome": row.outcome,
        "name": _truncate_text(row.guest.name),
        "email": row.guest.email,
        "phone": row.guest.phone,
        "company": row.guest.company,
        "ticket_type_id": row.guest.ticket_type_id,
        "problem": row.problem,
        "column": row.column and _truncate_text(row.column),
        "value": row.value and _truncate_text(row.value),
    }


def _describe_column(result: ImportResult, index: int) -> dict[str, Any]:
    rows = result.table.rows[:_SAMPLED_ROW_COUNT]
    texts = (clean_cell(cells[index]) for _line, cells in rows if index < len(cells))
    return {
        "header": _truncate_text(clean_cell(result.table.header[index])),
        "target": result.targets[index],
        "samples": [_truncate_text(text) for text in texts if text][:_SAMPLE_COUNT],
    }


def _truncate_text(text: str) -> str:
    return text if len(text) <= _MAX_TEXT_LENGTH else f"{text[:_MAX_TEXT_LENGTH]}…"
