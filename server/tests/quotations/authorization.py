from tests.invoices.factories import build_line
from tests.quotations.factories import apply_actions, create_quotation
from tests.support.api import add_member
from tests.support.matrix import MANAGERS, Operation


def create_pending_quotation_id(owner, ids):
    author = add_member(owner, "manager")
    return apply_actions(author, create_quotation(author), "submit")["id"]


def build_references(ids):
    return {"clientId": ids["contact_id"], "eventId": ids["event_id"]}


RECORDS = {
    "quotation_id": lambda owner, ids: create_quotation(owner)["id"],
    "pending_quotation_id": create_pending_quotation_id,
}
PENDING = {"quotation_id": "pending_quotation_id"}

OPERATIONS = {
    "GET /quotations": Operation(MANAGERS, query=build_references),
    "POST /quotations": Operation(
        MANAGERS, body=lambda ids: {**build_references(ids), "lines": [build_line()]}
    ),
    "GET /quotations/{quotation_id}": Operation(MANAGERS),
    "PATCH /quotations/{quotation_id}": Operation(MANAGERS, body=build_references),
    "POST /quotations/{quotation_id}/duplicate": Operation(MANAGERS),
    "POST /quotations/{quotation_id}/submit": Operation(MANAGERS),
    "POST /quotations/{quotation_id}/withdraw": Operation(MANAGERS, path_ids=PENDING),
    "POST /quotations/{quotation_id}/approve": Operation(MANAGERS, path_ids=PENDING),
    "POST /quotations/{quotation_id}/reject": Operation(
        MANAGERS, body=lambda ids: {"reason": "Too low"}, path_ids=PENDING
    ),
    "POST /quotations/{quotation_id}/send": Operation(MANAGERS),
    "POST /quotations/{quotation_id}/accept": Operation(MANAGERS),
    "POST /quotations/{quotation_id}/decline": Operation(MANAGERS),
    "POST /quotations/{quotation_id}/convert": Operation(MANAGERS),
}
