import pytest

from dev.stubs import whatsapp_stub
from tests.messaging.factories import connect_whatsapp, find_whatsapp_template


@pytest.fixture(autouse=True)
def whatsapp(settings):
    """The WhatsApp stub, in its initial state."""
    whatsapp_stub.stub.reset(settings.public_url)
    yield whatsapp_stub.stub
    whatsapp_stub.stub.reset(settings.public_url)


@pytest.fixture
def account(owner):
    return connect_whatsapp(owner)


@pytest.fixture
def template_id(owner, account):
    """An approved WhatsApp template with the three variables."""
    return find_whatsapp_template(owner)["id"]


@pytest.fixture
def post_webhook(anonymous, account, whatsapp):
    """Subscribes the account's webhook to the stub, and returns the function that calls it."""

    def post_notification(body, headers):
        return anonymous.send("POST", account["webhookUrl"], data=body, headers=headers)

    whatsapp.receivers[account["phoneNumberId"]] = post_notification
    return post_notification
