"""Hands one message to its provider."""

from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import select, update

from tarhab.adapters.errors import DeliveryError
from tarhab.adapters.smtp import send_email
from tarhab.adapters.whatsapp_errors import SenderRefusedError, TemplateRefusedError, ThrottledError
from tarhab.config import get_settings
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.mail.delivery import (
    DeliverySkippedError,
    finish_queued_deliveries,
    postpone_queued_deliveries,
)
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.emails import compose_email
from tarhab.messaging.models import Audience, Channel, Message, MessageSend, WhatsAppAccount
from tarhab.messaging.reasons import describe_reason
from tarhab.messaging.templates import get_sendable_template
from tarhab.messaging.variables import (
    SAMPLE_TOKEN,
    VariableValues,
    build_guest_values,
    build_sample_guest,
)
from tarhab.messaging.whatsapp_account import create_client, find_account, get_account
from tarhab.messaging.whatsapp_content import build_template_payload
from tarhab.tickets.links import build_opt_out_url
from tarhab.workspaces.models import Member, get_active_workspace

THROTTLE_PAUSE = timedelta(seconds=30)


def send_to_guest(send: MessageSend) -> None:
    """Check the guest again, because a large message takes a while to reach them."""
    row = db.session.execute(
        select(Message, Guest, Event)
        .select_from(Message)
        .join(Event, Event.id == Message.event_id)
        .join(Guest, Guest.event_id == Event.id)
        .where(Message.id == send.message_id, Guest.id == send.guest_id)
    ).one_or_none()
    if row is None:
        raise DeliverySkippedError("stopped")
    message, guest, event = row
    if message.stopped_at or get_active_workspace().deleted_at:
        finish_queued_deliveries(
            MessageSend, MessageSend.message_id == message.id, DeliveryStatus.SKIPPED, "stopped"
        )
        raise DeliverySkippedError("stopped")
    if guest.opted_out_at:
        raise DeliverySkippedError("opted_out")
    is_declined_recipient = (
        message.audience == Audience.RSVP_DECLINED and guest.rsvp_status == RsvpStatus.DECLINED
    )
    if (guest.status == GuestStatus.CANCELLED and not is_declined_recipient) or guest.erased_at:
        raise DeliverySkippedError("guest_cancelled")

    send_by_channel = _send_email if message.channel == Channel.EMAIL else _send_whatsapp
    try:
        send_by_channel(send, message, guest, build_guest_values(guest, event))
    except DeliveryError as error:
        apply_error_to_batch(message.id, error)
        # Releases the other rows before the worker locks this one.
        db.session.commit()
        raise convert_opt_out(error) from None


def convert_opt_out(error: DeliveryError) -> DeliveryError:
    """Log a guest who stopped marketing as skipped, so that no retry reaches them."""
    return DeliverySkippedError(error.reason) if error.reason == "marketing_stopped" else error


def apply_error_to_batch(message_id: UUID, error: DeliveryError) -> None:
    """Stop or pause the rest of the message when `error` is not about one recipient."""
    if isinstance(error, ThrottledError):
        whatsapp_message_ids = select(Message.id).where(Message.channel == Channel.WHATSAPP)
        postpone_queued_deliveries(
            MessageSend,
            MessageSend.message_id.in_(whatsapp_message_ids),
            get_now() + THROTTLE_PAUSE,
        )
    if isinstance(error, SenderRefusedError):
        finish_queued_deliveries(
            MessageSend, MessageSend.message_id == message_id, DeliveryStatus.FAILED, error.reason
        )
    if isinstance(error, TemplateRefusedError):
        db.session.execute(update(WhatsAppAccount).values(refresh_due_at=get_now()))


def send_test_message(member: Member, member_email: str, event_id: UUID, values: Values) -> str:
    """Send at once, with the member's name and a sample ticket. Return the recipient's address."""
    guest = build_sample_guest(member.display_name)
    sample = build_guest_values(guest, get_record(Event, event_id))
    template = get_sendable_template(values["template_id"])
    phone: str | None = values.get("phone")
    try:
        if template.channel == Channel.EMAIL:
            email = compose_email(template, sample, member_email, guest, opt_out_url=None)
            send_email(get_settings(), email)
            return member_email
        if phone is None:
            raise InvalidInputError({"phone": _("Enter the number that should get the test.")})
        payload = build_template_payload(template, sample)
        create_client(get_account()).send_template(phone, payload, SAMPLE_TOKEN)
        return phone
    except DeliveryError as error:
        raise RuleError(error.reason, describe_reason(error.reason)) from error


def build_callback_data(send: MessageSend) -> str:
    """Name the attempt for status webhooks, which can arrive before WhatsApp's response does."""
    return f"{send.id}:{send.attempt_count}"


def parse_callback_data(callback_data: str) -> tuple[UUID, int] | None:
    """Return the send's id and attempt number, or None for a message from another sender."""
    send_id, _separator, attempt_number = callback_data.partition(":")
    try:
        return UUID(send_id), int(attempt_number)
    except ValueError:
        return None


def _send_email(send: MessageSend, message: Message, guest: Guest, values: VariableValues) -> None:
    if guest.email is None:
        raise DeliverySkippedError("no_email")
    email = compose_email(message, values, guest.email, guest, build_opt_out_url(guest))
    send_email(get_settings(), email, send.id)


def _send_whatsapp(
    send: MessageSend, message: Message, guest: Guest, values: VariableValues
) -> None:
    if guest.phone is None:
        raise DeliverySkippedError("no_phone")
    account = find_account()
    if account is None:
        raise SenderRefusedError("not_connected")
    payload = build_template_payload(message, values)
    create_client(account).send_template(guest.phone, payload, build_callback_data(send))
