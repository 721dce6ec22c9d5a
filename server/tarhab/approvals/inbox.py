"""One list of the quotations, expenses and tasks that await approval."""

from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Numeric, Select, Subquery, cast, func, literal, null, select, union_all
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Bundle

from tarhab.approvals.rules import can_approve
from tarhab.core.database import db
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, get_record
from tarhab.events.models import Event
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.quotations.models import Quotation, QuotationStatus
from tarhab.tasks.models import Task, TaskStatus
from tarhab.workspaces.models import Member


class ApprovalKind(StrEnum):
    QUOTATION = "quotation"
    EXPENSE = "expense"
    TASK = "task"


@dataclass(frozen=True)
class PendingItem:
    kind: ApprovalKind
    id: UUID
    title: str
    amount: Decimal | None
    event_id: UUID
    event_name: str
    author_id: UUID
    author_name: str
    can_approve: bool


@dataclass(frozen=True)
class ApprovalPage(Page[PendingItem]):
    # The number of items, on all pages and in all events, that the caller can decide.
    actionable_count: int


def list_pending_items(query: Values, member: Member) -> ApprovalPage:
    """Return the items that have waited longest first."""
    pending = select_pending_items()
    columns: Bundle[Any] = Bundle(
        "item", *pending.c, Event.name.label("event_name"), Member.display_name
    )
    statement = (
        select(columns)
        .select_from(pending)
        .join(Event, Event.id == pending.c.event_id)
        .join(Member, Member.id == pending.c.author_id)
    )
    if "event_id" in query:
        statement = statement.where(Event.id == get_record(Event, query["event_id"]).id)
    page = fetch_page(statement, [pending.c.submitted_at, pending.c.id], query)
    items = [_build_item(row, member) for row in page.items]
    return ApprovalPage(items, page.next_cursor, _count_actionable_items(member))


@cache
def select_pending_items() -> Subquery:
    quotations = _select_columns(
        Quotation,
        ApprovalKind.QUOTATION,
        title=Quotation.number,
        amount=Quotation.total,
        author_ids=[Quotation.submitted_by_id, Quotation.created_by_id],
    ).where(Quotation.status == QuotationStatus.PENDING_APPROVAL)
    expenses = _select_columns(
        Expense,
        ApprovalKind.EXPENSE,
        title=func.coalesce(Expense.description, Expense.category),
        amount=Expense.amount,
        author_ids=[Expense.submitted_by_id, Expense.created_by_id],
    ).where(Expense.status == ExpenseStatus.PENDING_APPROVAL)
    tasks = _select_columns(
        Task,
        ApprovalKind.TASK,
        title=Task.title,
        amount=cast(null(), Numeric),
        author_ids=[Task.assignee_id],
    ).where(Task.status == TaskStatus.AWAITING_APPROVAL)
    return union_all(quotations, expenses, tasks).subquery()


def _select_columns(
    model: type[Quotation | Expense | Task],
    kind: ApprovalKind,
    *,
    title: Any,
    amount: Any,
    author_ids: list[Any],
) -> Select[*tuple[Any, ...]]:
    """The first of `author_ids` is the member whom the inbox names."""
    return select(
        model.id,
        model.workspace_id,
        model.event_id,
        func.coalesce(model.submitted_at, model.created_at).label("submitted_at"),
        literal(kind.value).label("kind"),
        title.label("title"),
        amount.label("amount"),
        func.coalesce(*author_ids).label("author_id"),
        array(author_ids).label("author_ids"),
    )


def _build_item(row: Any, member: Member) -> PendingItem:
    return PendingItem(
        kind=ApprovalKind(row.kind),
        id=row.id,
        title=row.title,
        amount=row.amount,
        event_id=row.event_id,
        event_name=row.event_name,
        author_id=row.author_id,
        author_name=row.display_name,
        can_approve=can_approve(member, row.author_ids),
    )


def _count_actionable_items(member: Member) -> int:
    pending = select_pending_items()
    groups = db.session.execute(
        select(pending.c.author_ids, func.count()).group_by(pending.c.author_ids)
    )
    return sum(count for author_ids, count in groups if can_approve(member, author_ids))
