from datetime import timedelta
from io import BytesIO
from uuid import UUID

import pytest
from PIL import Image

from dev.stubs.whatsapp_stub import Scenario
from tarhab.adapters import whatsapp as whatsapp_adapter
from tarhab.core.clock import get_now
from tarhab.guests.models import Guest
from tarhab.messaging.models import MessageSend
from tests.guests.factories import create_guest
from tests.messaging.factories import (
    create_phone_guests,
    find_whatsapp_template,
    get_counts,
    list_outcomes,
    list_sends,
    make_queued_sends_due,
    run_worker,
    send_message,
)
from tests.support.ports import find_free_port

FIRST_PHONE = "+966550000000"


@pytest.fixture
def queue_for_guests(owner, event_id, template_id):
    def queue_message(guest_count):
        create_phone_guests(owner, event_id, guest_count)
        return send_message(owner, event_id, template_id)

    return queue_message


def refuse_every_guest(whatsapp, error_code):
    for index in range(3):
        whatsapp.scenarios[f"+96655000{index:04}"] = Scenario(error_code=error_code)


def make_send_due_first(owner, send):
    with owner.open_session() as session:
        session.get_one(MessageSend, UUID(send["id"])).due_at -= timedelta(minutes=1)


def test_three_guests_one_without_a_phone_log_two_sent_and_one_skipped(
    owner, event_id, template_id, whatsapp
):
    create_phone_guests(owner, event_id, 2)
    create_guest(owner, event_id, name="Without Phone")
    message = send_message(owner, event_id, template_id)

    run_worker(owner)

    assert list_outcomes(owner, message) == [
        ("sent", None),
        ("sent", None),
        ("skipped", "no_phone"),
    ]
    assert sorted(sent["to"] for sent in whatsapp.messages) == [FIRST_PHONE, "+966550000001"]


def test_a_name_is_sent_as_one_line_of_text(owner, event_id, template_id, whatsapp):
    guest = create_guest(owner, event_id, phone=FIRST_PHONE)
    with owner.open_session() as session:
        session.get_one(Guest, UUID(guest["id"])).name = "<b>Layla</b>\n\t     {{qr_link}}"
    send_message(owner, event_id, template_id)

    run_worker(owner)

    assert whatsapp.messages[0]["template"]["components"][0]["parameters"][0] == {
        "type": "text",
        "parameter_name": "guest_name",
        "text": "<b>Layla</b> {{qr_link}}",
    }


@pytest.fixture
def invitation_components(owner, event_id, account, whatsapp):
    create_phone_guests(owner, event_id, 1)
    send_message(owner, event_id, find_whatsapp_template(owner, "wedding_invitation", "ar")["id"])
    run_worker(owner)
    return {item["type"]: item for item in whatsapp.messages[0]["template"]["components"]}


def test_an_invitation_links_to_the_rsvp_form(owner, anonymous, event_id, account, whatsapp):
    create_phone_guests(owner, event_id, 1)
    owner.patch(f"/events/{event_id}", {"isInvitationOnly": True})
    template_id = find_whatsapp_template(owner, "wedding_invitation")["id"]

    send_message(owner, event_id, template_id, audience="rsvp_pending")
    run_worker(owner)

    [body] = whatsapp.messages[0]["template"]["components"]
    assert "Accept invitation" in anonymous.send("GET", body["parameters"][-1]["text"]).text


def test_a_ticket_button_gets_only_the_token(anonymous, invitation_components):
    [parameter] = invitation_components["button"]["parameters"]

    assert anonymous.send("GET", f"/t/{parameter['text']}").status_code == 200


def test_an_image_header_links_to_an_rgb_image(anonymous, invitation_components):
    [parameter] = invitation_components["header"]["parameters"]

    response = anonymous.send("GET", parameter["image"]["link"])

    assert Image.open(BytesIO(response.data)).mode == "RGB"


@pytest.mark.parametrize(
    ("error_code", "expected_reason"),
    [
        (131026, "not_on_whatsapp"),
        (132018, "invalid_request"),
        (131049, "marketing_limit"),
        (130497, "recipient_not_allowed"),
        (999999, "whatsapp_refused"),
    ],
)
def test_one_refused_recipient_stops_nobody_else(
    owner, queue_for_guests, whatsapp, error_code, expected_reason
):
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=error_code)
    message = queue_for_guests(2)

    run_worker(owner)

    assert list_outcomes(owner, message) == [("failed", expected_reason), ("sent", None)]


@pytest.mark.parametrize("error_code", [131056, 1, 2, 131000])
def test_a_temporary_error_is_retried_later(
    owner, queue_for_guests, whatsapp, time_machine, error_code
):
    time_machine.move_to(get_now(), tick=False)
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=error_code)
    message = queue_for_guests(2)
    run_worker(owner)
    assert get_counts(owner, message) == {"total": 2, "queued": 1, "sent": 1}

    whatsapp.scenarios.clear()
    time_machine.shift(timedelta(seconds=4))
    run_worker(owner)

    assert get_counts(owner, message) == {"total": 2, "sent": 2}


