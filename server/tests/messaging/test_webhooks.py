import pytest

from dev.stubs.whatsapp_stub import Scenario, build_status, sign_notification
from tarhab.core.background import run_job
from tarhab.messaging.jobs import refresh_whatsapp_accounts
from tests.messaging.factories import (
    connect_whatsapp,
    create_phone_guests,
    find_whatsapp_template,
    list_outcomes,
    make_queued_sends_due,
    run_worker,
    send_message,
)

PHONE = "+966550000000"


@pytest.fixture
def message(owner, event_id, template_id, post_webhook):
    create_phone_guests(owner, event_id, 1)
    return send_message(owner, event_id, template_id)


def sign_status(sent_message, status, error_code=131026, **options):
    statuses = [build_status(sent_message, status, error_code)]
    return sign_notification("messages", {"statuses": statuses}, **options)


def request_handshake(anonymous, account, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "4821"}
    return anonymous.send("GET", account["webhookUrl"], query_string=query)


def test_the_handshake_returns_the_challenge(owner, anonymous, account):
    response = request_handshake(anonymous, account, account["verifyToken"])

    assert response.text == "4821"
    assert owner.get("/whatsapp/settings")["account"]["webhookVerifiedAt"]


def test_the_handshake_refuses_a_wrong_token(anonymous, account):
    assert request_handshake(anonymous, account, "رمز").status_code == 403


@pytest.mark.parametrize("is_batched", [False, True])
@pytest.mark.parametrize(
    ("statuses", "expected_outcome"),
    [
        (["sent", "delivered", "delivered"], ("delivered", None)),
        (["read"], ("delivered", None)),
        (["delivered", "sent"], ("delivered", None)),
        (["delivered", "failed"], ("delivered", None)),
        (["sent", "failed"], ("failed", "not_on_whatsapp")),
        (["failed", "sent"], ("failed", "not_on_whatsapp")),
        (["warning"], ("sent", None)),
    ],
)
def test_a_status_never_moves_backwards(
    owner, message, whatsapp, statuses, expected_outcome, is_batched
):
    whatsapp.scenarios[PHONE] = Scenario(statuses=statuses, is_batched=is_batched)
    run_worker(owner)

    whatsapp.report_statuses("800", whatsapp.messages[0])

    assert list_outcomes(owner, message) == [expected_outcome]


@pytest.mark.parametrize("status", ["delivered", "failed"])
def test_a_report_before_the_response_is_kept(owner, message, whatsapp, status):
    whatsapp.scenarios[PHONE] = Scenario(statuses=[status], is_reported_before_response=True)

    run_worker(owner)

    assert list_outcomes(owner, message)[0][0] == status


def test_a_report_resolves_an_unknown_outcome(owner, message, whatsapp, post_webhook):
    whatsapp.scenarios[PHONE] = Scenario(is_bad_gateway=True)
    run_worker(owner)

    post_webhook(*sign_status(whatsapp.messages[0], "sent"))

    assert list_outcomes(owner, message) == [("sent", None)]


def test_a_repeated_temporary_failure_causes_one_retry(owner, message, whatsapp, post_webhook):
    run_worker(owner)

    for _repetition in range(2):
        post_webhook(*sign_status(whatsapp.messages[0], "failed", 131056))
        make_queued_sends_due(owner)
        run_worker(owner)

    assert len(whatsapp.messages) == 2


def test_a_late_failure_does_not_undo_a_manual_retry(owner, message, whatsapp, post_webhook):
    run_worker(owner)
    failure = sign_status(whatsapp.messages[0], "failed")
    post_webhook(*failure)
    owner.post(f"/messages/{message['id']}/retry")
    run_worker(owner)

    post_webhook(*failure)

    assert list_outcomes(owner, message) == [("sent", None)]


def test_a_wrong_signature_changes_nothing(owner, message, whatsapp, post_webhook):
    run_worker(owner)

    response = post_webhook(*sign_status(whatsapp.messages[0], "failed", app_secret="other"))

    assert response.status_code == 403
    assert list_outcomes(owner, message) == [("sent", None)]


def test_another_workspaces_webhook_changes_nothing(owner, other_owner, message, whatsapp):
    run_worker(owner)
    body, headers = sign_status(whatsapp.messages[0], "failed")

    other_owner.post(connect_whatsapp(other_owner)["webhookUrl"], data=body, headers=headers)

    assert list_outcomes(owner, message) == [("sent", None)]


def test_a_report_about_an_unknown_message_is_acknowledged(post_webhook):
    foreign_message = {"id": "wamid.1", "to": PHONE, "biz_opaque_callback_data": "other-system"}

    assert post_webhook(*sign_status(foreign_message, "delivered")).status_code == 200


def test_a_malformed_notification_gets_400(post_webhook):
    assert post_webhook(*sign_notification("messages", {"statuses": 1})).status_code == 400


@pytest.mark.parametrize(
    ("reply", "expected_status"),
    [
        ({"text": {"body": "STOP"}}, "skipped"),
        ({"button": {"text": "ايقاف"}}, "skipped"),
        ({"text": {"body": "Where does the bus stop?"}}, "sent"),
    ],
)
def test_a_stop_reply_opts_the_guest_out(owner, message, post_webhook, reply, expected_status):
    post_webhook(*sign_notification("messages", {"messages": [{"from": PHONE[1:], **reply}]}))

    run_worker(owner)

    assert list_outcomes(owner, message)[0][0] == expected_status


def test_a_stop_reply_to_another_workspace_changes_nothing(owner, other_owner, message):
    reply = {"from": PHONE[1:], "text": {"body": "stop"}}
    body, headers = sign_notification("messages", {"messages": [reply]})

    other_owner.post(connect_whatsapp(other_owner)["webhookUrl"], data=body, headers=headers)
    run_worker(owner)

    assert list_outcomes(owner, message) == [("sent", None)]


def test_a_template_status_report_lists_the_templates_again(app, owner, whatsapp, post_webhook):
    next(item for item in whatsapp.templates if item["language"] == "en_US")["status"] = "PAUSED"

    post_webhook(*sign_notification("message_template_status_update", {"event": "PAUSED"}))
    run_job(app, refresh_whatsapp_accounts)

    assert find_whatsapp_template(owner)["status"] == "paused"
