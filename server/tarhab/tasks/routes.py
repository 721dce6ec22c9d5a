from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.pagination import Page
from tarhab.core.records import Values, get_record
from tarhab.core.schemas import PageQuerySchema
from tarhab.tasks import operations, schemas
from tarhab.tasks.models import Task
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("tasks", __name__)


@blueprint.get("/events/<uuid:event_id>/tasks")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.TaskPageSchema)
def list_event_tasks(query: Values, event_id: UUID) -> Page[Task]:
    """List an event's tasks by due date."""
    return operations.list_event_tasks(event_id, query)


@blueprint.post("/events/<uuid:event_id>/tasks")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.TaskCreateSchema)
@blueprint.response(201, schemas.TaskSchema)
def create_task(values: Values, event_id: UUID) -> Task:
    """Add a task to an event."""
    return operations.create_task(event_id, values, get_current_member())


@blueprint.get("/me/tasks")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.MyTaskQuerySchema, location="query")
@blueprint.response(200, schemas.TaskPageSchema)
def list_my_tasks(query: Values) -> Page[Task]:
    """List the caller's open tasks by due date, or their done tasks, latest first."""
    return operations.list_member_tasks(get_current_member(), query)


@blueprint.get("/tasks/<uuid:task_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.TaskSchema)
def get_task(task_id: UUID) -> Task:
    """Get a task."""
    return get_record(Task, task_id)


@blueprint.patch("/tasks/<uuid:task_id>")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.TaskPatchSchema)
@blueprint.response(200, schemas.TaskSchema)
def update_task(values: Values, task_id: UUID) -> Task:
    """Change or move a task. Staff can only set the status of their own tasks."""
    return operations.update_task(task_id, values, get_current_member())


@blueprint.delete("/tasks/<uuid:task_id>")
@require_roles(MANAGERS)
@blueprint.response(204)
def delete_task(task_id: UUID) -> None:
    """Delete a task."""
    operations.delete_task(task_id)


@blueprint.post("/tasks/<uuid:task_id>/approve")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.TaskSchema)
def approve_task(task_id: UUID) -> Task:
    """Approve a submitted task, which completes it."""
    return operations.approve_task(task_id, get_current_member())


@blueprint.post("/tasks/<uuid:task_id>/reject")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.TaskRejectionSchema)
@blueprint.response(200, schemas.TaskSchema)
def reject_task(values: Values, task_id: UUID) -> Task:
    """Send a submitted task back to its assignee with a reason."""
    return operations.reject_task(task_id, values["reason"], get_current_member())
