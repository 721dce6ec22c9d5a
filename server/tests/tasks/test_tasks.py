from datetime import timedelta
from uuid import UUID

import pytest

from tarhab.core.clock import get_now
from tarhab.workspaces.models import Member
from tests.events.factories import create_event
from tests.support.api import add_member
from tests.support.statements import record_statements
from tests.tasks.factories import create_task, move_task


def build_due_time(day_count):
    return (get_now() + timedelta(days=day_count)).isoformat()


def list_titles(api, path, **query):
    return [task["title"] for task in api.get(path, **query)["items"]]


def test_a_new_task_is_todo_and_assigned_to_its_creator(owner, event_id):
    task = create_task(owner, event_id)
    assert (task["status"], task["assigneeId"]) == ("todo", owner.member_id)


def test_the_board_is_ordered_by_due_date_with_undated_tasks_last(owner, event_id):
    for title, due_at in [("Undated", None), ("Late", 5), ("Soon", 1)]:
        create_task(owner, event_id, title=title, dueAt=due_at and build_due_time(due_at))
    assert list_titles(owner, f"/events/{event_id}/tasks") == ["Soon", "Late", "Undated"]


def test_a_page_can_end_on_an_undated_task(owner, event_id):
    for title in ["First", "Second"]:
        create_task(owner, event_id, title=title)
    path = f"/events/{event_id}/tasks"
    assert list_titles(owner, path, cursor=owner.get(path, limit=1)["nextCursor"]) == ["Second"]


def test_my_tasks_are_my_open_tasks_of_every_event(owner, staff, event_id):
    create_task(owner, event_id, title="Mine")
    create_task(owner, create_event(owner)["id"], title="Mine elsewhere")
    create_task(owner, event_id, title="Theirs", assigneeId=staff.member_id)
    move_task(owner, create_task(owner, event_id, title="Finished"), "done")
    assert list_titles(owner, "/me/tasks") == ["Mine", "Mine elsewhere"]


def test_my_done_tasks_are_latest_first(owner, event_id):
    for title in ["First", "Second"]:
        move_task(owner, create_task(owner, event_id, title=title), "done")
    assert list_titles(owner, "/me/tasks", isDone="true") == ["Second", "First"]


def test_reopening_a_task_clears_its_completion_time(owner, event_id):
    task = move_task(owner, create_task(owner, event_id), "done")
    assert task["completedAt"] is not None
    assert move_task(owner, task, "todo")["completedAt"] is None


def test_staff_move_their_own_task(owner, staff, event_id):
    task = create_task(owner, event_id, assigneeId=staff.member_id)
    assert move_task(staff, task, "in_progress")["status"] == "in_progress"


def test_staff_cannot_move_the_task_of_someone_else(owner, staff, event_id):
    task = create_task(owner, event_id)
    assert staff.send("PATCH", f"/tasks/{task['id']}", {"status": "done"}).status_code == 403


def test_staff_cannot_remove_the_approval_flag_of_their_task(owner, staff, event_id):
    task = create_task(owner, event_id, assigneeId=staff.member_id, requiresApproval=True)
    response = staff.send("PATCH", f"/tasks/{task['id']}", {"requiresApproval": False})
    assert response.status_code == 403


def test_a_task_cannot_be_moved_to_rejected(owner, event_id):
    task = create_task(owner, event_id)
    assert owner.send("PATCH", f"/tasks/{task['id']}", {"status": "rejected"}).status_code == 422


def test_a_former_member_cannot_be_assigned(owner, staff, event_id):
    member_id = staff.member_id
    with owner.open_session() as session:
        session.get_one(Member, UUID(member_id)).user_id = None
    body = {"title": "Book the band", "assigneeId": member_id}
    assert owner.send("POST", f"/events/{event_id}/tasks", body).json["code"] == "former_member"


def test_a_deleted_task_leaves_the_board(owner, event_id):
    owner.delete(f"/tasks/{create_task(owner, event_id)['id']}")
    assert list_titles(owner, f"/events/{event_id}/tasks") == []


@pytest.mark.parametrize("path", ["/events/{event_id}/tasks", "/me/tasks"])
def test_the_statement_count_does_not_grow_with_the_list(app, owner, event_id, path):
    counts = []
    for _ in range(3):
        create_task(owner, event_id, assigneeId=add_member(owner, "staff").member_id)
        create_task(owner, create_event(owner)["id"])
        with record_statements(app) as statements:
            owner.get(path.format(event_id=event_id))
        counts.append(len(statements))
    assert counts[0] == counts[-1] <= 8
