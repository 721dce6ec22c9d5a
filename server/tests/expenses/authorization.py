from tests.expenses.factories import build_expense, create_expense
from tests.support.api import add_member
from tests.support.matrix import ALL_ROLES, MANAGERS, Operation


def build_references(ids):
    return {"vendorId": ids["contact_id"], "receiptId": ids["media_id"]}


RECORDS = {"expense_id": lambda owner, ids: create_expense(add_member(owner, "manager"))["id"]}

OPERATIONS = {
    "GET /events/{event_id}/expenses": Operation(ALL_ROLES),
    "POST /events/{event_id}/expenses": Operation(
        ALL_ROLES, body=lambda ids: build_expense(**build_references(ids))
    ),
    "GET /me/expenses": Operation(ALL_ROLES),
    "GET /expense-categories": Operation(ALL_ROLES),
    "GET /expenses/{expense_id}": Operation(ALL_ROLES),
    "PATCH /expenses/{expense_id}": Operation(ALL_ROLES, body=build_references),
    "DELETE /expenses/{expense_id}": Operation(ALL_ROLES),
    "POST /expenses/{expense_id}/approve": Operation(MANAGERS),
    "POST /expenses/{expense_id}/reject": Operation(
        MANAGERS, body=lambda ids: {"reason": "No receipt"}
    ),
}
