from tests.support.matrix import ALL_ROLES, MANAGERS, Operation
from tests.tasks.factories import create_task

RECORDS = {
    "task_id": lambda owner, ids: create_task(owner, ids["event_id"])["id"],
    "assignee_id": lambda owner, ids: owner.member_id,
}

OPERATIONS = {
    "GET /events/{event_id}/tasks": Operation(ALL_ROLES),
    "POST /events/{event_id}/tasks": Operation(
        MANAGERS, body=lambda ids: {"title": "Book the band", "assigneeId": ids["assignee_id"]}
    ),
    "GET /me/tasks": Operation(ALL_ROLES),
    "GET /tasks/{task_id}": Operation(ALL_ROLES),
    "PATCH /tasks/{task_id}": Operation(
        ALL_ROLES, body=lambda ids: {"assigneeId": ids["assignee_id"]}
    ),
    "DELETE /tasks/{task_id}": Operation(MANAGERS),
    "POST /tasks/{task_id}/approve": Operation(MANAGERS),
    "POST /tasks/{task_id}/reject": Operation(MANAGERS, body=lambda ids: {"reason": "Incomplete"}),
}
