"""The guest list as CSV rows, under headers that the import recognizes."""

from collections.abc import Iterator
from datetime import datetime
from typing import Any
from zoneinfo import ZoneInfo

from flask_babel import gettext as _
from sqlalchemy import select
from sqlalchemy.orm import aliased

from tarhab.core.csv_export import CsvCell
from tarhab.core.database import db
from tarhab.events.models import Event
from tarhab.guests.company import is_company_field
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.guests.queries import build_event_guest_filter
from tarhab.registration.form_fields import list_form_fields
from tarhab.registration.localized_text import get_localized_text
from tarhab.registration.ticket_types import list_ticket_types

_ROWS_PER_FETCH = 1000


def iterate_export_rows(event: Event) -> Iterator[list[CsvCell]]:
    """Yield the header and then each guest by name. Times are in the event's time zone."""
    # The company column already holds the answers to a company question.
    all_fields = list_form_fields(event.id, include_removed=True)
    form_fields = [field for field in all_fields if not is_company_field(field)]
    ticket_names = {ticket_type.id: ticket_type.name for ticket_type in list_ticket_types(event.id)}
    statuses = {GuestStatus.REGISTERED: _("Registered"), GuestStatus.CANCELLED: _("Cancelled")}
    rsvp_statuses = {
        None: None,
        RsvpStatus.PENDING: _("Pending"),
        RsvpStatus.ACCEPTED: _("Confirmed"),
        RsvpStatus.DECLINED: _("Declined"),
    }
    booleans = {True: _("Yes"), False: _("No")}
    timezone = ZoneInfo(event.timezone)

    def format_time(instant: datetime | None) -> str | None:
        return f"{instant.astimezone(timezone):%Y-%m-%d %H:%M}" if instant else None

    def format_answer(answer: Any) -> str | None:
        return booleans[answer] if isinstance(answer, bool) else answer

    yield [
        _("Name"),
        _("Email"),
        _("Phone"),
        _("Company"),
        _("Ticket type"),
        _("Status"),
        _("Registered at"),
        _("Checked in at"),
        _("Payment due"),
        _("Badge printed"),
        _("RSVP"),
        _("Companions allowed"),
        _("Companion of"),
        _("Table or note"),
        _("VIP"),
        _("Walk-in"),
        *(get_localized_text(field.label) for field in form_fields),
    ]
    field_ids = [str(field.id) for field in form_fields]
    host = aliased(Guest)
    statement = (
        select(Guest, host.name)
        .outerjoin(host, host.id == Guest.host_guest_id)
        .where(build_event_guest_filter(event.id))
        .order_by(Guest.search_text, Guest.id)
        .execution_options(yield_per=_ROWS_PER_FETCH)
    )
    for guest, host_name in db.session.execute(statement):
        yield [
            guest.name,
            guest.email,
            guest.phone,
            guest.company,
            ticket_names[guest.ticket_type_id],
            statuses[guest.status],
            format_time(guest.created_at),
            format_time(guest.checked_in_at),
            booleans[guest.payment_due],
            booleans[guest.badge_printed],
            rsvp_statuses[guest.rsvp_status],
            guest.companion_allowance,
            host_name,
            guest.note,
            booleans[guest.is_vip],
            _("Over capacity") if guest.is_over_capacity else booleans[guest.is_walk_in],
            *(format_answer(guest.answers.get(field_id)) for field_id in field_ids),
        ]
