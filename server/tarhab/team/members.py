"""Changes to membership. Each takes the workspace's row lock, so an owner always remains."""

from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import delete, func, select

from tarhab.accounts.models import User
from tarhab.accounts.sessions import list_memberships
from tarhab.approvals.operations import release_items_without_approver
from tarhab.core.database import db
from tarhab.core.errors import ForbiddenError, InvalidInputError, NotFoundError, RuleError
from tarhab.core.idempotency import StoredResponse
from tarhab.core.records import Values, lock_record
from tarhab.core.tenancy import activate_workspace, get_workspace_id
from tarhab.tasks.models import Task, TaskStatus
from tarhab.tasks.operations import update_task
from tarhab.team.models import Invitation
from tarhab.workspaces.models import Member, Role, Workspace


def get_team() -> Values:
    open_task_count = (
        select(func.count(Task.id))
        .where(Task.assignee_id == Member.id, Task.status != TaskStatus.DONE)
        .scalar_subquery()
    )
    members = (
        select(Member.id, Member.display_name, Member.role, User.email)
        .add_columns(open_task_count.label("open_task_count"))
        .join(User, User.id == Member.user_id)
        .order_by(Member.display_name)
    )
    return {
        "members": db.session.execute(members).mappings().all(),
        "invitations": db.session.scalars(select(Invitation).order_by(Invitation.email)).all(),
    }


def activate_owned_workspace(user: User, workspace_id: UUID) -> Member:
    """Activate a workspace that `user` owns, whichever one their token names."""
    for member, workspace in list_memberships(user):
        if workspace.id == workspace_id:
            if member.role != Role.OWNER:
                raise ForbiddenError()
            activate_workspace(workspace)
            return member
    raise NotFoundError()


def change_role(member_id: UUID, role: Role) -> Member:
    member = _lock_current_member(member_id)
    if role != Role.OWNER:
        _get_other_owner(member)
        # Otherwise they could regain ownership through an address that they had invited.
        db.session.execute(delete(Invitation).filter_by(invited_by_id=member.id, role=Role.OWNER))
    member.role = role
    release_items_without_approver()
    return member


def transfer_ownership(owner: Member, successor_id: UUID) -> None:
    """Make the successor an owner, and `owner` a manager."""
    if successor_id == owner.id:
        raise InvalidInputError({"memberId": _("Choose another member as the new owner.")})
    change_role(successor_id, Role.OWNER)
    change_role(owner.id, Role.MANAGER)


def remove_member(member_id: UUID, assignee_id: UUID | None = None) -> Member:
    """End a membership. Open tasks go to `assignee_id`, by default to an owner."""
    member = _lock_current_member(member_id)
    other_owner = _get_other_owner(member)
    assignee = _lock_current_member(assignee_id) if assignee_id else other_owner
    if assignee is member:
        raise InvalidInputError({"reassignTo": _("Choose another member to take over the tasks.")})
    _reassign_open_tasks(member, assignee, other_owner)
    # An invitation carries its sender's authority, which ends here.
    db.session.execute(delete(Invitation).filter_by(invited_by_id=member.id))
    db.session.execute(delete(StoredResponse).filter_by(user_id=member.user_id))
    member.former_user_id, member.user_id = member.user_id, None
    member.push_token = None
    release_items_without_approver()
    return member


def _reassign_open_tasks(member: Member, assignee: Member, owner: Member) -> None:
    """`update_task` withdraws a submitted task, which would otherwise pass as the assignee's."""
    is_open = (Task.assignee_id == member.id) & (Task.status != TaskStatus.DONE)
    for task_id in db.session.scalars(select(Task.id).where(is_open).with_for_update()).all():
        update_task(task_id, {"assignee_id": assignee.id}, owner)


def _lock_current_member(member_id: UUID) -> Member:
    lock_record(Workspace, get_workspace_id())
    member = lock_record(Member, member_id)
    if member.user_id is None:
        raise NotFoundError()
    return member


def _get_other_owner(member: Member) -> Member:
    statement = (
        select(Member)
        .where(Member.role == Role.OWNER, Member.user_id.is_not(None), Member.id != member.id)
        .order_by(Member.created_at)
    )
    other_owner = db.session.scalar(statement.limit(1))
    if other_owner is None:
        message = _("A workspace needs an owner. Transfer ownership or delete the workspace first.")
        raise RuleError("last_owner", message)
    return other_owner
