"""Deleting a user. Their work stays in each workspace under an anonymous name."""

from dataclasses import dataclass
from uuid import UUID

from flask import current_app
from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import delete, or_, select

from tarhab.accounts.models import SignInCode, User
from tarhab.accounts.sessions import list_memberships
from tarhab.core.database import db
from tarhab.core.errors import RuleError
from tarhab.core.idempotency import StoredResponse, delete_responses_containing
from tarhab.core.records import get_record
from tarhab.core.tenancy import across_workspaces
from tarhab.team.invitations import delete_received_invitations
from tarhab.team.members import remove_member
from tarhab.workspaces.iteration import open_workspace_session
from tarhab.workspaces.models import Member, Role, Workspace


@dataclass(frozen=True)
class SoleOwnedWorkspace:
    id: UUID
    name: str
    other_members: list[Member]


def list_sole_owned_workspaces(user: User) -> list[SoleOwnedWorkspace]:
    """List the workspaces that `user` must transfer or delete before deleting their account."""
    workspaces = []
    for member, workspace in list_memberships(user):
        statement = select(Member).where(
            Member.workspace_id == workspace.id, Member.user_id != user.id
        )
        others = list(
            db.session.scalars(across_workspaces(statement.order_by(Member.display_name)))
        )
        if member.role == Role.OWNER and all(other.role != Role.OWNER for other in others):
            workspaces.append(SoleOwnedWorkspace(workspace.id, workspace.name, others))
    return workspaces


def delete_account(user: User) -> None:
    if list_sole_owned_workspaces(user):
        message = _("First transfer or delete each workspace of which you are the last owner.")
        raise RuleError("last_owner", message)
    memberships = select(Member.workspace_id, Member.id).where(
        or_(Member.user_id == user.id, Member.former_user_id == user.id)
    )
    for workspace_id, member_id in db.session.execute(across_workspaces(memberships)).all():
        # Each workspace commits on its own. If one fails, the user can repeat the request.
        with open_workspace_session(workspace_id) as workspace:
            _anonymize_member(workspace, member_id)
    delete_received_invitations(user)
    # The response to an invitation holds the address, in a workspace that may never be joined.
    mentions_email = StoredResponse.body.contains(_encode_json(user.email), autoescape=True)
    db.session.execute(across_workspaces(delete(StoredResponse).where(mentions_email)))
    db.session.execute(delete(SignInCode).filter_by(email=user.email))
    db.session.execute(delete(User).filter_by(id=user.id))


def _anonymize_member(workspace: Workspace, member_id: UUID) -> None:
    member = get_record(Member, member_id)
    if member.user_id is not None and workspace.deleted_at is None:
        remove_member(member_id)
    delete_responses_containing(str(member_id))
    # An approver appears in a response by name only.
    delete_responses_containing(_encode_json(member.display_name))
    with force_locale(workspace.locale):
        member.display_name = _("Former member")
    member.push_token = None


def _encode_json(text: str) -> str:
    """Return `text` as a response holds it. The quotes keep it from matching a longer value."""
    return current_app.json.dumps(text)
