"""What WhatsApp reports back. Reports repeat, and arrive in any order."""

from typing import Any
from uuid import UUID

from marshmallow import EXCLUDE, Schema, fields, validate
from sqlalchemy import select, update

from tarhab.adapters.whatsapp_errors import classify_error_code
from tarhab.core.clock import get_now
from tarhab.core.database import JsonObject, db
from tarhab.core.errors import NotFoundError
from tarhab.core.search import normalize_search_text
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.guests.models import Guest
from tarhab.mail.delivery import mark_delivered, mark_failed, mark_sent
from tarhab.messaging.models import MessageSend, WhatsAppAccount
from tarhab.messaging.sending import apply_error_to_batch, convert_opt_out, parse_callback_data
from tarhab.workspaces.models import Workspace

_OPT_OUT_REPLIES = {
    normalize_search_text(reply)
    for reply in ("stop", "unsubscribe", "stop promotions", "إيقاف", "توقف", "إلغاء الاشتراك")
}


def _declare_object(**members: fields.Field[Any]) -> fields.Nested:
    return fields.Nested(Schema.from_dict(dict(members)), unknown=EXCLUDE)


def _declare_list(**members: fields.Field[Any]) -> fields.List[Any]:
    return fields.List(_declare_object(**members), load_default=list)


class NotificationSchema(Schema):
    """The parts of a webhook body that are used."""

    class Meta:
        unknown = EXCLUDE

    entry = _declare_list(
        changes=_declare_list(
            field=fields.String(required=True),
            value=_declare_object(
                statuses=_declare_list(
                    status=fields.String(required=True),
                    biz_opaque_callback_data=fields.String(load_default=""),
                    errors=_declare_list(code=fields.Integer(required=True)),
                ),
                messages=_declare_list(
                    sender=fields.String(data_key="from", validate=validate.Regexp(r"[^\x00]*\Z")),
                    text=_declare_object(body=fields.String()),
                    button=_declare_object(text=fields.String()),
                ),
            ),
        )
    )


def activate_account(account_id: UUID) -> WhatsAppAccount:
    """Return the account that a webhook URL names, with its workspace active."""
    statement = (
        select(WhatsAppAccount, Workspace)
        .join(Workspace, Workspace.id == WhatsAppAccount.workspace_id)
        .where(WhatsAppAccount.id == account_id, Workspace.deleted_at.is_(None))
    )
    row = db.session.execute(across_workspaces(statement)).one_or_none()
    if row is None:
        raise NotFoundError()
    account, workspace = row
    activate_workspace(workspace)
    return account


def process_notification(account: WhatsAppAccount, notification: JsonObject) -> None:
    """Apply a body that `NotificationSchema` loaded."""
    changes = [change for entry in notification["entry"] for change in entry["changes"]]
    values = [change["value"] for change in changes if "value" in change]
    _apply_statuses([status for value in values for status in value["statuses"]])
    _apply_replies([reply for value in values for reply in value["messages"]])
    # Listing the templates again is right whatever the order of these reports.
    if any(change["field"] == "message_template_status_update" for change in changes):
        account.refresh_due_at = get_now()


def _apply_statuses(statuses: list[JsonObject]) -> None:
    reports = [
        (*attempt, status)
        for status in statuses
        if (attempt := parse_callback_data(status["biz_opaque_callback_data"]))
    ]
    locked_sends = db.session.scalars(
        select(MessageSend)
        .where(MessageSend.id.in_([send_id for send_id, _number, _status in reports]))
        .order_by(MessageSend.id)
        .with_for_update()
    )
    sends = {send.id: send for send in locked_sends}
    for send_id, attempt_number, status in reports:
        if send_id in sends:
            _apply_status(sends[send_id], attempt_number, status)


def _apply_status(send: MessageSend, attempt_number: int, status: JsonObject) -> None:
    if status["status"] == "sent":
        mark_sent(send, attempt_number)
    # WhatsApp skips `delivered` when the guest reads the message at once.
    elif status["status"] in ("delivered", "read"):
        mark_delivered(send)
    elif status["status"] == "failed":
        error = classify_error_code(next((item["code"] for item in status["errors"]), None))
        previous_status = send.status
        mark_failed(send, attempt_number, convert_opt_out(error))
        if send.status != previous_status:
            apply_error_to_batch(send.message_id, error)


def _apply_replies(replies: list[JsonObject]) -> None:
    """Opt out every guest of the workspace whose number replied with a word such as "stop"."""
    phones = [f"+{reply['sender']}" for reply in replies if _is_opt_out_reply(reply)]
    if phones:
        db.session.execute(
            update(Guest)
            .where(Guest.phone.in_(phones), Guest.opted_out_at.is_(None))
            .values(opted_out_at=get_now())
        )


def _is_opt_out_reply(reply: JsonObject) -> bool:
    text = reply.get("text", {}).get("body") or reply.get("button", {}).get("text", "")
    return "sender" in reply and normalize_search_text(text) in _OPT_OUT_REPLIES
