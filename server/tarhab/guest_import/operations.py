"""Previews and imports a guest list: all accepted rows, or none."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from flask_babel import gettext as _

from tarhab.core.errors import ApiError, InvalidInputError, RuleError
from tarhab.core.records import Values, get_record, lock_record
from tarhab.events.models import Event
from tarhab.guest_import.columns import ColumnTarget, has_name_column, suggest_targets
from tarhab.guest_import.limits import UnreadableFileError
from tarhab.guest_import.rows import ImportRow, RowOutcome, RowReader
from tarhab.guest_import.tables import Table, read_table
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.guests.duplicates import IdentityKey, build_identity_keys, load_identity_keys
from tarhab.guests.seats import get_ticket_type, require_seats_for_all
from tarhab.guests.ticket_emails import queue_ticket_emails
from tarhab.registration.form_fields import list_form_fields
from tarhab.registration.models import FormField
from tarhab.registration.ticket_types import list_ticket_types
from tarhab.workspaces.models import get_active_workspace


@dataclass
class ImportResult:
    table: Table
    targets: list[str]
    rows: list[ImportRow]
    # For rows that name no ticket type.
    ticket_type_id: UUID
    # Why the previewed import would be refused.
    refusal: ApiError | None = None
    imported_count: int = 0

    @property
    def accepted_guests(self) -> list[NewGuest]:
        return [row.guest for row in self.rows if row.outcome == RowOutcome.ACCEPTED]


def preview_import(event_id: UUID, content: bytes, options: Values) -> ImportResult:
    event = get_record(Event, event_id)
    result = _read_file(event, content, options)
    if not has_name_column(result.targets):
        result.refusal = _build_missing_name_error()
        return result
    _mark_duplicates(event, result.rows)
    try:
        _require_seats(event, result.accepted_guests)
    except RuleError as error:
        result.refusal = error
    return result


def import_guests(event_id: UUID, content: bytes, options: Values) -> ImportResult:
    result = _read_file(get_record(Event, event_id), content, options)
    if not has_name_column(result.targets):
        raise _build_missing_name_error()

    # The lock is taken after parsing, because it holds up the event's scans and registrations.
    event = lock_record(Event, event_id)
    _mark_duplicates(event, result.rows)
    guests = result.accepted_guests
    _require_seats(event, guests)
    add_guests(event, guests)
    if options["send_tickets"]:
        queue_ticket_emails(guests)
    result.imported_count = len(guests)
    return result


def _read_file(event: Event, content: bytes, options: Values) -> ImportResult:
    country = get_active_workspace().country
    default_ticket_type = get_ticket_type(event, options.get("ticket_type_id"))
    form_fields = list_form_fields(event.id)
    table = read_table(content, country, options.get("sheet"), options["has_header"])
    if options.get("columns"):
        targets = _validate_targets(options["columns"], len(table.header), form_fields)
    else:
        targets = suggest_targets(table.header, form_fields)
        if not has_name_column(targets):
            raise _build_missing_name_error()
    if not has_name_column(targets):
        return ImportResult(table, targets, [], default_ticket_type.id)
    if not table.rows:
        raise UnreadableFileError("no_rows", _("This file has a header but no guests under it."))

    reader = RowReader(
        table, targets, country, list_ticket_types(event.id), default_ticket_type, form_fields
    )
    # Lists that were pasted together, or laid out for printing, repeat their header.
    rows = [
        reader.read_row(line, cells) for line, cells in table.rows if not table.is_header(cells)
    ]
    return ImportResult(table, targets, rows, default_ticket_type.id)


def _validate_targets(
    targets: list[str], column_count: int, form_fields: Sequence[FormField]
) -> list[str]:
    """Return one target per column; the columns past the end of `targets` are ignored."""
    used_targets = [target for target in targets if target != ColumnTarget.IGNORE]
    known_targets = {*ColumnTarget, *(str(field.id) for field in form_fields)}
    if len(targets) > column_count or not known_targets.issuperset(used_targets):
        raise InvalidInputError({"columns": _("These columns don’t match the file or the form.")})
    if len(set(used_targets)) < len(used_targets):
        raise InvalidInputError({"columns": _("Two columns can’t fill the same field.")})
    return targets + [ColumnTarget.IGNORE] * (column_count - len(targets))


def _build_missing_name_error() -> UnreadableFileError:
    message = _("No column of names was found. Choose it, or give it the header “Name”.")
    return UnreadableFileError("name_column_missing", message)


def _mark_duplicates(event: Event, rows: list[ImportRow]) -> None:
    existing_keys = load_identity_keys(event, [row.guest for row in rows])
    existing_problem = _("Already on the guest list.")
    repeated_problem = _("Same guest as row %(row)d.")
    first_lines: dict[IdentityKey, int] = {}
    for row in rows:
        if row.outcome != RowOutcome.ACCEPTED:
            continue
        keys = build_identity_keys(row.guest)
        first_line = min(first_lines.setdefault(key, row.line) for key in keys)
        if first_line < row.line:
            row.outcome, row.problem = RowOutcome.DUPLICATE, repeated_problem % {"row": first_line}
        elif not existing_keys.isdisjoint(keys):
            row.outcome, row.problem = RowOutcome.DUPLICATE, existing_problem


def _require_seats(event: Event, guests: list[NewGuest]) -> None:
    require_seats_for_all(event, Counter(guest.ticket_type_id for guest in guests))
