"""A workspace's WhatsApp credentials, and its copy of the templates that Meta holds."""

import secrets
from dataclasses import asdict
from datetime import timedelta

from flask_babel import gettext as _
from sqlalchemy import delete, select

from tarhab.adapters.errors import DeliveryError, PermanentDeliveryError
from tarhab.adapters.whatsapp import Sender, WhatsAppClient
from tarhab.config import get_settings
from tarhab.core.clock import get_now
from tarhab.core.database import JsonObject, db
from tarhab.core.encryption import decrypt_secret, encrypt_secret
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.i18n import Language
from tarhab.core.records import Values, assign_values, lock_record
from tarhab.core.tenancy import get_workspace_id
from tarhab.messaging.models import Channel, MessageTemplate, WhatsAppAccount
from tarhab.messaging.reasons import describe_reason
from tarhab.messaging.whatsapp_content import copy_mapped_text
from tarhab.workspaces.models import Workspace

REFRESH_INTERVAL = timedelta(hours=6)

_IS_WHATSAPP_TEMPLATE = MessageTemplate.channel == Channel.WHATSAPP


def find_account() -> WhatsAppAccount | None:
    return db.session.scalar(select(WhatsAppAccount))


def get_account() -> WhatsAppAccount:
    account = find_account()
    if account is None:
        raise RuleError("not_connected", describe_reason("not_connected"))
    return account


def create_client(account: WhatsAppAccount) -> WhatsAppClient:
    return WhatsAppClient(
        api_url=get_settings().whatsapp_api_url,
        phone_number_id=account.phone_number_id,
        business_account_id=account.business_account_id,
        access_token=decrypt_secret(account.encrypted_access_token),
    )


def build_webhook_url(account: WhatsAppAccount) -> str:
    return f"{get_settings().public_url}/webhooks/whatsapp/{account.id}"


def connect_account(values: Values) -> WhatsAppAccount:
    """Check the credentials with WhatsApp, then store them. Replacing them keeps the webhook."""
    client = WhatsAppClient(
        api_url=get_settings().whatsapp_api_url,
        phone_number_id=values["phone_number_id"],
        business_account_id=values["business_account_id"],
        access_token=values["access_token"],
    )
    try:
        sender = client.fetch_sender()
    except DeliveryError as error:
        raise _convert_connection_error(error, "phoneNumberId") from error
    try:
        listed_templates = client.list_templates()
    except DeliveryError as error:
        raise _convert_connection_error(error, "businessAccountId") from error
    return store_account(values, sender, listed_templates)


def store_account(
    values: Values, sender: Sender, listed_templates: list[JsonObject]
) -> WhatsAppAccount:
    lock_record(Workspace, get_workspace_id())
    account = find_account() or WhatsAppAccount(
        id=values.get("id"), encrypted_verify_token=encrypt_secret(secrets.token_urlsafe(24))
    )
    account.phone_number_id = values["phone_number_id"]
    account.business_account_id = values["business_account_id"]
    account.encrypted_access_token = encrypt_secret(values["access_token"])
    account.encrypted_app_secret = encrypt_secret(values["app_secret"])
    account.refresh_due_at = get_now() + REFRESH_INTERVAL
    assign_values(account, asdict(sender))
    db.session.add(account)
    _store_templates(listed_templates)
    db.session.flush()
    return account


def disconnect_account() -> None:
    lock_record(Workspace, get_workspace_id())
    db.session.execute(delete(MessageTemplate).where(_IS_WHATSAPP_TEMPLATE))
    db.session.execute(delete(WhatsAppAccount))


def refresh_account(account: WhatsAppAccount) -> None:
    """Fetch the sender's details and the templates again, or raise a `DeliveryError`."""
    client = create_client(account)
    sender, listed_templates = client.fetch_sender(), client.list_templates()
    lock_record(Workspace, get_workspace_id())
    # The owner can have disconnected while WhatsApp was answering.
    if find_account() is account:
        assign_values(account, asdict(sender))
        _store_templates(listed_templates)


def refresh_templates() -> None:
    try:
        refresh_account(get_account())
    except DeliveryError as error:
        raise RuleError(error.reason, describe_reason(error.reason)) from error


def _store_templates(listed_templates: list[JsonObject]) -> None:
    """Make the local copies match the listing. Names and mappings that managers set are kept."""
    unlisted = {
        (template.provider_template_name, template.provider_language): template
        for template in db.session.scalars(select(MessageTemplate).where(_IS_WHATSAPP_TEMPLATE))
    }
    listed_by_identity = {(item["name"], item["language"]): item for item in listed_templates}
    for (name, language_code), listed in listed_by_identity.items():
        language = language_code.partition("_")[0]
        if language not in list(Language):
            continue
        template = unlisted.pop((name, language_code), None) or MessageTemplate(
            channel=Channel.WHATSAPP,
            name=name.replace("_", " ").capitalize(),
            language=Language(language),
            provider_template_name=name,
            provider_language=language_code,
        )
        # In reworded text, a numbered parameter can stand for something else.
        if _list_texts(listed["components"]) != _list_texts(template.provider_components or []):
            template.parameter_mapping = {}
        template.provider_components = listed["components"]
        template.provider_status = listed["status"]
        template.provider_category = listed.get("category")
        copy_mapped_text(template)
        db.session.add(template)
    for template in unlisted.values():
        db.session.delete(template)


def _list_texts(components: list[JsonObject]) -> list[str | None]:
    return [component.get("text") for component in components]


def _convert_connection_error(error: DeliveryError, id_field: str) -> Exception:
    if error.reason in ("token_invalid", "permission_missing"):
        return InvalidInputError({"accessToken": describe_reason(error.reason)})
    if error.reason == "invalid_request":
        return InvalidInputError({id_field: _("This access token can’t reach this ID.")})
    reason = error.reason if isinstance(error, PermanentDeliveryError) else "whatsapp_unavailable"
    return RuleError(reason, describe_reason(reason))
