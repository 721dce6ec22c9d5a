import pytest

from tests.support.concurrency import run_concurrently
from tests.tasks.factories import create_submitted_task, move_task


@pytest.fixture
def task(owner, staff, event_id):
    return create_submitted_task(owner, event_id, staff)


def test_finishing_a_flagged_task_submits_it(task):
    assert (task["status"], task["completedAt"]) == ("awaiting_approval", None)


def test_moving_a_submitted_task_to_done_does_not_approve_it(staff, task):
    assert move_task(staff, task, "done")["status"] == "awaiting_approval"


def test_approving_completes_the_task(owner, task):
    approved = owner.post(f"/tasks/{task['id']}/approve")
    assert (approved["status"], approved["isApprovalWaived"]) == ("done", False)


def test_rejecting_returns_the_task_with_the_reason(owner, task):
    rejected = owner.post(f"/tasks/{task['id']}/reject", {"reason": "Too dark"})
    assert (rejected["status"], rejected["rejectionReason"]) == ("rejected", "Too dark")


def test_a_rejection_needs_a_reason(owner, task):
    response = owner.send("POST", f"/tasks/{task['id']}/reject", {"reason": " "})
    assert list(response.json["fieldErrors"]) == ["reason"]


def test_submitting_again_clears_the_reason(owner, staff, task):
    owner.post(f"/tasks/{task['id']}/reject", {"reason": "Too dark"})
    submitted = move_task(staff, task, "done")
    assert (submitted["status"], submitted["rejectionReason"]) == ("awaiting_approval", None)


def test_a_manager_cannot_approve_their_own_task(owner, manager, event_id):
    task = create_submitted_task(owner, event_id, manager)
    assert manager.send("POST", f"/tasks/{task['id']}/approve").status_code == 403


def test_reassigning_a_submitted_task_withdraws_it(owner, manager, staff, event_id):
    task = create_submitted_task(owner, event_id, manager)
    reassigned = manager.patch(f"/tasks/{task['id']}", {"assigneeId": staff.member_id})
    assert reassigned["status"] == "in_progress"


def test_the_task_of_the_only_manager_needs_no_approval(owner, event_id):
    task = create_submitted_task(owner, event_id, owner)
    assert (task["status"], task["isApprovalWaived"]) == ("done", True)


def test_of_two_concurrent_decisions_only_one_counts(owner, manager, task):
    responses = run_concurrently(
        [
            lambda: owner.send("POST", f"/tasks/{task['id']}/approve"),
            lambda: manager.send("POST", f"/tasks/{task['id']}/reject", {"reason": "Too dark"}),
        ]
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
