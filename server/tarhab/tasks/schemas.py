from marshmallow import fields

from tarhab.core.fields import Choice, Instant, Text
from tarhab.core.schemas import (
    CreateSchema,
    InputSchema,
    OutputSchema,
    PageQuerySchema,
    PageSchema,
    PatchSchema,
)
from tarhab.events.schemas import EventSummarySchema
from tarhab.tasks.models import TaskStatus


class TaskFields:
    title = Text(required=True)
    assignee_id = fields.UUID()
    due_at = Instant(allow_none=True)
    requires_approval = fields.Boolean()


class TaskCreateSchema(TaskFields, CreateSchema):
    pass


class TaskPatchSchema(TaskFields, PatchSchema):
    status = Choice(TaskStatus)


class TaskRejectionSchema(InputSchema):
    reason = Text(500, multiline=True, required=True)


class MyTaskQuerySchema(PageQuerySchema):
    is_done = fields.Boolean(load_default=False)


class AssigneeSchema(OutputSchema):
    id = fields.UUID()
    display_name = fields.String()


class TaskSchema(TaskFields, OutputSchema):
    id = fields.UUID()
    event_id = fields.UUID()
    event = fields.Nested(EventSummarySchema)
    assignee = fields.Nested(AssigneeSchema)
    status = Choice(TaskStatus)
    completed_at = fields.AwareDateTime(allow_none=True)
    rejection_reason = fields.String(allow_none=True)
    is_approval_waived = fields.Boolean()


class TaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(TaskSchema))
