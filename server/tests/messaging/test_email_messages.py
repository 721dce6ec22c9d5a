from uuid import UUID

import pytest

from tarhab.core.clock import get_now
from tarhab.guests.models import Guest
from tarhab.messaging.erasure import erase_guest_messages
from tarhab.workspaces.models import get_active_workspace
from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.messaging.factories import (
    create_template,
    get_counts,
    list_outcomes,
    list_sends,
    run_worker,
    send_message,
)


@pytest.fixture
def guest(owner, event_id):
    return create_guest(owner, event_id, email="layla@example.com")


def deliver_email(owner, event_id, mailbox, **template):
    send_message(owner, event_id, create_template(owner, **template)["id"])
    run_worker(owner)
    return mailbox.list_mails()[0]


def test_the_variables_are_filled_for_the_guest(owner, event_id, guest, mailbox):
    with owner.open_session() as session:
        token = session.get_one(Guest, UUID(guest["id"])).ticket_token

    mail = deliver_email(owner, event_id, mailbox)

    assert mail.subject == "Getting to Riyadh Fintech Summit"
    assert mail.get_body("plain").splitlines()[:2] == [
        "Hello Layla Nasser,",
        f"Your ticket: https://tarhab.example/t/{token}",
    ]


@pytest.mark.parametrize(("body", "has_qr_code"), [("{{qr_link}}", True), ("Thanks", False)])
def test_the_qr_code_comes_with_the_ticket_link(owner, event_id, guest, mailbox, body, has_qr_code):
    mail = deliver_email(owner, event_id, mailbox, body=body)

    assert (b"Content-Type: image/png" in mail.raw) == has_qr_code


def test_an_arabic_template_is_sent_right_to_left(owner, event_id, guest, mailbox):
    mail = deliver_email(owner, event_id, mailbox, language="ar")

    assert '<html lang="ar" dir="rtl">' in mail.get_body("html")


def test_markup_in_a_name_or_a_template_stays_text(owner, event_id, mailbox):
    create_guest(owner, event_id, name="<img src=x>", email="layla@example.com")

    html = deliver_email(owner, event_id, mailbox, body="<u>{{guest_name}}").get_body("html")

    assert "&lt;img src=x&gt;" in html
    assert "&lt;u&gt;" in html


def test_template_syntax_in_a_name_stays_text(owner, event_id, mailbox):
    name = r"{{qr_link}} {{ 7*7 }} {% raw %} \1"
    create_guest(owner, event_id, name=name, email="layla@example.com")

    mail = deliver_email(owner, event_id, mailbox, subject="{{guest_name}}")

    assert mail.subject == name
    assert mail.get_body("plain").startswith(f"Hello {name},")


@pytest.mark.parametrize("name", ["Hi\r\nBcc: x@example.com", "=?utf-8?q?Hi=0D=0ABcc:_x?="])
def test_a_name_cannot_add_a_header(owner, mailbox, name):
    event_id = create_event(owner, name=name)["id"]
    create_guest(owner, event_id, name=name, email="layla@example.com")

    mail = deliver_email(owner, event_id, mailbox, subject="{{guest_name}} {{event_name}}")

    assert "Bcc" not in mail.message


def test_one_refused_address_stops_nobody_else(owner, event_id):
    for name, address in [("Amal", "amal"), ("Badr", "refused"), ("Dana", "dana")]:
        create_guest(owner, event_id, name=name, email=f"{address}@example.com")
    message = send_message(owner, event_id)

    run_worker(owner)

    expected_outcomes = [("sent", None), ("failed", "recipient_refused"), ("sent", None)]
    assert list_outcomes(owner, message) == expected_outcomes


def test_retry_sends_only_to_failed_guests_at_their_corrected_address(
    owner, event_id, guest, mailbox
):
    mistyped = create_guest(owner, event_id, name="Badr", email="refused@example.com")
    message = send_message(owner, event_id)
    run_worker(owner)
    with owner.open_session() as session:
        session.get_one(Guest, UUID(mistyped["id"])).email = "badr@example.com"

    owner.post(f"/messages/{message['id']}/retry")
    run_worker(owner)

    assert [mail.to for mail in mailbox.list_mails()] == ["badr@example.com", "layla@example.com"]


def test_a_sent_message_cannot_be_sent_again(owner, event_id, guest):
    message = send_message(owner, event_id)
    run_worker(owner)

    response = owner.send("POST", f"/message-sends/{list_sends(owner, message)[0]['id']}/resend")

    assert response.json["code"] == "nothing_to_retry"


def test_one_click_unsubscribe_stops_later_messages(owner, anonymous, event_id, guest, mailbox):
    url = deliver_email(owner, event_id, mailbox).message["List-Unsubscribe"].strip("<>")
    queued_message = send_message(owner, event_id)

    response = anonymous.send("POST", url, data={"List-Unsubscribe": "One-Click"})
    run_worker(owner)

    assert response.status_code == 200
    assert list_outcomes(owner, queued_message) == [("skipped", "opted_out")]


def test_a_guest_who_cancels_while_queued_is_skipped(owner, event_id, guest):
    message = send_message(owner, event_id)

    owner.post(f"/guests/{guest['id']}/cancel")
    run_worker(owner)

    assert list_outcomes(owner, message) == [("skipped", "guest_cancelled")]


def test_a_stopped_message_sends_nothing_more(owner, event_id, guest, mailbox):
    message = send_message(owner, event_id)

    owner.post(f"/messages/{message['id']}/stop")
    run_worker(owner)

    assert list_outcomes(owner, message) == [("skipped", "stopped")]
    assert mailbox.list_mails() == []


def test_a_deleted_workspace_sends_nothing_more(owner, event_id, guest, mailbox):
    send_message(owner, event_id)
    with owner.open_session():
        get_active_workspace().deleted_at = get_now()

    run_worker(owner)

    assert mailbox.list_mails() == []


def test_erasing_a_guest_removes_them_from_the_log(owner, event_id, guest):
    message = send_message(owner, event_id)

    with owner.open_session() as session:
        erase_guest_messages(session.get_one(Guest, UUID(guest["id"])))

    assert get_counts(owner, message) == {}


def test_a_test_email_goes_only_to_the_caller_with_a_sample_ticket(owner, event_id, guest, mailbox):
    body = {"templateId": create_template(owner)["id"]}

    recipient = owner.post(f"/events/{event_id}/messages/test", body)["recipient"]

    [mail] = mailbox.list_mails()
    assert mail.to == recipient != guest["email"]
    assert "https://tarhab.example/t/sample" in mail.get_body("plain")
