from decimal import Decimal
from uuid import UUID

from flask_babel import gettext as _
from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import joinedload

from tarhab.approvals.rules import approve_item, reject_item, submit_item
from tarhab.contacts.models import Contact
from tarhab.core.clock import get_today
from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, NotFoundError, RuleError
from tarhab.core.pagination import Page, fetch_page
from tarhab.core.records import Values, assign_values, get_record, insert_record, lock_record
from tarhab.events.models import Event
from tarhab.expenses.models import Expense, ExpenseStatus
from tarhab.media.models import MediaPurpose
from tarhab.media.operations import get_visible_media
from tarhab.workspaces.models import Member, get_active_workspace

_MAX_SUGGESTED_CATEGORIES = 50


def build_visibility_filter(member: Member) -> ColumnElement[bool]:
    """Staff see only the expenses that they created."""
    return true() if member.is_manager else Expense.created_by_id == member.id


def list_event_expenses(member: Member, event_id: UUID, query: Values) -> Page[Expense]:
    event = get_record(Event, event_id)
    return _fetch_expenses(query, Expense.event_id == event.id, build_visibility_filter(member))


def list_own_expenses(member: Member, query: Values) -> Page[Expense]:
    return _fetch_expenses(query, Expense.created_by_id == member.id)


def list_categories() -> list[str]:
    """Return the workspace's categories, most used first."""
    statement = (
        select(Expense.category)
        .group_by(Expense.category)
        .order_by(func.count().desc(), Expense.category)
    )
    return list(db.session.scalars(statement.limit(_MAX_SUGGESTED_CATEGORIES)))


def get_expense(member: Member, expense_id: UUID) -> Expense:
    return _require_visible(member, get_record(Expense, expense_id))


def create_expense(member: Member, event_id: UUID, values: Values) -> Expense:
    """Creating an expense submits it for approval."""
    event = lock_record(Event, event_id)
    _validate_references(member, values)
    today = get_today(get_active_workspace().timezone)
    defaults = {"expense_date": today, "vat_amount": Decimal(0)}
    expense = Expense(event_id=event.id, created_by_id=member.id, **(defaults | values))
    _submit_expense(member, expense)
    return insert_record(expense)


def update_expense(member: Member, expense_id: UUID, values: Values) -> Expense:
    """A change submits the expense again, and so does any update of a rejected one."""
    expense = _lock_expense(member, expense_id)
    changes = {name: value for name, value in values.items() if getattr(expense, name) != value}
    _validate_references(member, changes)
    # A receipt is uploaded after its expense, so it can arrive after the decision.
    is_first_receipt = changes.keys() == {"receipt_id"} and expense.receipt_id is None
    assign_values(expense, changes)
    if expense.status == ExpenseStatus.REJECTED or (changes and not is_first_receipt):
        _submit_expense(member, expense)
    return expense


def delete_expense(member: Member, expense_id: UUID) -> None:
    expense = _lock_expense(member, expense_id)
    if expense.status == ExpenseStatus.APPROVED and not member.is_manager:
        raise RuleError("expense_approved", _("Only a manager can delete an approved expense."))
    db.session.delete(expense)


def approve_expense(member: Member, expense_id: UUID) -> Expense:
    expense = _lock_pending_expense(expense_id)
    approve_item(expense, member, expense.author_ids)
    expense.status = ExpenseStatus.APPROVED
    return expense


def reject_expense(member: Member, expense_id: UUID, reason: str) -> Expense:
    expense = _lock_pending_expense(expense_id)
    reject_item(expense, member, expense.author_ids, reason)
    expense.status = ExpenseStatus.REJECTED
    return expense


def _fetch_expenses(query: Values, *filters: ColumnElement[bool]) -> Page[Expense]:
    statement = (
        select(Expense)
        .where(*filters)
        .options(
            joinedload(Expense.event).load_only(Event.name),
            joinedload(Expense.vendor).load_only(Contact.name, Contact.company),
            joinedload(Expense.created_by).load_only(Member.display_name),
            joinedload(Expense.approved_by).load_only(Member.display_name),
        )
    )
    sort_keys = [Expense.expense_date, Expense.created_at, Expense.id]
    return fetch_page(statement, sort_keys, query, descending=True)


def _submit_expense(member: Member, expense: Expense) -> None:
    is_approved = submit_item(expense, member, (expense.created_by_id, member.id))
    expense.status = ExpenseStatus.APPROVED if is_approved else ExpenseStatus.PENDING_APPROVAL


def _validate_references(member: Member, values: Values) -> None:
    if values.get("vendor_id"):
        get_record(Contact, values["vendor_id"])
    if values.get("receipt_id"):
        receipt = get_visible_media(member, values["receipt_id"])
        if receipt.purpose != MediaPurpose.RECEIPT:
            raise InvalidInputError({"receiptId": _("This image wasn’t uploaded as a receipt.")})


def _lock_expense(member: Member, expense_id: UUID) -> Expense:
    return _require_visible(member, lock_record(Expense, expense_id))


def _lock_pending_expense(expense_id: UUID) -> Expense:
    expense = lock_record(Expense, expense_id)
    if expense.status != ExpenseStatus.PENDING_APPROVAL:
        raise RuleError("wrong_status", _("This expense isn’t awaiting approval."))
    return expense


def _require_visible(member: Member, expense: Expense) -> Expense:
    if not member.is_manager and expense.created_by_id != member.id:
        raise NotFoundError()
    return expense
