from typing import Any

from sqlalchemy import Select, select

from tarhab.approvals.inbox import select_pending_items
from tarhab.approvals.rules import has_eligible_approver, waive_approval_if_no_approver
from tarhab.core.database import db
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.tasks.models import Task, TaskStatus
from tarhab.tasks.operations import complete_task

_Item = Quotation | Expense | Task

_PENDING_STATUSES: tuple[tuple[type[_Item], str], ...] = (
    (Quotation, QuotationStatus.PENDING_APPROVAL),
    (Expense, ExpenseStatus.PENDING_APPROVAL),
    (Task, TaskStatus.AWAITING_APPROVAL),
)


def release_items_without_approver() -> None:
    """Approve the pending items that nobody is eligible to decide any more.

    Call it after a manager or owner leaves the active workspace or is demoted.
    """
    author_groups = db.session.scalars(select(select_pending_items().c.author_ids).distinct())
    if all(has_eligible_approver(author_ids) for author_ids in author_groups.all()):
        return
    for model, pending_status in _PENDING_STATUSES:
        statement: Select[Any] = (
            select(model)
            .where(model.status == pending_status)
            .with_for_update(key_share=True, skip_locked=True, of=model)
            .execution_options(populate_existing=True)
        )
        for item in db.session.scalars(statement).all():
            _release_item(item)


def _release_item(item: _Item) -> None:
    if not waive_approval_if_no_approver(item, item.author_ids):
        return
    match item:
        case Quotation():
            item.status = QuotationStatus.APPROVED
        case Expense():
            item.status = ExpenseStatus.APPROVED
        case Task():
            complete_task(item)
