from marshmallow import fields

from tarhab.approvals.inbox import ApprovalKind
from tarhab.core.fields import Choice, Money
from tarhab.core.schemas import OutputSchema, PageQuerySchema, PageSchema


class ApprovalQuerySchema(PageQuerySchema):
    event_id = fields.UUID()


class ApprovalSchema(OutputSchema):
    """`id` is the id of the quotation, expense or task."""

    kind = Choice(ApprovalKind)
    id = fields.UUID()
    title = fields.String()
    amount = Money(allow_none=True)
    event_id = fields.UUID()
    event_name = fields.String()
    author_id = fields.UUID()
    author_name = fields.String()
    can_approve = fields.Boolean()


class ApprovalPageSchema(PageSchema):
    items = fields.List(fields.Nested(ApprovalSchema))
    actionable_count = fields.Integer()
