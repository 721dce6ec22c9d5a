"""The URLs that WhatsApp's servers call."""

import hmac
from uuid import UUID

from flask import Blueprint, Response, abort, request
from marshmallow import ValidationError

from tarhab.adapters.whatsapp import is_valid_signature
from tarhab.core.api import allow_upload
from tarhab.core.clock import get_now
from tarhab.core.encryption import decrypt_secret
from tarhab.core.errors import ForbiddenError
from tarhab.messaging import webhooks
from tarhab.messaging.header_image import render_header_image
from tarhab.messaging.variables import SAMPLE_TOKEN, build_sample_guest
from tarhab.tickets.operations import open_ticket

blueprint = Blueprint("whatsapp_provider", __name__)

_MAX_NOTIFICATION_MEGABYTES = 3


@blueprint.get("/webhooks/whatsapp/<uuid:account_id>")
def verify_webhook(account_id: UUID) -> Response:
    account = webhooks.activate_account(account_id)
    is_valid_token = hmac.compare_digest(
        request.args.get("hub.verify_token", "").encode(),
        decrypt_secret(account.encrypted_verify_token).encode(),
    )
    if request.args.get("hub.mode") != "subscribe" or not is_valid_token:
        raise ForbiddenError()
    account.webhook_verified_at = get_now()
    return Response(request.args.get("hub.challenge", ""), mimetype="text/plain")


@blueprint.post("/webhooks/whatsapp/<uuid:account_id>")
@allow_upload(_MAX_NOTIFICATION_MEGABYTES)
def receive_notification(account_id: UUID) -> Response:
    account = webhooks.activate_account(account_id)
    app_secret = decrypt_secret(account.encrypted_app_secret)
    signature = request.headers.get("X-Hub-Signature-256", "")
    if not is_valid_signature(app_secret, request.get_data(), signature):
        raise ForbiddenError()
    try:
        notification = webhooks.NotificationSchema().load(request.get_json())
    except ValidationError:
        abort(400)
    webhooks.process_notification(account, notification)
    return Response()


@blueprint.get("/whatsapp/qr/<token>.png")
def show_header_image(token: str) -> Response:
    guest = build_sample_guest() if token == SAMPLE_TOKEN else open_ticket(token).guest
    return Response(render_header_image(guest), mimetype="image/png")
