from datetime import timedelta

import pytest

from tests.invoices.factories import build_line
from tests.quotations.factories import apply_actions, create_accepted_quotation, create_quotation

PAST_DEFAULT_VALIDITY = timedelta(days=15)


def send_action(api, quotation, action, body=None):
    return api.send("POST", f"/quotations/{quotation['id']}/{action}", body)


def get_status(api, quotation):
    return api.get(f"/quotations/{quotation['id']}")["status"]


@pytest.fixture
def pending_quotation(manager):
    return apply_actions(manager, create_quotation(manager), "submit")


@pytest.fixture
def sent_quotation(owner):
    return apply_actions(owner, create_quotation(owner), "submit", "send")


def test_the_only_manager_needs_no_approval(owner, staff):
    quotation = apply_actions(owner, create_quotation(owner), "submit")

    assert (quotation["status"], quotation["approverName"]) == ("approved", None)


def test_another_manager_approves_a_submitted_quotation(owner, pending_quotation):
    quotation = apply_actions(owner, pending_quotation, "approve")

    assert quotation["status"] == "approved"
    assert quotation["approverName"] == owner.get("/me")["member"]["displayName"]


def test_an_author_cannot_approve_their_own_quotation(manager, pending_quotation):
    assert send_action(manager, pending_quotation, "approve").status_code == 403


def test_can_approve_is_true_only_for_another_manager(owner, pending_quotation):
    assert pending_quotation["canApprove"] is False
    assert owner.get(f"/quotations/{pending_quotation['id']}")["canApprove"] is True


def test_a_quotation_awaiting_approval_cannot_be_sent(manager, pending_quotation):
    assert send_action(manager, pending_quotation, "send").json["code"] == "wrong_status"


def test_an_approver_rejection_returns_it_to_draft_with_the_reason(owner, pending_quotation):
    quotation = send_action(owner, pending_quotation, "reject", {"reason": "Too low"}).json

    assert (quotation["status"], quotation["rejectionReason"]) == ("draft", "Too low")


def test_an_approver_rejection_needs_a_reason(owner, pending_quotation):
    response = send_action(owner, pending_quotation, "reject", {"reason": " "})

    assert list(response.json["fieldErrors"]) == ["reason"]


def test_withdrawing_returns_it_to_draft(manager, pending_quotation):
    assert apply_actions(manager, pending_quotation, "withdraw")["status"] == "draft"


def test_a_client_declining_sets_it_to_rejected(owner, sent_quotation):
    quotation = send_action(owner, sent_quotation, "decline", {"reason": "Over budget"}).json

    assert (quotation["status"], quotation["declineReason"]) == ("rejected", "Over budget")


def test_editing_resets_the_approval(owner, sent_quotation):
    quotation = owner.patch(f"/quotations/{sent_quotation['id']}", {"lines": [build_line(qty="3")]})

    assert quotation["total"] == "3450.00"
    assert (quotation["status"], quotation["approvedAt"]) == ("draft", None)


def test_saving_without_a_change_keeps_the_status(owner, sent_quotation):
    body = {"lines": [build_line(unitPrice="1000.00")], "notes": None}

    assert owner.patch(f"/quotations/{sent_quotation['id']}", body)["status"] == "sent"


def test_a_sent_quotation_is_valid_through_its_last_day(owner, sent_quotation, time_machine):
    time_machine.move_to(f"{sent_quotation['validUntil']}T23:59:00+03:00")

    assert get_status(owner, sent_quotation) == "sent"


def test_a_sent_quotation_expires_after_its_last_day(owner, sent_quotation, time_machine):
    time_machine.move_to(PAST_DEFAULT_VALIDITY)

    assert get_status(owner, sent_quotation) == "expired"
    assert len(owner.get("/quotations", status="expired")["items"]) == 1
    assert owner.get("/quotations", status="sent")["items"] == []


def test_an_expired_quotation_cannot_be_accepted(owner, sent_quotation, time_machine):
    time_machine.move_to(PAST_DEFAULT_VALIDITY)

    assert send_action(owner, sent_quotation, "accept").json["code"] == "quotation_expired"


def test_an_accepted_quotation_does_not_expire(owner, time_machine):
    quotation = create_accepted_quotation(owner)
    time_machine.move_to(PAST_DEFAULT_VALIDITY)

    assert send_action(owner, quotation, "convert").status_code == 201


def test_a_duplicate_is_a_draft_with_the_next_number_and_the_same_lines(owner, sent_quotation):
    duplicate = apply_actions(owner, sent_quotation, "duplicate")

    assert (duplicate["number"], duplicate["status"]) == ("QUO-00002", "draft")
    assert duplicate["lines"] == sent_quotation["lines"]
