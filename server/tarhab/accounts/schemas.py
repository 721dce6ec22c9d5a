from marshmallow import fields

from tarhab.core.fields import Choice, Email, NumericText, Text
from tarhab.core.i18n import Language
from tarhab.core.schemas import InputSchema, OutputSchema
from tarhab.workspaces.models import Role
from tarhab.workspaces.schemas import MemberSchema


class EmailCodeRequestSchema(InputSchema):
    email = Email(required=True)


class EmailCodeVerificationSchema(EmailCodeRequestSchema):
    code = NumericText(6, required=True)


class WorkspaceSwitchSchema(InputSchema):
    workspace_id = fields.UUID(required=True)


class ProfilePatchSchema(InputSchema):
    name = Text(100)
    locale = Choice(Language)
    push_token = Text(500, allow_none=True)


class TokenSchema(OutputSchema):
    token = fields.String()


class MembershipSchema(OutputSchema):
    workspace_id = fields.UUID()
    workspace_name = fields.String()
    role = Choice(Role)


class ProfileSchema(OutputSchema):
    id = fields.UUID()
    email = fields.String()
    name = fields.String(allow_none=True)
    locale = Choice(Language)
    member = fields.Nested(MemberSchema, allow_none=True)
    memberships = fields.List(fields.Nested(MembershipSchema))
