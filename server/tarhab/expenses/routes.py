from uuid import UUID

from flask_smorest import Blueprint

from tarhab.accounts.access import get_current_member, require_roles
from tarhab.core.pagination import Page
from tarhab.core.records import Values
from tarhab.core.schemas import PageQuerySchema, SuggestionListSchema
from tarhab.expenses import operations, schemas
from tarhab.expenses.models import Expense
from tarhab.workspaces.models import ALL_ROLES, MANAGERS

blueprint = Blueprint("expenses", __name__)


@blueprint.get("/events/<uuid:event_id>/expenses")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ExpensePageSchema)
def list_event_expenses(query: Values, event_id: UUID) -> Page[Expense]:
    """List an event's expenses, latest first. Staff get only their own."""
    return operations.list_event_expenses(get_current_member(), event_id, query)


@blueprint.post("/events/<uuid:event_id>/expenses")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.ExpenseCreateSchema)
@blueprint.response(201, schemas.ExpenseSchema)
def create_expense(values: Values, event_id: UUID) -> Expense:
    """Submit an expense. It is approved at once when nobody else can approve it."""
    return operations.create_expense(get_current_member(), event_id, values)


@blueprint.get("/me/expenses")
@require_roles(ALL_ROLES)
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, schemas.ExpensePageSchema)
def list_own_expenses(query: Values) -> Page[Expense]:
    """List the caller's expenses across events, latest first."""
    return operations.list_own_expenses(get_current_member(), query)


@blueprint.get("/expense-categories")
@require_roles(ALL_ROLES)
@blueprint.response(200, SuggestionListSchema)
def list_categories() -> dict[str, list[str]]:
    """List the categories in use, most frequent first."""
    return {"items": operations.list_categories()}


@blueprint.get("/expenses/<uuid:expense_id>")
@require_roles(ALL_ROLES)
@blueprint.response(200, schemas.ExpenseSchema)
def get_expense(expense_id: UUID) -> Expense:
    """Get an expense. For staff, another member's is not found."""
    return operations.get_expense(get_current_member(), expense_id)


@blueprint.patch("/expenses/<uuid:expense_id>")
@require_roles(ALL_ROLES)
@blueprint.arguments(schemas.ExpensePatchSchema)
@blueprint.response(200, schemas.ExpenseSchema)
def update_expense(values: Values, expense_id: UUID) -> Expense:
    """Change an expense. This resets its approval, unless it only adds the first receipt."""
    return operations.update_expense(get_current_member(), expense_id, values)


@blueprint.delete("/expenses/<uuid:expense_id>")
@require_roles(ALL_ROLES)
@blueprint.response(204)
def delete_expense(expense_id: UUID) -> None:
    """Delete an expense. Staff delete only their own, before it is approved."""
    operations.delete_expense(get_current_member(), expense_id)


@blueprint.post("/expenses/<uuid:expense_id>/approve")
@require_roles(MANAGERS)
@blueprint.response(200, schemas.ExpenseSchema)
def approve_expense(expense_id: UUID) -> Expense:
    """Approve another member's expense."""
    return operations.approve_expense(get_current_member(), expense_id)


@blueprint.post("/expenses/<uuid:expense_id>/reject")
@require_roles(MANAGERS)
@blueprint.arguments(schemas.ExpenseRejectSchema)
@blueprint.response(200, schemas.ExpenseSchema)
def reject_expense(values: Values, expense_id: UUID) -> Expense:
    """Reject another member's expense, with a reason."""
    return operations.reject_expense(get_current_member(), expense_id, values["reason"])
