from uuid import UUID

import pytest

from tarhab.approvals.jobs import release_blocked_approvals
from tarhab.core.background import run_job
from tarhab.workspaces.models import Member, Role
from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.quotations.factories import apply_actions, create_quotation
from tests.support.api import add_member
from tests.support.statements import record_statements
from tests.tasks.factories import create_submitted_task


def submit_items(author):
    """Submit a quotation, an expense and a task of `author`, and return their paths."""
    event = create_event(author)
    quotation = apply_actions(author, create_quotation(author, eventId=event["id"]), "submit")
    expense = create_expense(author, event, amount="500")
    task = create_submitted_task(author, event["id"], author)
    return [f"/quotations/{quotation['id']}", f"/expenses/{expense['id']}", f"/tasks/{task['id']}"]


def list_statuses(api, paths):
    return [api.get(path)["status"] for path in paths]


def test_the_inbox_lists_every_kind_oldest_first(owner, manager):
    submit_items(manager)
    items = owner.get("/approvals")["items"]
    assert [(item["kind"], item["amount"]) for item in items] == [
        ("quotation", "2300.00"),
        ("expense", "500.00"),
        ("task", None),
    ]


def test_pages_continue_across_kinds(owner, manager):
    submit_items(manager)
    cursor = owner.get("/approvals", limit=2)["nextCursor"]
    assert [item["kind"] for item in owner.get("/approvals", cursor=cursor)["items"]] == ["task"]


def test_the_inbox_can_be_narrowed_to_one_event(owner, manager):
    submit_items(manager)
    task = create_submitted_task(manager, create_event(manager)["id"], manager)
    items = owner.get("/approvals", eventId=task["eventId"])["items"]
    assert [item["id"] for item in items] == [task["id"]]


def test_own_items_are_listed_but_cannot_be_approved(manager):
    submit_items(manager)
    assert [item["canApprove"] for item in manager.get("/approvals")["items"]] == [False] * 3


def test_the_count_covers_all_pages_and_leaves_out_own_items(owner, manager):
    submit_items(manager)
    submit_items(owner)
    assert owner.get("/approvals", limit=1)["actionableCount"] == 3


def test_decided_items_leave_the_inbox(owner, manager):
    for path in submit_items(manager):
        owner.post(f"{path}/approve")
    assert owner.get("/approvals")["items"] == []


def test_the_inbox_holds_nothing_of_another_workspace(manager, other_owner):
    submit_items(manager)
    assert other_owner.get("/approvals") == {"items": [], "nextCursor": None, "actionableCount": 0}


@pytest.mark.parametrize(("attribute", "value"), [("user_id", None), ("role", Role.STAFF)])
def test_items_are_released_when_their_only_approver_goes(app, owner, manager, attribute, value):
    paths = submit_items(owner)
    manager_id = UUID(manager.member_id)
    with owner.open_session() as session:
        setattr(session.get_one(Member, manager_id), attribute, value)

    run_job(app, release_blocked_approvals)

    assert list_statuses(owner, paths) == ["approved", "approved", "done"]


def test_items_stay_pending_while_an_approver_remains(app, owner, manager):
    paths = submit_items(manager)
    manager_id = UUID(manager.member_id)
    submit_items(owner)
    with owner.open_session() as session:
        session.get_one(Member, manager_id).user_id = None

    run_job(app, release_blocked_approvals)

    expected = ["pending_approval", "pending_approval", "awaiting_approval"]
    assert list_statuses(owner, paths) == expected


def test_the_statement_count_does_not_grow_with_the_inbox(app, owner):
    counts = []
    for _ in range(3):
        submit_items(add_member(owner, "manager"))
        with record_statements(app) as statements:
            owner.get("/approvals")
        counts.append(len(statements))
    assert counts[0] == counts[-1] <= 8
