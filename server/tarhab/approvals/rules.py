"""The approval rule: a manager or owner decides, and never on their own item."""

from collections.abc import Collection
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import exists, select

from tarhab.approvals.models import Approvable
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import ForbiddenError
from tarhab.workspaces.models import MANAGERS, Member

# The members whose own item it is: its creator and submitter, or a task's assignee.
AuthorIds = Collection[UUID | None]


def submit_item(item: Approvable, member: Member, author_ids: AuthorIds) -> bool:
    """Submit `item`, and return whether it is approved at once because nobody can approve it."""
    reset_approval(item)
    item.submitted_by_id = member.id
    item.submitted_at = get_now()
    return waive_approval_if_no_approver(item, author_ids)


def waive_approval_if_no_approver(item: Approvable, author_ids: AuthorIds) -> bool:
    """Approve `item` with no approver if nobody is eligible, and return whether it did."""
    if has_eligible_approver(author_ids):
        return False
    item.approved_at = get_now()
    return True


def approve_item(item: Approvable, member: Member, author_ids: AuthorIds) -> None:
    _require_approver(member, author_ids)
    item.approved_by_id = member.id
    item.approved_at = get_now()


def reject_item(item: Approvable, member: Member, author_ids: AuthorIds, reason: str) -> None:
    _require_approver(member, author_ids)
    item.rejection_reason = reason


def reset_approval(item: Approvable) -> None:
    item.submitted_by_id = item.approved_by_id = None
    item.submitted_at = item.approved_at = None
    item.rejection_reason = None


def can_approve(member: Member, author_ids: AuthorIds) -> bool:
    return member.is_manager and member.id not in author_ids


def has_eligible_approver(author_ids: AuthorIds) -> bool:
    approvers = select(Member.id).where(
        Member.user_id.is_not(None),
        Member.role.in_(MANAGERS),
        Member.id.not_in([author_id for author_id in author_ids if author_id]),
    )
    return db.session.execute(select(exists(approvers))).scalar_one()


def _require_approver(member: Member, author_ids: AuthorIds) -> None:
    if not can_approve(member, author_ids):
        raise ForbiddenError(_("Another manager approves your own items."))
