"""Changes to one guest. They keep seats, counters, the sync revision and search text in step."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select

from tarhab.core.database import db
from tarhab.core.errors import NotFoundError, RuleError
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.core.search import build_search_text
from tarhab.events.models import Event
from tarhab.guests.company import find_company_answer
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.guests.queries import list_companions
from tarhab.guests.revisions import advance_guest_revision
from tarhab.guests.seats import (
    force_seat,
    get_ticket_type,
    release_seat,
    reserve_seats,
    transfer_seat,
)
from tarhab.invoices.models import UNPAID_STATUSES
from tarhab.tickets.payment_due import find_ticket_invoice, is_payment_due


def get_guest(guest_id: UUID) -> Guest:
    guest = get_record(Guest, guest_id)
    if guest.erased_at:
        raise NotFoundError()
    return guest


def lock_guest(guest_id: UUID) -> tuple[Event, Guest]:
    """Lock the guest's event, which guards all of its guests, and load both afresh."""
    event_id = db.session.scalar(select(Guest.event_id).where(Guest.id == guest_id))
    if event_id is None:
        raise NotFoundError()
    event = lock_record(Event, event_id)
    guest = lock_record(Guest, guest_id)
    if guest.erased_at:
        raise NotFoundError()
    return event, guest


def add_guest(event: Event, values: Values, *, allow_over_capacity: bool = False) -> Guest:
    """Register a guest of the locked `event` from validated `values`; only `name` is required.

    Raises `RuleError` with the code `sold_out`, `event_full` or `event_cancelled`. With
    `allow_over_capacity` it raises none of them, and sets `is_over_capacity` if no seat is free.
    """
    ticket_type = get_ticket_type(event, values.get("ticket_type_id"))
    guest = Guest(event_id=event.id, payment_due=ticket_type.price > 0)
    if event.is_invitation_only:
        guest.rsvp_status = RsvpStatus.ACCEPTED if values.get("is_walk_in") else RsvpStatus.PENDING
    if allow_over_capacity:
        guest.is_over_capacity = force_seat(event, ticket_type)
    else:
        reserve_seats(event, ticket_type)
    _apply_values(event, guest, {**values, "ticket_type_id": ticket_type.id})
    return insert_record(guest)


def update_guest(event: Event, guest: Guest, values: Values) -> None:
    """Apply validated `values` to `guest`. `event` and `guest` come from `lock_guest`."""
    if values.get("ticket_type_id", guest.ticket_type_id) != guest.ticket_type_id:
        _change_ticket_type(event, guest, values["ticket_type_id"])
    if "companion_allowance" in values:
        _require_valid_allowance(guest, values["companion_allowance"])
    if values.get("note", guest.note) != guest.note:
        # A party sits together, unless the team gave a companion a note of their own.
        for companion in list_companions(guest, include_cancelled=True):
            if companion.note == guest.note:
                _apply_values(event, companion, {"note": values["note"]})
    _apply_values(event, guest, values)


def cancel_guest(guest_id: UUID) -> Guest:
    """Free the seats of the guest and their companions. Cancelling again changes nothing."""
    event, guest = lock_guest(guest_id)
    cancel_party(event, guest)
    return guest


def cancel_party(event: Event, guest: Guest) -> None:
    """Like `cancel_guest`, for a `guest` of the locked `event`."""
    if guest.status == GuestStatus.CANCELLED:
        return
    party = [guest, *list_companions(guest)]
    if arrived_guest := next((member for member in party if member.checked_in_at), None):
        message = _(
            "%(name)s has checked in, so the ticket can’t be cancelled.", name=arrived_guest.name
        )
        raise RuleError("guest_checked_in", message)
    for member in party:
        release_seat(event, get_ticket_type(event, member.ticket_type_id))
        member.status = GuestStatus.CANCELLED
        member.revision = advance_guest_revision(event)


def restore_guest(guest_id: UUID) -> Guest:
    """Give a cancelled guest a seat again, if one is free. The same QR code works again."""
    event, guest = lock_guest(guest_id)
    if guest.host_guest_id and guest.status == GuestStatus.CANCELLED:
        _require_unused_allowance(lock_record(Guest, guest.host_guest_id))
    reinstate_guest(event, guest)
    return guest


def reinstate_guest(event: Event, guest: Guest) -> None:
    """Seat `guest` of the locked `event` again. One who had declined has now accepted."""
    if guest.status == GuestStatus.REGISTERED:
        return
    ticket_type = get_ticket_type(event, guest.ticket_type_id)
    reserve_seats(event, ticket_type)
    guest.status = GuestStatus.REGISTERED
    # A price can change while no registered guest holds the ticket type.
    guest.payment_due = is_payment_due(ticket_type, find_ticket_invoice(guest))
    if guest.rsvp_status == RsvpStatus.DECLINED:
        guest.rsvp_status = RsvpStatus.ACCEPTED
    guest.revision = advance_guest_revision(event)


def build_guest_search_text(
    name: str, email: str | None, phone: str | None, company: str | None
) -> str:
    return build_search_text(name, company, email, phone=phone)


def _require_valid_allowance(guest: Guest, allowance: int) -> None:
    if guest.host_guest_id and allowance:
        message = _("A companion can’t bring companions.")
        raise RuleError("not_invitee", message, field="companionAllowance")
    if allowance < len(list_companions(guest)):
        message = _("This guest has named more companions than that. Remove some first.")
        raise RuleError("allowance_in_use", message, field="companionAllowance")


def _require_unused_allowance(host: Guest) -> None:
    is_attending = host.status == GuestStatus.REGISTERED and host.rsvp_status == RsvpStatus.ACCEPTED
    if not is_attending or len(list_companions(host)) >= host.companion_allowance:
        message = _("The invitation of %(name)s has no place for this companion.", name=host.name)
        raise RuleError("no_allowance", message)


def _change_ticket_type(event: Event, guest: Guest, ticket_type_id: UUID) -> None:
    source = get_ticket_type(event, guest.ticket_type_id)
    target = get_ticket_type(event, ticket_type_id)
    if target.price != source.price:
        if source.price > 0 and not guest.payment_due:
            message = _("This ticket is paid, so it can only change to one of the same price.")
            raise RuleError("ticket_paid", message, field="ticketTypeId")
        invoice = find_ticket_invoice(guest)
        if invoice and invoice.status in UNPAID_STATUSES:
            message = _("This ticket has an unpaid invoice. Credit it before changing the price.")
            raise RuleError("ticket_invoiced", message, field="ticketTypeId")
        guest.payment_due = target.price > 0
    if guest.status == GuestStatus.REGISTERED:
        transfer_seat(source, target)


def _apply_values(event: Event, guest: Guest, values: Values) -> None:
    if "company" not in values and (company := find_company_answer(values.get("answers", {}))):
        values = {**values, "company": company}
    assign_values(guest, values)
    guest.search_text = build_guest_search_text(guest.name, guest.email, guest.phone, guest.company)
    guest.revision = advance_guest_revision(event)
