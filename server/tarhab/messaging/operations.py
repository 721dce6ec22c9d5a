"""Queuing, stopping and retrying a message."""

from datetime import timedelta
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, case, func, insert, literal, select, update

from tarhab.core.background import trigger_job_after_commit
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import RuleError
from tarhab.core.records import Values, get_record, insert_record, lock_record
from tarhab.guests.models import Guest
from tarhab.mail.delivery import finish_queued_deliveries
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.audiences import Selection, load_selection
from tarhab.messaging.jobs import send_queued_messages
from tarhab.messaging.models import Message, MessageContent, MessageSend
from tarhab.messaging.templates import get_sendable_template
from tarhab.workspaces.models import Member

# Spreading the due times lets a small message go out in the middle of another workspace's
# large one, and keeps a message under WhatsApp's limit of 80 a second.
_SENDS_PER_SECOND = 50


def queue_message(member: Member, event_id: UUID, values: Values) -> Message:
    selection = load_selection(event_id, values)
    template = get_sendable_template(selection.template.id)
    recipients = select(Guest.id).where(selection.guest_filter, selection.skip_reason.is_(None))
    if db.session.scalar(recipients.limit(1)) is None:
        raise RuleError("no_recipients", _("Nobody in this audience can get this message."))
    message = insert_record(
        Message(
            id=values.get("id"),
            event_id=event_id,
            template_id=template.id,
            audience=values["audience"],
            ticket_type_name=selection.ticket_type.name if selection.ticket_type else None,
            created_by=member.id,
            **{name: getattr(template, name) for name in MessageContent.__annotations__},
        )
    )
    _insert_sends(message, selection)
    trigger_job_after_commit(send_queued_messages)
    return message


def stop_message(message_id: UUID) -> Message:
    message = lock_record(Message, message_id)
    message.stopped_at = get_now()
    finish_queued_deliveries(
        MessageSend, MessageSend.message_id == message_id, DeliveryStatus.SKIPPED, "stopped"
    )
    return message


def retry_failed_sends(message_id: UUID) -> Message:
    """Queue the failed sends again. One with an unknown outcome may have arrived, and stays."""
    return _requeue_sends(message_id, MessageSend.status == DeliveryStatus.FAILED)


def resend_to_guest(send_id: UUID) -> Message:
    send = get_record(MessageSend, send_id)
    is_resendable = MessageSend.status.in_([DeliveryStatus.FAILED, DeliveryStatus.UNKNOWN])
    return _requeue_sends(send.message_id, (MessageSend.id == send_id) & is_resendable)


def _insert_sends(message: Message, selection: Selection) -> None:
    """Insert one row per guest in a single statement, without loading any guest."""
    is_recipient = selection.skip_reason.is_(None)
    delay_seconds = (func.row_number().over() - 1) // _SENDS_PER_SECOND
    due_at = literal(message.created_at) + delay_seconds * literal(timedelta(seconds=1))
    columns = {
        "id": func.gen_random_uuid(),
        "workspace_id": Guest.workspace_id,
        "created_at": literal(message.created_at),
        "message_id": literal(message.id),
        "guest_id": Guest.id,
        "status": case(
            (is_recipient, DeliveryStatus.QUEUED.value), else_=DeliveryStatus.SKIPPED.value
        ),
        "error": selection.skip_reason,
        "attempt_count": literal(0),
        "due_at": case((is_recipient, due_at)),
    }
    # The workspace filter does not reach an insert; `guest_filter` names a verified event.
    rows = select(*columns.values()).where(selection.guest_filter)
    db.session.execute(insert(MessageSend).from_select(list(columns), rows))


def _requeue_sends(message_id: UUID, condition: ColumnElement[bool]) -> Message:
    message = lock_record(Message, message_id)
    requeued_ids = db.session.scalars(
        update(MessageSend)
        .where(MessageSend.message_id == message_id, condition)
        # With a new id, a late status webhook about the earlier attempts matches no row.
        .values(
            id=func.gen_random_uuid(),
            status=DeliveryStatus.QUEUED,
            error=None,
            attempt_count=0,
            due_at=get_now(),
        )
        .returning(MessageSend.id)
        .execution_options(synchronize_session=False)
    ).all()
    if not requeued_ids:
        raise RuleError("nothing_to_retry", _("There is nothing to send again."))
    message.stopped_at = None
    trigger_job_after_commit(send_queued_messages)
    return message