@pytest.mark.parametrize("error_code", [4, 80007, 130429])
def test_throttling_pauses_the_other_recipients(
    owner, queue_for_guests, whatsapp, time_machine, error_code
):
    time_machine.move_to(get_now(), tick=False)
    refuse_every_guest(whatsapp, error_code)
    message = queue_for_guests(3)

    run_worker(owner)

    errors = [send["error"] for send in list_sends(owner, message, status="queued")]
    assert (errors.count("rate_limited"), errors.count(None)) == (1, 2)


@pytest.mark.parametrize(
    ("error_code", "expected_reason"),
    [
        (0, "token_invalid"),
        (200, "permission_missing"),
        (368, "account_restricted"),
        (131042, "billing_problem"),
        (133010, "sender_not_registered"),
        (132015, "template_unavailable"),
    ],
)
def test_an_account_or_template_error_stops_the_batch(
    owner, queue_for_guests, whatsapp, error_code, expected_reason
):
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=error_code)
    message = queue_for_guests(3)
    make_send_due_first(owner, list_sends(owner, message)[0])

    run_worker(owner)

    assert list_outcomes(owner, message) == [("failed", expected_reason)] * 3
    assert whatsapp.messages == []


def test_an_unreachable_api_is_retried(owner, queue_for_guests, override_settings):
    message = queue_for_guests(1)
    override_settings(whatsapp_api_url=f"http://127.0.0.1:{find_free_port()}")

    run_worker(owner)

    assert list_outcomes(owner, message) == [("queued", "whatsapp_unavailable")]


@pytest.mark.parametrize("scenario", [Scenario(stall_seconds=3), Scenario(is_bad_gateway=True)])
def test_a_missing_answer_is_unknown_and_never_resent(
    owner, queue_for_guests, whatsapp, monkeypatch, scenario
):
    message = queue_for_guests(1)
    whatsapp.scenarios[FIRST_PHONE] = scenario
    monkeypatch.setattr(whatsapp_adapter, "_TIMEOUT_SECONDS", 1)
    run_worker(owner)

    owner.send("POST", f"/messages/{message['id']}/retry")
    make_queued_sends_due(owner)
    run_worker(owner)

    assert list_outcomes(owner, message) == [("unknown", "no_answer")]
    assert len(whatsapp.messages) == 1


def test_a_manager_can_resend_an_unknown_message(owner, queue_for_guests, whatsapp):
    whatsapp.scenarios[FIRST_PHONE] = Scenario(is_bad_gateway=True)
    message = queue_for_guests(1)
    run_worker(owner)
    whatsapp.scenarios.clear()

    owner.post(f"/message-sends/{list_sends(owner, message)[0]['id']}/resend")
    run_worker(owner)

    assert list_outcomes(owner, message) == [("sent", None)]


def test_a_guest_who_stopped_marketing_is_skipped_by_marketing_templates(
    owner, event_id, account, whatsapp
):
    create_phone_guests(owner, event_id, 2)
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=131050)
    invitation_id = find_whatsapp_template(owner, "wedding_invitation", "ar")["id"]
    send_message(owner, event_id, invitation_id)
    run_worker(owner)

    message = send_message(owner, event_id, invitation_id)

    assert list_outcomes(owner, message) == [("skipped", "marketing_stopped"), ("queued", None)]


def test_a_guest_who_stopped_marketing_is_not_logged_as_failed(owner, queue_for_guests, whatsapp):
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=131050)
    message = queue_for_guests(1)

    run_worker(owner)

    assert list_outcomes(owner, message) == [("skipped", "marketing_stopped")]


def test_disconnecting_fails_what_is_queued(owner, queue_for_guests):
    message = queue_for_guests(2)

    owner.delete("/whatsapp/settings")
    run_worker(owner)

    assert list_outcomes(owner, message) == [("failed", "not_connected")] * 2


def test_a_test_message_goes_to_the_given_number(owner, event_id, template_id, whatsapp):
    body = {"templateId": template_id, "phone": "055 000 0123"}

    owner.post(f"/events/{event_id}/messages/test", body)

    assert [message["to"] for message in whatsapp.messages] == ["+966550000123"]


def test_a_refused_test_message_gives_the_reason(owner, event_id, template_id, whatsapp):
    whatsapp.scenarios[FIRST_PHONE] = Scenario(error_code=131042)
    body = {"templateId": template_id, "phone": FIRST_PHONE}

    response = owner.send("POST", f"/events/{event_id}/messages/test", body)

    assert response.json["message"] == "The WhatsApp account has a payment problem."
