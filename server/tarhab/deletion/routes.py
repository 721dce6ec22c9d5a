from uuid import UUID

from flask_smorest import Blueprint
from marshmallow import fields

from tarhab.accounts.access import get_principal, require_user
from tarhab.accounts.schemas import TokenSchema
from tarhab.accounts.sessions import create_token
from tarhab.core.records import Values
from tarhab.core.schemas import NamedRecordSchema, OutputSchema
from tarhab.deletion import accounts, workspaces
from tarhab.team.members import activate_owned_workspace
from tarhab.workspaces.schemas import MemberSchema

blueprint = Blueprint("deletion", __name__)


class SoleOwnedWorkspaceSchema(NamedRecordSchema):
    other_members = fields.List(fields.Nested(MemberSchema))


class SoleOwnedWorkspaceListSchema(OutputSchema):
    items = fields.List(fields.Nested(SoleOwnedWorkspaceSchema))


@blueprint.get("/me/sole-owned-workspaces")
@require_user
@blueprint.response(200, SoleOwnedWorkspaceListSchema)
def list_sole_owned_workspaces() -> Values:
    """List the workspaces that must be transferred or deleted before the account can be."""
    return {"items": accounts.list_sole_owned_workspaces(get_principal().user)}


@blueprint.delete("/me")
@require_user
@blueprint.response(204)
def delete_account() -> None:
    """Delete the user's account and every membership."""
    accounts.delete_account(get_principal().user)


@blueprint.delete("/workspaces/<uuid:workspace_id>")
@require_user
@blueprint.response(200, TokenSchema)
def delete_workspace(workspace_id: UUID) -> Values:
    """Delete a workspace that the user owns, and get a token that stays valid."""
    principal = get_principal()
    activate_owned_workspace(principal.user, workspace_id)
    workspaces.delete_workspace(principal.user)
    open_id = principal.workspace.id if principal.workspace else None
    return {"token": create_token(principal.session, None if open_id == workspace_id else open_id)}
