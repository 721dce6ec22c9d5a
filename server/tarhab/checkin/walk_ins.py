"""Guests whom a phone registered at the door. They arrive inside their scans.

The guest is already in the venue, so neither a full event nor a mistyped detail refuses one.
"""

from collections.abc import Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from marshmallow import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from tarhab.core.database import db
from tarhab.core.errors import RuleError
from tarhab.core.fields import Email, Phone
from tarhab.core.records import Values
from tarhab.events.models import Event
from tarhab.guests.models import MAX_NOTE_LENGTH, Guest, GuestStatus
from tarhab.guests.operations import add_guest
from tarhab.registration.ticket_types import list_ticket_types

_MAX_LISTED_WALK_INS = 50
_CONTACT_FIELDS = {"phone": Phone(allow_none=True), "email": Email(allow_none=True)}


def register_walk_ins(event: Event, scans: list[Values]) -> None:
    """Add each walk-in of `scans` to the locked `event`, unless a guest has or had that id."""
    new_scans = {scan["walk_in"]["id"]: scan for scan in scans if scan.get("walk_in")}
    if not new_scans:
        return
    existing_ids = set(db.session.scalars(select(Guest.id).where(Guest.id.in_(new_scans))))
    ticket_type_ids = {ticket_type.id for ticket_type in list_ticket_types(event.id)}
    for guest_id, scan in new_scans.items():
        if guest_id in existing_ids:
            continue
        values = _build_guest_values(scan, ticket_type_ids)
        # An id or a token that another guest holds must not fail the rest of the upload.
        with suppress(IntegrityError, RuleError), db.session.begin_nested():
            add_guest(event, values, allow_over_capacity=True)


def list_over_capacity_walk_ins(event_id: UUID) -> Sequence[Any]:
    statement = (
        select(Guest.id, Guest.name, Guest.company, Guest.checked_in_at)
        .where(
            Guest.event_id == event_id,
            Guest.is_over_capacity,
            Guest.status == GuestStatus.REGISTERED,
        )
        .order_by(Guest.created_at.desc())
        .limit(_MAX_LISTED_WALK_INS)
    )
    return db.session.execute(statement).all()


def _build_guest_values(scan: Values, ticket_type_ids: set[UUID]) -> Values:
    """A deleted ticket type becomes the default one. An invalid phone or email goes in `note`."""
    values = {**scan["walk_in"], "qr_token": scan["qr_token"], "is_walk_in": True}
    if values.get("ticket_type_id") not in ticket_type_ids:
        values["ticket_type_id"] = None
    invalid_texts = []
    for name, field in _CONTACT_FIELDS.items():
        try:
            values[name] = field.deserialize(values.get(name))
        except ValidationError:
            invalid_texts.append(values.pop(name))
    return {**values, "note": " ".join(invalid_texts)[:MAX_NOTE_LENGTH] or None}
