from uuid import UUID

import pytest

from tarhab.core.clock import get_now
from tarhab.guests.models import Guest
from tests.events.factories import create_event
from tests.guests.factories import create_guest
from tests.messaging.factories import (
    build_message,
    create_template,
    list_sends,
    send_message,
)
from tests.registration.factories import create_ticket_type
from tests.support.statements import record_statements


def create_email_guest(owner, event_id, name, **columns):
    guest = create_guest(owner, event_id, name=name, email=f"{name}@example.com")
    with owner.open_session() as session:
        record = session.get_one(Guest, UUID(guest["id"]))
        for column, value in columns.items():
            setattr(record, column, value)
    return guest


def list_names(owner, message):
    return [send["guestName"] for send in list_sends(owner, message)]


@pytest.mark.parametrize(
    ("audience", "expected_names"),
    [("all", ["Amal", "Badr"]), ("checked_in", ["Amal"]), ("not_checked_in", ["Badr"])],
)
def test_an_audience_selects_by_check_in(owner, event_id, audience, expected_names):
    create_email_guest(owner, event_id, "Amal", checked_in_at=get_now())
    create_email_guest(owner, event_id, "Badr")

    assert list_names(owner, send_message(owner, event_id, audience=audience)) == expected_names


def test_an_audience_selects_by_ticket_type(owner, event_id):
    create_email_guest(owner, event_id, "Amal")
    ticket_type_id = create_ticket_type(owner, event_id)["id"]
    create_guest(owner, event_id, name="Badr", email="b@example.com", ticketTypeId=ticket_type_id)

    message = send_message(owner, event_id, audience="ticket_type", ticketTypeId=ticket_type_id)

    assert list_names(owner, message) == ["Badr"]


def test_cancelled_guests_and_other_events_are_left_out(owner, event_id):
    create_email_guest(owner, event_id, "Amal")
    owner.post(f"/guests/{create_email_guest(owner, event_id, 'Badr')['id']}/cancel")
    create_email_guest(owner, create_event(owner)["id"], "Dana")

    assert list_names(owner, send_message(owner, event_id)) == ["Amal"]


@pytest.fixture
def selection(owner, event_id):
    """An email to one opted-out guest, one recipient, and one guest without an address."""
    create_email_guest(owner, event_id, "Amal", opted_out_at=get_now())
    create_email_guest(owner, event_id, "Badr")
    create_guest(owner, event_id, name="Dana")
    return {"templateId": create_template(owner)["id"], "audience": "all"}


def test_the_preview_counts_recipients_and_each_skip_reason(owner, event_id, selection):
    preview = owner.get(f"/events/{event_id}/messages/preview", **selection)

    assert (preview["audienceCount"], preview["sendCount"]) == (3, 1)
    assert preview["skipCounts"] == [
        {"reason": "No email address", "count": 1},
        {"reason": "Opted out of messages", "count": 1},
    ]


def test_the_preview_uses_a_guest_who_gets_the_message(owner, event_id, selection):
    preview = owner.get(f"/events/{event_id}/messages/preview", **selection)

    assert preview["values"]["guestName"] == "Badr"


def test_skipped_guests_are_listed_with_their_reason(owner, event_id, selection):
    skipped = owner.get(f"/events/{event_id}/messages/skipped-guests", **selection)["items"]

    assert [(guest["name"], guest["reason"]) for guest in skipped] == [
        ("Amal", "Opted out of messages"),
        ("Dana", "No email address"),
    ]


def test_the_log_is_filtered_by_status_and_name(owner, event_id, selection):
    message = send_message(owner, event_id, selection["templateId"])

    sends = list_sends(owner, message, status="skipped", search="dan")

    assert [send["guestName"] for send in sends] == ["Dana"]


def test_sending_needs_the_consent_confirmation(owner, event_id, selection):
    body = build_message(selection["templateId"], consentConfirmed=False)

    response = owner.send("POST", f"/events/{event_id}/messages", body)

    assert list(response.json["fieldErrors"]) == ["consentConfirmed"]


def test_a_message_that_nobody_would_get_is_refused(owner, event_id):
    create_guest(owner, event_id)
    body = build_message(create_template(owner)["id"])

    assert owner.send("POST", f"/events/{event_id}/messages", body).json["code"] == "no_recipients"


def test_a_repeated_request_queues_one_message(owner, event_id, selection):
    for _attempt in range(2):
        owner.post(
            f"/events/{event_id}/messages",
            build_message(selection["templateId"]),
            headers={"Idempotency-Key": "5ad00000-0000-4000-8000-000000000009"},
        )

    assert len(owner.get(f"/events/{event_id}/messages")["items"]) == 1


def test_every_recipient_is_queued_by_one_statement(app, owner, event_id, selection):
    with record_statements(app) as statements:
        send_message(owner, event_id, selection["templateId"])

    assert sum(statement.startswith("INSERT INTO message_sends") for statement in statements) == 1
