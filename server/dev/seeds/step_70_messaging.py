"""A WhatsApp account on the stub, and messages that were sent earlier."""

from random import Random

from sqlalchemy import select

from dev.seeds.agency import Agency, build_local_time
from dev.settings import PUBLIC_URL
from dev.stubs import whatsapp_stub
from dev.stubs.whatsapp_templates import build_templates
from tarhab.adapters.whatsapp import Sender
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.i18n import Language
from tarhab.mail.models import DeliveryStatus
from tarhab.messaging.models import Audience, Channel, Message, MessageSend, MessageTemplate
from tarhab.messaging.operations import queue_message
from tarhab.messaging.whatsapp_account import store_account

# Event, template name and language, audience, and the day offset when it was sent.
_MESSAGES = [
    ("summit", "Your ticket", Language.ENGLISH, Audience.ALL, -7),
    ("summit", "Ticket reminder", Language.ARABIC, Audience.ALL, -1),
    ("wedding", "Wedding invitation", Language.ARABIC, Audience.ALL, -3),
    ("expo", "Reminder", Language.ENGLISH, Audience.ALL, -51),
]
# Status, error code and weight.
_OUTCOMES: dict[Channel, list[tuple[DeliveryStatus, str | None, int]]] = {
    Channel.EMAIL: [(DeliveryStatus.SENT, None, 1)],
    Channel.WHATSAPP: [
        (DeliveryStatus.DELIVERED, None, 88),
        (DeliveryStatus.SENT, None, 8),
        (DeliveryStatus.FAILED, "not_on_whatsapp", 3),
        (DeliveryStatus.UNKNOWN, "no_answer", 1),
    ],
}


def seed_records(agency: Agency) -> None:
    _connect_whatsapp()
    random = Random(70)
    for event_key, name, language, audience, day_offset in _MESSAGES:
        template_id = db.session.scalars(
            select(MessageTemplate.id).filter_by(name=name, language=language)
        ).one()
        values = {"template_id": template_id, "audience": audience}
        message = queue_message(agency.manager, agency.events[event_key].id, values)
        message.created_at = build_local_time(day_offset, 17)
        _finish_sends(random, message)


def _connect_whatsapp() -> None:
    credentials = {
        "id": whatsapp_stub.SEEDED_ACCOUNT_ID,
        "phone_number_id": whatsapp_stub.SEEDED_PHONE_NUMBER_ID,
        "business_account_id": "900800700600500",
        "access_token": "development-access-token",
        "app_secret": whatsapp_stub.APP_SECRET,
    }
    details = whatsapp_stub.SENDER
    sender = Sender(details["display_phone_number"], details["verified_name"], daily_limit=2000)
    store_account(credentials, sender, build_templates(PUBLIC_URL)).webhook_verified_at = get_now()


def _finish_sends(random: Random, message: Message) -> None:
    outcomes = _OUTCOMES[message.channel]
    weights = [weight for _status, _error, weight in outcomes]
    for send in db.session.scalars(select(MessageSend).filter_by(message_id=message.id)):
        send.created_at = message.created_at
        if send.status == DeliveryStatus.QUEUED:
            [(send.status, send.error, _weight)] = random.choices(outcomes, weights)
            send.sent_at = None if send.error else message.created_at
            send.attempt_count = 1
            send.due_at = None
