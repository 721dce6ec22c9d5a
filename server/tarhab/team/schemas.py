from marshmallow import fields

from tarhab.core.fields import Choice, Email
from tarhab.core.schemas import CreateSchema, InputSchema, OutputSchema
from tarhab.workspaces.models import Role


class InvitationCreateSchema(CreateSchema):
    email = Email(required=True)
    role = Choice(Role, required=True)


class RoleChangeSchema(InputSchema):
    role = Choice(Role, required=True)


class MemberRemovalQuerySchema(InputSchema):
    reassign_to = fields.UUID()


class OwnershipTransferSchema(InputSchema):
    member_id = fields.UUID(required=True)


class InvitationSchema(OutputSchema):
    id = fields.UUID()
    email = fields.String()
    role = Choice(Role)
    sent_at = fields.AwareDateTime()


class TeamMemberSchema(OutputSchema):
    id = fields.UUID()
    display_name = fields.String()
    email = fields.String()
    role = Choice(Role)
    open_task_count = fields.Integer()


class TeamSchema(OutputSchema):
    members = fields.List(fields.Nested(TeamMemberSchema))
    invitations = fields.List(fields.Nested(InvitationSchema))


class ReceivedInvitationSchema(OutputSchema):
    id = fields.UUID()
    role = Choice(Role)
    workspace_name = fields.String()
    inviter_name = fields.String()


class ReceivedInvitationListSchema(OutputSchema):
    items = fields.List(fields.Nested(ReceivedInvitationSchema))
