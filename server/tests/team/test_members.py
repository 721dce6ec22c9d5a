import pytest

from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.support.api import Api, add_member
from tests.support.concurrency import run_concurrently
from tests.tasks.factories import create_submitted_task, create_task


def create_assigned_task(owner, assignee):
    return create_task(owner, create_event(owner)["id"], assigneeId=assignee.member_id)


def rejoin_workspace(owner, member, role):
    """`member` leaves, and accepts a new invitation. Return their new client."""
    user = Api(owner.app, member.post("/workspace/leave")["token"])
    invitation = owner.post("/invitations", {"email": user.get("/me")["email"], "role": role})
    return Api(owner.app, user.post(f"/me/invitations/{invitation['id']}/accept")["token"])


def count_open_tasks(owner):
    return {member["id"]: member["openTaskCount"] for member in owner.get("/team")["members"]}


def test_a_new_role_applies_at_once(owner, staff):
    owner.patch(f"/members/{staff.member_id}", {"role": "manager"})

    assert staff.get("/me")["member"]["role"] == "manager"


def test_a_removed_member_loses_access_at_once(owner, staff):
    owner.delete(f"/members/{staff.member_id}")

    assert staff.send("GET", "/events").json["code"] == "membership_revoked"


def test_open_tasks_of_a_removed_member_go_to_the_chosen_member(owner, manager, staff):
    create_assigned_task(owner, staff)

    owner.delete(f"/members/{staff.member_id}?reassignTo={manager.member_id}")

    assert count_open_tasks(owner) == {owner.member_id: 0, manager.member_id: 1}


def test_open_tasks_of_a_leaving_member_go_to_the_owner(owner, staff):
    create_assigned_task(owner, staff)

    staff.post("/workspace/leave")

    assert count_open_tasks(owner) == {owner.member_id: 1}


def test_a_leaving_member_stays_signed_in(app, staff):
    token = staff.post("/workspace/leave")["token"]

    assert Api(app, token).get("/me")["memberships"] == []


def test_open_invitations_of_a_removed_owner_are_revoked(owner):
    second_owner = add_member(owner, "owner")
    second_owner.post("/invitations", {"email": "friend@example.com", "role": "owner"})

    owner.delete(f"/members/{second_owner.member_id}")

    assert owner.get("/team")["invitations"] == []


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PATCH", "/members/{}", {"role": "manager"}),
        ("DELETE", "/members/{}", None),
        ("POST", "/workspace/leave", None),
    ],
)
def test_the_last_owner_stays_an_owner(owner, manager, method, path, body):
    assert owner.send(method, path.format(owner.member_id), body).json["code"] == "last_owner"


def test_two_owners_leaving_at_once_leave_one(owner):
    owners = [owner, add_member(owner, "owner")]

    responses = run_concurrently(
        [lambda api=api: api.send("POST", "/workspace/leave") for api in owners]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_transferring_ownership_swaps_the_roles(owner, manager):
    path = f"/workspaces/{owner.get('/workspace')['id']}/transfer-ownership"

    owner.post(path, {"memberId": manager.member_id})

    assert [api.get("/me")["member"]["role"] for api in (owner, manager)] == ["manager", "owner"]


def test_an_item_is_approved_when_its_only_approver_is_removed(owner, manager):
    expense = create_expense(owner)

    owner.delete(f"/members/{manager.member_id}")

    assert owner.get(f"/expenses/{expense['id']}")["status"] == "approved"


def test_a_submitted_task_of_a_removed_member_is_reopened_and_not_approved(owner, staff):
    task = create_submitted_task(owner, create_event(owner)["id"], staff)

    owner.delete(f"/members/{staff.member_id}")

    assert owner.get(f"/tasks/{task['id']}")["status"] == "in_progress"


def test_a_manager_of_another_workspace_is_not_an_approver(owner, other_owner):
    assert create_expense(owner)["status"] == "approved"


def test_a_returning_member_cannot_approve_their_earlier_expense(owner, staff):
    expense = create_expense(staff, create_event(owner))

    manager = rejoin_workspace(owner, staff, "manager")

    assert manager.send("POST", f"/expenses/{expense['id']}/approve").status_code == 403


def test_a_returning_member_has_the_invited_role(owner, manager):
    assert rejoin_workspace(owner, manager, "staff").get("/me")["member"]["role"] == "staff"


def test_ownership_cannot_be_transferred_to_oneself(owner):
    add_member(owner, "owner")
    path = f"/workspaces/{owner.get('/workspace')['id']}/transfer-ownership"

    response = owner.send("POST", path, {"memberId": owner.member_id})

    assert list(response.json["fieldErrors"]) == ["memberId"]


def test_a_demoted_owner_can_no_longer_bring_in_an_owner(owner):
    second_owner = add_member(owner, "owner")
    for role in ("owner", "staff"):
        second_owner.post("/invitations", {"email": f"{role}@example.com", "role": role})

    owner.patch(f"/members/{second_owner.member_id}", {"role": "staff"})

    assert [invitation["role"] for invitation in owner.get("/team")["invitations"]] == ["staff"]
