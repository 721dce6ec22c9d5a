"""Adds many guests with one `COPY`, which is several times faster than `INSERT`."""

import csv
import json
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from io import StringIO
from itertools import chain, islice
from typing import Any
from uuid import UUID, uuid4

from tarhab.core.clock import get_now
from tarhab.core.database import JsonObject, db
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus, generate_token
from tarhab.guests.operations import build_guest_search_text
from tarhab.guests.revisions import advance_guest_revision
from tarhab.guests.seats import get_ticket_type, reserve_seats

_ROWS_PER_CHUNK = 500


@dataclass(slots=True)
class NewGuest:
    """The validated values of one guest."""

    name: str
    ticket_type_id: UUID
    email: str | None = None
    phone: str | None = None
    company: str | None = None
    contact_id: UUID | None = None
    note: str | None = None
    is_vip: bool = False
    companion_allowance: int = 0
    # Applies only when the event is invitation-only.
    rsvp_status: RsvpStatus = RsvpStatus.PENDING
    answers: JsonObject = field(default_factory=dict)
    id: UUID = field(default_factory=uuid4)


def add_guests(event: Event, guests: Sequence[NewGuest]) -> None:
    """Register all `guests` of the locked `event`, under the same rules as `add_guest`."""
    if not guests:
        return
    ticket_columns = {}
    for ticket_type_id, count in Counter(guest.ticket_type_id for guest in guests).items():
        ticket_type = get_ticket_type(event, ticket_type_id)
        reserve_seats(event, ticket_type, count)
        ticket_columns[ticket_type_id] = {
            "ticket_type_id": str(ticket_type_id),
            "payment_due": ticket_type.price > 0,
        }
    shared_columns = {
        # `COPY` bypasses the ORM, so every column that has a default in the model is set here.
        "workspace_id": str(event.workspace_id),
        "event_id": str(event.id),
        "created_at": get_now().isoformat(),
        "status": GuestStatus.REGISTERED.value,
        "badge_printed": False,
        "is_walk_in": False,
        "is_over_capacity": False,
        "revision": advance_guest_revision(event),
    }
    db.session.flush()
    _copy_rows(
        shared_columns | ticket_columns[guest.ticket_type_id] | _build_guest_columns(event, guest)
        for guest in guests
    )


def _build_guest_columns(event: Event, guest: NewGuest) -> dict[str, Any]:
    return {
        "id": guest.id,
        "contact_id": guest.contact_id,
        "name": guest.name,
        "email": guest.email,
        "phone": guest.phone,
        "company": guest.company,
        "note": guest.note,
        "is_vip": guest.is_vip,
        "companion_allowance": guest.companion_allowance,
        "rsvp_status": guest.rsvp_status.value if event.is_invitation_only else None,
        "answers": json.dumps(guest.answers, ensure_ascii=False) if guest.answers else "{}",
        "qr_token": generate_token(),
        "ticket_token": generate_token(),
        "search_text": build_guest_search_text(guest.name, guest.email, guest.phone, guest.company),
    }


def _copy_rows(rows: Iterator[dict[str, Any]]) -> None:
    """Insert `rows`, which is not empty and whose items have the same keys in the same order."""
    first_row = next(rows)
    statement = (
        f"COPY {Guest.__tablename__} ({', '.join(first_row)}) FROM STDIN"
        # A name that consists of punctuation has an empty search text, which is not NULL.
        " WITH (FORMAT csv, FORCE_NOT_NULL (search_text))"
    )
    cursor: Any = db.session.connection().connection.cursor()
    with cursor:
        cursor.copy_expert(statement, _CsvStream(chain([first_row], rows)))


class _CsvStream:
    """A file that encodes `rows` as they are read, so PostgreSQL indexes while Python encodes."""

    def __init__(self, rows: Iterator[dict[str, Any]]) -> None:
        self._rows = rows

    def read(self, _size: int = -1) -> str:
        buffer = StringIO()
        csv.writer(buffer).writerows(row.values() for row in islice(self._rows, _ROWS_PER_CHUNK))
        return buffer.getvalue()
