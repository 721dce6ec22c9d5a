"""A guest's ticket, as the ticket page, the email and the calendar file show it."""

from dataclasses import dataclass
from io import BytesIO

import segno
from sqlalchemy import select

from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.i18n import Language
from tarhab.events.models import Event, EventStatus
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.guests.queries import list_companions
from tarhab.microsites.models import Microsite
from tarhab.pages.formatting import Schedule, format_price, format_schedule
from tarhab.registration.localized_text import get_localized_text
from tarhab.registration.models import TicketType
from tarhab.registration.ticket_types import calculate_ticket_price
from tarhab.tickets.links import build_ticket_url
from tarhab.workspaces.models import Workspace, get_active_workspace

# Names the inline QR image of an email.
QR_CONTENT_ID = "ticket-qr@tarhab"
_QR_MODULE_PIXELS = 16
_FINAL_EVENT_STATUSES = (EventStatus.CLOSED, EventStatus.CANCELLED)


@dataclass(frozen=True)
class Ticket:
    guest: Guest
    event: Event
    ticket_type: TicketType
    microsite: Microsite | None
    workspace: Workspace

    @property
    def language(self) -> Language:
        default = self.microsite.language if self.microsite else self.workspace.locale
        return self.guest.language or default

    @property
    def url(self) -> str:
        return build_ticket_url(self.guest)

    @property
    def schedule(self) -> Schedule:
        return format_schedule(self.event)

    @property
    def description(self) -> str | None:
        return get_localized_text(self.microsite.description) if self.microsite else None

    @property
    def companions(self) -> list[Guest]:
        return list_companions(self.guest)

    @property
    def price_label(self) -> str:
        return format_price(calculate_ticket_price(self.ticket_type).total)

    @property
    def is_valid(self) -> bool:
        is_registered = self.guest.status == GuestStatus.REGISTERED
        return is_registered and self.event.status != EventStatus.CANCELLED

    @property
    def has_event_ended(self) -> bool:
        return get_now() >= self.event.end_at

    @property
    def is_cancellable(self) -> bool:
        """An invitee declines instead."""
        is_unused = self.is_valid and not self.guest.checked_in_at and not self.has_event_ended
        return is_unused and not self.guest.is_invitee

    @property
    def is_answerable(self) -> bool:
        """Whether the guest can answer an invitation, or change their answer."""
        guest = self.guest
        is_invited = guest.is_invitee and (
            guest.status == GuestStatus.REGISTERED or guest.rsvp_status == RsvpStatus.DECLINED
        )
        is_event_over = self.has_event_ended or self.event.status in _FINAL_EVENT_STATUSES
        if not is_invited or is_event_over:
            return False
        return not any(member.checked_in_at for member in [guest, *self.companions])


def load_ticket(guest: Guest) -> Ticket:
    event, ticket_type, microsite = db.session.execute(
        select(Event, TicketType, Microsite)
        .select_from(TicketType)
        .join(Event, Event.id == TicketType.event_id)
        .outerjoin(Microsite, Microsite.event_id == Event.id)
        .where(TicketType.id == guest.ticket_type_id)
    ).one()
    return Ticket(guest, event, ticket_type, microsite, get_active_workspace())


def render_qr_png(guest: Guest) -> bytes:
    buffer = BytesIO()
    segno.make_qr(guest.qr_token, error="m").save(buffer, kind="png", scale=_QR_MODULE_PIXELS)
    return buffer.getvalue()
