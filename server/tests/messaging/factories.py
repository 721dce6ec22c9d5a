from sqlalchemy import update

from dev.stubs.whatsapp_stub import APP_SECRET
from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.jobs import send_queued_messages
from tarhab.messaging.models import MessageSend
from tests.guests.factories import create_guest

CREDENTIALS = {
    "phoneNumberId": "800",
    "businessAccountId": "900",
    "accessToken": "test-access-token",
    "appSecret": APP_SECRET,
}


def build_template(**overrides):
    return {
        "name": "Directions",
        "language": "en",
        "subject": "Getting to {{event_name}}",
        "body": "Hello {{guest_name}},\nYour ticket: {{qr_link}}",
        **overrides,
    }


def create_template(api, **overrides):
    return api.post("/message-templates", build_template(**overrides))


def connect_whatsapp(owner, **overrides):
    return owner.put("/whatsapp/settings", {**CREDENTIALS, **overrides})["account"]


def find_whatsapp_template(api, provider_name="ticket_reminder", language="en"):
    return next(
        template
        for template in api.get("/message-templates")["items"]
        if (template["providerTemplateName"], template["language"]) == (provider_name, language)
    )


def create_phone_guests(api, event_id, count):
    """Return guests whose names and numbers are both in ascending order."""
    return [
        create_guest(api, event_id, name=f"Guest {index}", phone=f"+96655000{index:04}")
        for index in range(count)
    ]


def build_message(template_id, **overrides):
    return {"templateId": template_id, "audience": "all", "consentConfirmed": True, **overrides}


def send_message(api, event_id, template_id=None, **overrides):
    """Queue a message, by default a new email template for all guests."""
    body = build_message(template_id or create_template(api)["id"], **overrides)
    return api.post(f"/events/{event_id}/messages", body)


def run_worker(api):
    run_job(api.app, send_queued_messages)


def make_queued_sends_due(api):
    with api.open_session() as session:
        is_queued = MessageSend.status == DeliveryStatus.QUEUED
        session.execute(update(MessageSend).where(is_queued).values(due_at=get_now()))


def list_sends(api, message, **query):
    return api.get(f"/messages/{message['id']}/sends", **query)["items"]


def list_outcomes(api, message):
    return [(send["status"], send["error"]) for send in list_sends(api, message)]


def get_counts(api, message):
    """Return the counts that are not zero."""
    counts = api.get(f"/messages/{message['id']}")["counts"]
    return {name: count for name, count in counts.items() if count}
