from datetime import UTC, datetime
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import Select, func, select
from sqlalchemy.orm import joinedload

from tarhab.approvals.rules import approve_item, reject_item, reset_approval, submit_item
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import ForbiddenError, InvalidInputError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.events.models import Event
from tarhab.tasks.models import Task, TaskStatus
from tarhab.workspaces.models import Member

_FINISHED_STATUSES = (TaskStatus.AWAITING_APPROVAL, TaskStatus.DONE)
# A task with no due date sorts after all the others.
_DUE_DATE_ORDER = [
    func.coalesce(Task.due_at, datetime(9000, 1, 1, tzinfo=UTC)),
    Task.created_at,
    Task.id,
]


def list_event_tasks(event_id: UUID, query: Values) -> Page[Task]:
    event = get_record(Event, event_id)
    return fetch_page(_select_tasks().where(Task.event_id == event.id), _DUE_DATE_ORDER, query)


def list_member_tasks(member: Member, query: Values) -> Page[Task]:
    statement = _select_tasks().where(Task.assignee_id == member.id)
    if query["is_done"]:
        statement = statement.where(Task.status == TaskStatus.DONE)
        return fetch_page(statement, [Task.completed_at, Task.id], query, descending=True)
    return fetch_page(statement.where(Task.status != TaskStatus.DONE), _DUE_DATE_ORDER, query)


def create_task(event_id: UUID, values: Values, member: Member) -> Task:
    """The task is assigned to `member` unless `values` names an assignee."""
    event = get_record(Event, event_id)
    assignee = _get_assignee(values.get("assignee_id", member.id))
    return insert_record(Task(**values, event=event, assignee=assignee))


def update_task(task_id: UUID, values: Values, member: Member) -> Task:
    task = lock_record(Task, task_id)
    is_moving_own_task = task.assignee_id == member.id and values.keys() <= {"status"}
    if not member.is_manager and not is_moving_own_task:
        raise ForbiddenError(_("You can only move the tasks assigned to you."))

    status = values.pop("status", None)
    previous_terms = (task.assignee_id, task.requires_approval)
    if values.get("assignee_id", task.assignee_id) != task.assignee_id:
        task.assignee = _get_assignee(values["assignee_id"])
    assign_values(task, values)
    # Otherwise a manager could hand their submitted task to someone else, then approve it.
    are_terms_changed = (task.assignee_id, task.requires_approval) != previous_terms
    if are_terms_changed and task.status == TaskStatus.AWAITING_APPROVAL:
        _reopen_task(task, TaskStatus.IN_PROGRESS)
    if status:
        move_task(task, status, member)
    return task


def move_task(task: Task, status: TaskStatus, member: Member) -> None:
    """Either finished `status` leads to the one that the task's approval flag calls for."""
    if status == TaskStatus.REJECTED:
        raise InvalidInputError({"status": _("A task is rejected from Approvals, with a reason.")})
    if status not in _FINISHED_STATUSES:
        _reopen_task(task, status)
    elif task.status not in _FINISHED_STATUSES:
        _finish_task(task, member)


def complete_task(task: Task) -> None:
    task.status = TaskStatus.DONE
    task.completed_at = get_now()


def delete_task(task_id: UUID) -> None:
    db.session.delete(lock_record(Task, task_id))


def approve_task(task_id: UUID, member: Member) -> Task:
    task = _lock_submitted_task(task_id)
    approve_item(task, member, task.author_ids)
    complete_task(task)
    return task


def reject_task(task_id: UUID, reason: str, member: Member) -> Task:
    task = _lock_submitted_task(task_id)
    reject_item(task, member, task.author_ids, reason)
    task.status = TaskStatus.REJECTED
    return task


def _select_tasks() -> Select[Task]:
    return select(Task).options(
        joinedload(Task.event).load_only(Event.name, Event.timezone),
        joinedload(Task.assignee).load_only(Member.display_name),
    )


def _get_assignee(member_id: UUID) -> Member:
    assignee = get_record(Member, member_id)
    if assignee.user_id is None:
        message = _("This person is no longer a member of the workspace.")
        raise RuleError("former_member", message, field="assigneeId")
    return assignee


def _finish_task(task: Task, member: Member) -> None:
    reset_approval(task)
    if task.requires_approval and not submit_item(task, member, task.author_ids):
        task.status = TaskStatus.AWAITING_APPROVAL
    else:
        complete_task(task)


def _reopen_task(task: Task, status: TaskStatus) -> None:
    reset_approval(task)
    task.status = status
    task.completed_at = None


def _lock_submitted_task(task_id: UUID) -> Task:
    task = lock_record(Task, task_id)
    if task.status != TaskStatus.AWAITING_APPROVAL:
        raise RuleError("not_awaiting_approval", _("This task is no longer awaiting approval."))
    return task
