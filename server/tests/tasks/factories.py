def create_task(api, event_id, **overrides):
    return api.post(f"/events/{event_id}/tasks", {"title": "Stage lighting check", **overrides})


def move_task(api, task, status):
    return api.patch(f"/tasks/{task['id']}", {"status": status})


def create_submitted_task(api, event_id, assignee, **overrides):
    """`api` creates a task that requires approval, and the `assignee` client finishes it."""
    task = create_task(
        api, event_id, assigneeId=assignee.member_id, requiresApproval=True, **overrides
    )
    return move_task(assignee, task, "done")
