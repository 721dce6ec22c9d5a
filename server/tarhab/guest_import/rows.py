"""Reads one row of a guest list under the same rules as a guest who is added by hand."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from functools import lru_cache
from typing import Any

from flask_babel import gettext as _
from marshmallow import ValidationError

from tarhab.core.digits import convert_to_ascii_digits
from tarhab.core.fields import Count, Email, Text
from tarhab.guest_import.cells import (
    clean_cell,
    extract_email,
    parse_phone_cell,
    require_intact_text,
)
from tarhab.guest_import.columns import ColumnTarget, build_label_key
from tarhab.guest_import.tables import Table
from tarhab.guests.bulk import NewGuest
from tarhab.guests.company import is_company_field
from tarhab.guests.models import (
    MAX_COMPANION_ALLOWANCE,
    MAX_NAME_LENGTH,
    MAX_NOTE_LENGTH,
    RsvpStatus,
)
from tarhab.registration.answers import parse_answer
from tarhab.registration.models import FormField, FormFieldKind, TicketType


class RowOutcome(StrEnum):
    ACCEPTED = "accepted"
    DUPLICATE = "duplicate"
    INVALID = "invalid"
    # The file itself says that this person is not coming, or the row is a total.
    EXCLUDED = "excluded"


@dataclass(slots=True)
class ImportRow:
    line: int
    guest: NewGuest
    outcome: RowOutcome = RowOutcome.ACCEPTED
    problem: str | None = None
    # The header and the text of the cell that has the problem.
    column: str | None = None
    value: str | None = None


def _build_keys(labels: str) -> set[str]:
    return {build_label_key(label) for label in labels.split(",")}


_ABSENT_STATUSES = _build_keys(
    "cancelled, canceled, declined, not attending, not going, no, refunded, expired, deleted,"
    " rejected, ملغى, ملغاة, ملغي, ألغيت, اعتذر, اعتذرت, معتذر, معتذرة, لن يحضر, لا, مرفوض"
)
_ACCEPTED_STATUSES = _build_keys(
    "accepted, confirmed, attending, going, yes, مؤكد, مؤكدة, أكد, أكدت, سيحضر, ستحضر, نعم"
)
# Under "Status", a wedding list's "Invited" is a guest. Under "Approval status" it is not yet one.
_APPROVAL_HEADER = build_label_key("approval status")
_UNAPPROVED_STATUSES = _build_keys("invited, pending approval, waitlist")
_TOTAL_LABELS = {
    "total",
    "totals",
    "grand total",
    "total guests",
    "المجموع",
    "الإجمالي",
    "الاجمالي",
}
_CHECKBOX_VALUES = {
    **dict.fromkeys(("yes", "y", "true", "1", "x", "✓", "✔", "checked", "نعم"), True),
    **dict.fromkeys(("no", "n", "false", "0", "unchecked", "لا"), False),
}
_NAME_TARGETS = (
    ColumnTarget.NAME,
    ColumnTarget.FIRST_NAME,
    ColumnTarget.MIDDLE_NAME,
    ColumnTarget.LAST_NAME,
)
_SHORT_TEXT = Text(MAX_NAME_LENGTH)
_NOTE = Text(MAX_NOTE_LENGTH)
_ALLOWANCE = Count(0, MAX_COMPANION_ALLOWANCE, strict=False)
_EMAIL = Email()

# Ticket types, statuses and options repeat in nearly every row.
_get_label_key = lru_cache(maxsize=256)(build_label_key)


class RowReader:
    def __init__(
        self,
        table: Table,
        targets: Sequence[str],
        country: str,
        ticket_types: Sequence[TicketType],
        default_ticket_type: TicketType,
        form_fields: Sequence[FormField],
    ) -> None:
        self._table = table
        self._country = country
        self._default_ticket_type_id = default_ticket_type.id
        self._ticket_type_ids = {
            build_label_key(ticket_type.name): ticket_type.id
            for ticket_type in reversed(ticket_types)
        }
        self._form_fields = {str(field.id): field for field in form_fields}
        self._company_field_ids = {
            str(field.id) for field in form_fields if is_company_field(field)
        }
        self._name_indexes = [targets.index(part) for part in _NAME_TARGETS if part in targets]
        self._status_index = (
            targets.index(ColumnTarget.STATUS) if ColumnTarget.STATUS in targets else None
        )
        self._value_columns = [
            (index, target)
            for index, target in enumerate(targets)
            if target not in (*_NAME_TARGETS, ColumnTarget.IGNORE)
        ]

    def read_row(self, line: int, cells: list[str]) -> ImportRow:
        column_count = len(self._table.header)
        has_extra_cells = bool("".join(cells[column_count:]).strip())
        cells = cells + [""] * (column_count - len(cells))
        name = " ".join(filter(None, (clean_cell(cells[index]) for index in self._name_indexes)))
        row = ImportRow(line, NewGuest(name, self._default_ticket_type_id))
        if exclusion := self._find_exclusion(name, cells):
            row.outcome, row.problem = RowOutcome.EXCLUDED, exclusion
            return row

        index, text = None, None
        try:
            if has_extra_cells and self._table.is_delimited:
                raise ValidationError(
                    _("This row has more cells than the header. Put text with commas in quotes.")
                )
            _require_valid_name(name)
            for index, target in self._value_columns:
                if text := clean_cell(cells[index]):
                    self._assign_cell(row.guest, target, text)
        except ValidationError as error:
            row.outcome, row.problem = RowOutcome.INVALID, str(error.messages[0])
            if index is not None:
                row.column, row.value = clean_cell(self._table.header[index]) or None, text
        return row

    def _find_exclusion(self, name: str, cells: list[str]) -> str | None:
        if name.lower().rstrip(": 0123456789") in _TOTAL_LABELS:
            return _("This row is a total, not a guest.")
        if self._status_index is None:
            return None
        status = clean_cell(cells[self._status_index])
        status_key = _get_label_key(status)
        is_approval = _get_label_key(self._table.header[self._status_index]) == _APPROVAL_HEADER
        if status_key in _ABSENT_STATUSES or (is_approval and status_key in _UNAPPROVED_STATUSES):
            return _("The file marks this guest as “%(status)s”.", status=status[:MAX_NAME_LENGTH])
        return None

    def _assign_cell(self, guest: NewGuest, target: str, text: str) -> None:
        match target:
            case ColumnTarget.EMAIL:
                guest.email = _EMAIL.deserialize(extract_email(text))
            case ColumnTarget.PHONE:
                guest.phone = parse_phone_cell(text, self._country)
            case ColumnTarget.COMPANY:
                guest.company = _SHORT_TEXT.deserialize(text)
            case ColumnTarget.NOTE:
                guest.note = _NOTE.deserialize(_label_table_number(text))
            case ColumnTarget.VIP:
                guest.is_vip = text.lower() == "vip" or _parse_boolean(text)
            case ColumnTarget.COMPANION_ALLOWANCE:
                guest.companion_allowance = _parse_allowance(text)
            case ColumnTarget.STATUS:
                if _get_label_key(text) in _ACCEPTED_STATUSES:
                    guest.rsvp_status = RsvpStatus.ACCEPTED
            case ColumnTarget.TICKET_TYPE:
                if _get_label_key(text) not in self._ticket_type_ids:
                    raise ValidationError(
                        _("No ticket type has this name. Add it, or skip the column.")
                    )
                guest.ticket_type_id = self._ticket_type_ids[_get_label_key(text)]
            case field_id:
                field = self._form_fields[field_id]
                guest.answers[field_id] = parse_answer(field, self._convert_answer(field, text))
                if field_id in self._company_field_ids:
                    guest.company = text

    def _convert_answer(self, field: FormField, text: str) -> Any:
        """Turn the ways that a spreadsheet spells an answer into what the form would submit."""
        match field.kind:
            case FormFieldKind.EMAIL:
                return extract_email(text)
            case FormFieldKind.PHONE:
                return parse_phone_cell(text, self._country)
            case FormFieldKind.SELECT if text not in field.options:
                key = _get_label_key(text)
                options = (option for option in field.options if _get_label_key(option) == key)
                return next(options, text) if key else text
            case FormFieldKind.CHECKBOX:
                return _parse_boolean(text)
            case _:
                return text


def _parse_boolean(text: str) -> bool:
    is_checked = _CHECKBOX_VALUES.get(convert_to_ascii_digits(text.lower()))
    if is_checked is None:
        raise ValidationError(_("Write yes or no."))
    return is_checked


def _parse_allowance(text: str) -> int:
    """Read `2` and `+2`, and the yes or no of a "Plus one" column."""
    if text.lower() in _CHECKBOX_VALUES:
        return int(_parse_boolean(text))
    return _ALLOWANCE.deserialize(convert_to_ascii_digits(text))


def _label_table_number(text: str) -> str:
    """A bare number would mean nothing on the scan result."""
    if not text.isdecimal():
        return text
    return str(_("Table %(number)s", number=convert_to_ascii_digits(text)))


def _require_valid_name(name: str) -> None:
    if not name:
        raise ValidationError(_("The name is missing."))
    require_intact_text(name)
    if not any(map(str.isalpha, name)):
        raise ValidationError(_("This isn’t a name: it has no letters."))
    _SHORT_TEXT.deserialize(name)
