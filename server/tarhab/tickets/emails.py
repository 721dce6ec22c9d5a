"""The ticket email, which the worker composes and sends from the outbox."""

from dataclasses import replace
from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import select

from tarhab.adapters.smtp import Attachment, Email
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import RateLimitError, RuleError
from tarhab.core.records import lock_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.mail.jobs import queue_email, register_composer
from tarhab.mail.models import DeliveryStatus, OutgoingEmail
from tarhab.mail.rendering import render_email
from tarhab.tickets.calendar_file import CALENDAR_FILENAME, CALENDAR_METHOD, build_calendar_file
from tarhab.tickets.ticket import QR_CONTENT_ID, load_ticket, render_qr_png

TICKET_EMAIL_KIND = "ticket"
_RESEND_KIND = "ticket_resend"
_MAX_RESENDS_PER_HOUR = 3


def queue_ticket_email(guest: Guest) -> None:
    """Does nothing for a guest without an email address."""
    if guest.email:
        queue_email(TICKET_EMAIL_KIND, guest.id)


def resend_ticket(guest: Guest) -> None:
    """Email the ticket again, unless an earlier copy is still waiting to be sent."""
    lock_record(Event, guest.event_id)
    if not guest.email:
        raise RuleError("no_email", _("This guest has no email address."))
    if guest.status == GuestStatus.CANCELLED:
        raise RuleError("guest_cancelled", _("This ticket was cancelled."))
    recent_emails = db.session.scalars(
        select(OutgoingEmail).where(
            OutgoingEmail.record_id == guest.id,
            OutgoingEmail.kind.in_([TICKET_EMAIL_KIND, _RESEND_KIND]),
            OutgoingEmail.created_at > get_now() - timedelta(hours=1),
        )
    ).all()
    if sum(email.kind == _RESEND_KIND for email in recent_emails) >= _MAX_RESENDS_PER_HOUR:
        raise RateLimitError(
            _("A ticket can be resent %(limit)d times an hour.", limit=_MAX_RESENDS_PER_HOUR)
        )
    if not any(email.status == DeliveryStatus.QUEUED for email in recent_emails):
        queue_email(_RESEND_KIND, guest.id)


@register_composer(TICKET_EMAIL_KIND)
@register_composer(_RESEND_KIND)
def compose_ticket_email(guest_id: UUID) -> Email | None:
    """An invitee who has yet to answer gets the invitation instead."""
    guest = db.session.get(Guest, guest_id)
    if guest is None or guest.email is None:
        return None
    ticket = load_ticket(guest)
    if not ticket.is_valid or ticket.workspace.deleted_at:
        return None
    with force_locale(ticket.language):
        if guest.rsvp_status == RsvpStatus.PENDING and ticket.is_answerable:
            subject = _("Your invitation to %(event)s", event=ticket.event.name)
            return render_email("tickets/invitation_email", guest.email, subject, ticket=ticket)
        subject = _("Your ticket for %(event)s", event=ticket.event.name)
        email = render_email(
            "tickets/email", guest.email, subject, ticket=ticket, qr_content_id=QR_CONTENT_ID
        )
        calendar_file = Attachment(
            CALENDAR_FILENAME,
            "text/calendar",
            build_calendar_file(ticket),
            {"charset": "utf-8", "method": CALENDAR_METHOD},
        )
    return replace(
        email, inline_images={QR_CONTENT_ID: render_qr_png(guest)}, attachments=[calendar_file]
    )
