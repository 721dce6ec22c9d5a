from datetime import timedelta
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import Select, delete, exists, func, select

from tarhab.accounts.models import User
from tarhab.accounts.sessions import list_memberships
from tarhab.adapters.smtp import Email
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import NotFoundError, RateLimitError, RuleError
from tarhab.core.records import Values, get_record, insert_record, lock_record
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.mail.jobs import queue_email, register_composer
from tarhab.mail.models import OutgoingEmail
from tarhab.mail.rendering import render_email
from tarhab.team.models import Invitation
from tarhab.workspaces.models import Member, Workspace, get_active_workspace
from tarhab.workspaces.operations import add_member

_EMAIL_KIND = "member_invitation"
_MAX_EMAILS_PER_HOUR = 100


def create_invitation(inviter: Member, values: Values) -> Invitation:
    lock_record(Workspace, inviter.workspace_id)
    email = values["email"]
    members = select(Member.id).join(User, User.id == Member.user_id).where(User.email == email)
    if db.session.scalar(select(exists(members))):
        raise RuleError("already_member", _("This person is already a member."), field="email")
    if db.session.scalar(select(Invitation.id).filter_by(email=email)):
        raise RuleError("already_invited", _("This person is already invited."), field="email")
    invitation = insert_record(Invitation(invited_by_id=inviter.id, **values))
    _send_invitation(invitation)
    return invitation


def resend_invitation(invitation_id: UUID) -> Invitation:
    invitation = lock_record(Invitation, invitation_id)
    _send_invitation(invitation)
    return invitation


def revoke_invitation(invitation_id: UUID) -> None:
    db.session.delete(lock_record(Invitation, invitation_id))


def list_received_invitations(user: User) -> list[Values]:
    statement = (
        _select_received(user)
        .add_columns(Member.display_name)
        .join(Member, Member.id == Invitation.invited_by_id)
        .order_by(Invitation.created_at)
    )
    return [
        {
            "id": invitation.id,
            "role": invitation.role,
            "workspace_name": workspace.name,
            "inviter_name": inviter_name,
        }
        for invitation, workspace, inviter_name in db.session.execute(statement)
    ]


def accept_invitation(user: User, invitation_id: UUID) -> Workspace:
    """Safe to repeat, because its response holds a token and so is never stored."""
    lock_record(User, user.id)
    for member, workspace in list_memberships(user):
        if member.invitation_id == invitation_id:
            return workspace
    invitation = _take_received(user, invitation_id)
    add_member(user, invitation.role).invitation_id = invitation_id
    return get_active_workspace()


def decline_invitation(user: User, invitation_id: UUID) -> None:
    _take_received(user, invitation_id)


def delete_received_invitations(user: User) -> None:
    db.session.execute(across_workspaces(delete(Invitation).filter_by(email=user.email)))


def _select_received(user: User) -> Select[Invitation, Workspace]:
    return across_workspaces(
        select(Invitation, Workspace)
        .join(Workspace, Workspace.id == Invitation.workspace_id)
        .where(Invitation.email == user.email, Workspace.deleted_at.is_(None))
    )


def _take_received(user: User, invitation_id: UUID) -> Invitation:
    """Delete and return the user's invitation, with its workspace active."""
    statement = _select_received(user).where(Invitation.id == invitation_id)
    row = db.session.execute(statement.with_for_update(of=Invitation)).one_or_none()
    if row is None:
        raise NotFoundError()
    invitation, workspace = row
    activate_workspace(workspace)
    db.session.delete(invitation)
    return invitation


def _send_invitation(invitation: Invitation) -> None:
    recent_emails = select(func.count(OutgoingEmail.id)).where(
        OutgoingEmail.kind == _EMAIL_KIND, OutgoingEmail.created_at > get_now() - timedelta(hours=1)
    )
    if db.session.execute(recent_emails).scalar_one() >= _MAX_EMAILS_PER_HOUR:
        raise RateLimitError(
            _("The limit is %(limit)d invitations an hour.", limit=_MAX_EMAILS_PER_HOUR)
        )
    invitation.sent_at = get_now()
    queue_email(_EMAIL_KIND, invitation.id)


@register_composer(_EMAIL_KIND)
def _compose_invitation_email(invitation_id: UUID) -> Email | None:
    invitation = db.session.get(Invitation, invitation_id)
    workspace = get_active_workspace()
    if invitation is None or workspace.deleted_at:
        return None
    with force_locale(workspace.locale):
        return render_email(
            "team/invitation",
            invitation.email,
            _("Join %(workspace)s on Tarhab", workspace=workspace.name),
            inviter=get_record(Member, invitation.invited_by_id).display_name,
            workspace=workspace.name,
            email=invitation.email,
        )
