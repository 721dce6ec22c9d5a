import pytest
from sqlalchemy import text

from tests.messaging.factories import CREDENTIALS, connect_whatsapp
from tests.support.ports import find_free_port


def test_a_workspace_starts_unconnected(owner):
    assert owner.get("/whatsapp/status") == {"sender": None}


def test_connecting_stores_the_senders_details(owner, account):
    assert owner.get("/whatsapp/status")["sender"] == {
        "displayPhoneNumber": "+966 11 000 0000",
        "verifiedName": "Sadu Events",
        "dailyLimit": 2000,
    }


def test_the_connection_belongs_to_one_workspace(other_owner, account):
    assert other_owner.get("/whatsapp/settings") == {"account": None}


def test_secrets_are_encrypted_at_rest(owner, account):
    with owner.open_session() as session:
        stored_row = session.scalar(text("SELECT whatsapp_accounts::text FROM whatsapp_accounts"))

    for secret in (CREDENTIALS["accessToken"], CREDENTIALS["appSecret"], account["verifyToken"]):
        assert secret not in stored_row


def test_the_access_token_and_app_secret_are_never_returned(owner, account):
    response_text = owner.send("GET", "/whatsapp/settings").text

    assert CREDENTIALS["accessToken"] not in response_text
    assert CREDENTIALS["appSecret"] not in response_text


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("accessToken", "expired-token"),
        ("accessToken", "رمز"),
        ("phoneNumberId", "404"),
        ("phoneNumberId", "800/messages"),
        ("businessAccountId", "404"),
    ],
)
def test_a_wrong_credential_is_reported_on_its_field(owner, field, value):
    response = owner.send("PUT", "/whatsapp/settings", {**CREDENTIALS, field: value})

    assert list(response.json["fieldErrors"]) == [field]
    assert owner.get("/whatsapp/settings") == {"account": None}


def test_an_unreachable_api_is_reported(owner, override_settings):
    override_settings(whatsapp_api_url=f"http://127.0.0.1:{find_free_port()}")

    response = owner.send("PUT", "/whatsapp/settings", CREDENTIALS)

    assert response.json["code"] == "whatsapp_unavailable"


def test_replacing_the_token_keeps_the_webhook(owner, account):
    assert connect_whatsapp(owner, accessToken="new-token") == account


def test_disconnecting_removes_only_the_whatsapp_templates(owner, account):
    owner.delete("/whatsapp/settings")

    assert {item["channel"] for item in owner.get("/message-templates")["items"]} == {"email"}
