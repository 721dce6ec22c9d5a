from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, get_principal, require_roles, require_user
from tarhab.accounts.schemas import TokenSchema
from tarhab.accounts.sessions import create_token
from tarhab.core.records import Values
from tarhab.team import invitations, members, schemas
from tarhab.team.models import Invitation
from tarhab.workspaces.models import ALL_ROLES, OWNERS, Member
from tarhab.workspaces.schemas import MemberSchema, WorkspaceWithTokenSchema

blueprint = Blueprint("team", __name__)


@blueprint.get("/team")
@require_roles(OWNERS)
@blueprint.response(200, schemas.TeamSchema)
def get_team() -> Values:
    """Get the members with their email addresses, and the open invitations."""
    return members.get_team()


@blueprint.patch("/members/<uuid:member_id>")
@require_roles(OWNERS)
@blueprint.arguments(schemas.RoleChangeSchema)
@blueprint.response(200, MemberSchema)
def change_role(values: Values, member_id: UUID) -> Member:
    """Change a member's role."""
    return members.change_role(member_id, values["role"])


@blueprint.delete("/members/<uuid:member_id>")
@require_roles(OWNERS)
@blueprint.arguments(schemas.MemberRemovalQuerySchema, location="query")
@blueprint.response(204)
def remove_member(query: Values, member_id: UUID) -> None:
    """Remove a member. Their open tasks go to `reassignTo`, by default to an owner."""
    members.remove_member(member_id, query.get("reassign_to"))


@blueprint.post("/workspace/leave")
@require_roles(ALL_ROLES, store_response=False)
@blueprint.response(200, TokenSchema)
def leave_workspace() -> Values:
    """Leave the workspace, and get a token that names none."""
    members.remove_member(get_current_member().id)
    return {"token": create_token(get_principal().session, None)}


@blueprint.post("/workspaces/<uuid:workspace_id>/transfer-ownership")
@require_user
@blueprint.arguments(schemas.OwnershipTransferSchema)
@blueprint.response(204)
def transfer_ownership(values: Values, workspace_id: UUID) -> None:
    """Make a member the owner of one of the user's workspaces, and the user a manager."""
    owner = members.activate_owned_workspace(get_principal().user, workspace_id)
    members.transfer_ownership(owner, values["member_id"])


@blueprint.post("/invitations")
@require_roles(OWNERS)
@blueprint.arguments(schemas.InvitationCreateSchema)
@blueprint.response(201, schemas.InvitationSchema)
def create_invitation(values: Values) -> Invitation:
    """Invite someone by email."""
    return invitations.create_invitation(get_current_member(), values)


@blueprint.post("/invitations/<uuid:invitation_id>/resend")
@require_roles(OWNERS)
@blueprint.response(200, schemas.InvitationSchema)
def resend_invitation(invitation_id: UUID) -> Invitation:
    """Email an invitation again."""
    return invitations.resend_invitation(invitation_id)


@blueprint.delete("/invitations/<uuid:invitation_id>")
@require_roles(OWNERS)
@blueprint.response(204)
def revoke_invitation(invitation_id: UUID) -> None:
    """Revoke an invitation."""
    invitations.revoke_invitation(invitation_id)


@blueprint.get("/me/invitations")
@require_user
@blueprint.response(200, schemas.ReceivedInvitationListSchema)
def list_received_invitations() -> Values:
    """List the invitations to the user's email address."""
    return {"items": invitations.list_received_invitations(get_principal().user)}


@blueprint.post("/me/invitations/<uuid:invitation_id>/accept")
@require_user
@blueprint.response(200, WorkspaceWithTokenSchema)
def accept_invitation(invitation_id: UUID) -> Values:
    """Join the workspace, and get a token for it."""
    principal = get_principal()
    workspace = invitations.accept_invitation(principal.user, invitation_id)
    return {"token": create_token(principal.session, workspace.id), "workspace": workspace}


@blueprint.post("/me/invitations/<uuid:invitation_id>/decline")
@require_user
@blueprint.response(204)
def decline_invitation(invitation_id: UUID) -> None:
    """Decline an invitation."""
    invitations.decline_invitation(get_principal().user, invitation_id)
