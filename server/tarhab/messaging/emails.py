from dataclasses import replace

from flask_babel import force_locale

from tarhab.adapters.smtp import Email
from tarhab.guests.models import Guest, RsvpStatus
from tarhab.mail.rendering import render_email
from tarhab.messaging.models import MessageContent
from tarhab.messaging.variables import (
    Variable,
    VariableValues,
    fill_text,
    list_placeholders,
    split_text,
)
from tarhab.tickets.ticket import QR_CONTENT_ID, render_qr_png
from tarhab.workspaces.models import get_active_workspace


def compose_email(
    content: MessageContent,
    values: VariableValues,
    to: str,
    guest: Guest,
    opt_out_url: str | None,
) -> Email:
    """An email that links to the ticket also shows its QR code, once an invitee has accepted."""
    has_ticket = guest.rsvp_status in (None, RsvpStatus.ACCEPTED)
    has_qr_code = has_ticket and Variable.QR_LINK in list_placeholders(content.body)
    with force_locale(content.language):
        email = render_email(
            "messaging/email",
            to,
            fill_text(content.subject or content.name, values),
            parts=split_text(content.body, values),
            workspace_name=get_active_workspace().name,
            qr_content_id=QR_CONTENT_ID if has_qr_code else None,
            opt_out_url=opt_out_url,
        )
    return replace(
        email,
        inline_images={QR_CONTENT_ID: render_qr_png(guest)} if has_qr_code else {},
        unsubscribe_url=opt_out_url,
    )
