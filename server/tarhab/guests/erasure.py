"""Erases one guest's personal data. The row stays as a tombstone, which phones sync."""

from uuid import UUID

from tarhab.checkin.erasure import erase_guest_scans
from tarhab.core.clock import get_now
from tarhab.core.idempotency import delete_responses_containing
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, generate_token
from tarhab.guests.operations import lock_guest
from tarhab.guests.queries import list_companions
from tarhab.guests.revisions import advance_guest_revision
from tarhab.guests.seats import get_ticket_type, release_seat
from tarhab.messaging.erasure import erase_guest_messages


def erase_guest(guest_id: UUID) -> None:
    """Erase the guest and the companions whom they named, which frees their seats.

    An issued invoice stays, as tax law requires.
    """
    event, guest = lock_guest(guest_id)
    for member in [*list_companions(guest, include_cancelled=True), guest]:
        _erase_record(event, member)


def _erase_record(event: Event, guest: Guest) -> None:
    erase_guest_scans(guest)
    erase_guest_messages(guest)
    delete_responses_containing(str(guest.id))
    if guest.status == GuestStatus.REGISTERED:
        release_seat(event, get_ticket_type(event, guest.ticket_type_id))
        if guest.checked_in_at:
            event.arrived_count -= 1

    guest.name = guest.search_text = ""
    guest.email = guest.phone = guest.company = guest.contact_id = guest.language = None
    guest.checked_in_at = guest.checked_in_by = guest.checked_in_device_name = None
    guest.last_checked_in_at = guest.last_checked_in_by = None
    guest.note = guest.rsvp_status = guest.host_guest_id = None
    guest.is_vip = False
    guest.companion_allowance = 0
    guest.answers = {}
    guest.qr_token, guest.ticket_token = generate_token(), generate_token()
    guest.status = GuestStatus.CANCELLED
    guest.payment_due = False
    guest.erased_at = get_now()
    guest.revision = advance_guest_revision(event)
