from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, get_principal, require_roles
from tarhab.core.pagination import Page
from tarhab.core.rate_limits import limiter
from tarhab.core.records import Values, get_record
from tarhab.core.schemas import PageQuerySchema
from tarhab.messaging import audiences, message_log, operations, schemas, sending
from tarhab.messaging.message_log import MessageProgress
from tarhab.messaging.models import Message, MessageSend
from tarhab.workspaces.models import MANAGERS

blueprint = Blueprint("messages", __name__)


@blueprint.get("/events/<uuid:event_id>/messages")
@require_roles(MANAGERS)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.MessagePageSchema)
def list_messages(query: Values, event_id: UUID) -> Page[MessageProgress]:
    """List an event's messages, newest first."""
    return message_log.list_messages(event_id, query)


@blueprint.post("/events/<uuid:event_id>/messages")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MessageCreateSchema)
@blueprint.response(201, schemas.MessageSchema)
def queue_message(values: Values, event_id: UUID) -> MessageProgress:
    """Queue a template for an audience."""
    message = operations.queue_message(get_current_member(), event_id, values)
    return message_log.get_progress(message)


@blueprint.get("/events/<uuid:event_id>/messages/preview")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MessageSelectionSchema, location="query")
@blueprint.response(200, schemas.MessagePreviewSchema)
def preview_message(query: Values, event_id: UUID) -> audiences.Preview:
    """Count who would get a message and who would be skipped, with one recipient's values."""
    return audiences.preview_message(event_id, query)


@blueprint.get("/events/<uuid:event_id>/messages/skipped-guests")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.SkippedGuestQuerySchema, location="query")
@blueprint.response(200, schemas.SkippedGuestPageSchema)
def list_skipped_guests(query: Values, event_id: UUID) -> Page[audiences.SkippedGuest]:
    """List who would be skipped, by name."""
    return audiences.list_skipped_guests(event_id, query)


@blueprint.post("/events/<uuid:event_id>/messages/test")
@require_roles(MANAGERS)
@limiter.limit("30 per hour", key_func=lambda: str(get_current_member().id))
@blueprint.arguments(schemas.MessageTestSchema)
@blueprint.response(200, schemas.MessageTestResultSchema)
def send_test_message(values: Values, event_id: UUID) -> Values:
    """Send a template to the caller's email address, or to `phone` on WhatsApp."""
    member, email = get_current_member(), get_principal().user.email
    return {"recipient": sending.send_test_message(member, email, event_id, values)}


@blueprint.get("/messages/<uuid:message_id>")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.MessageSchema)
def get_message(message_id: UUID) -> MessageProgress:
    """Get a message and its progress."""
    return message_log.get_progress(get_record(Message, message_id))


@blueprint.get("/messages/<uuid:message_id>/sends")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.MessageSendQuerySchema, location="query")
@blueprint.response(200, schemas.MessageSendPageSchema)
def list_sends(query: Values, message_id: UUID) -> Page[MessageSend]:
    """List the status of each recipient, by name."""
    return message_log.list_sends(message_id, query)


@blueprint.post("/messages/<uuid:message_id>/stop")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.MessageSchema)
def stop_message(message_id: UUID) -> MessageProgress:
    """Skip the recipients that are still queued."""
    return message_log.get_progress(operations.stop_message(message_id))


@blueprint.post("/messages/<uuid:message_id>/retry")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.MessageSchema)
def retry_failed_sends(message_id: UUID) -> MessageProgress:
    """Queue the failed recipients again."""
    return message_log.get_progress(operations.retry_failed_sends(message_id))


@blueprint.post("/message-sends/<uuid:send_id>/resend")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.MessageSchema)
def resend_to_guest(send_id: UUID) -> MessageProgress:
    """Queue one failed or unknown send again, under a new id."""
    return message_log.get_progress(operations.resend_to_guest(send_id))
