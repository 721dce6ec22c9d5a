from uuid import uuid4

import pytest

from tests.contacts.factories import create_contact
from tests.events.factories import create_event
from tests.expenses.factories import build_expense, create_expense
from tests.media.factories import create_media
from tests.support.concurrency import run_concurrently
from tests.support.statements import record_statements


@pytest.fixture
def event(owner):
    return create_event(owner)


@pytest.fixture
def pending_path(staff, event):
    return f"/expenses/{create_expense(staff, event)['id']}"


@pytest.fixture
def approved_path(owner, pending_path):
    owner.post(f"{pending_path}/approve")
    return pending_path


def test_an_expense_needs_no_approval_when_nobody_is_eligible(owner):
    expense = create_expense(owner)

    assert (expense["status"], expense["approverName"]) == ("approved", None)


def test_the_date_defaults_to_today_in_the_workspace_time_zone(time_machine, owner, event):
    today = owner.get("/workspace")["createdAt"][:10]
    time_machine.move_to(f"{today}T22:30:00Z")

    assert create_expense(owner, event)["expenseDate"] > today


def test_vat_defaults_to_zero(owner, event):
    expense = owner.post(f"/events/{event['id']}/expenses", {"category": "Taxi", "amount": "40"})

    assert expense["vatAmount"] == "0.00"


@pytest.mark.parametrize(
    ("field", "value"),
    [("amount", "0"), ("amount", "1.005"), ("amount", 5), ("vatAmount", "-1"), ("category", " ")],
)
def test_invalid_input_names_its_field(owner, event, field, value):
    response = owner.send(
        "POST", f"/events/{event['id']}/expenses", build_expense(**{field: value})
    )

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


def test_a_public_image_is_refused_as_a_receipt(owner, event):
    body = build_expense(receiptId=create_media(owner, purpose="logo")["id"])

    assert owner.send("POST", f"/events/{event['id']}/expenses", body).status_code == 422


def test_a_repeated_create_stores_one_expense(owner, event):
    path = f"/events/{event['id']}/expenses"
    for _ in range(2):
        owner.post(path, build_expense(), headers={"Idempotency-Key": "entry-1"})

    assert len(owner.get(path)["items"]) == 1


def test_a_create_repeated_under_a_new_key_reports_its_id(owner, event):
    body = build_expense(id=str(uuid4()))
    owner.post(f"/events/{event['id']}/expenses", body)

    assert owner.send("POST", f"/events/{event['id']}/expenses", body).json["code"] == "id_in_use"


def test_an_expense_counts_toward_profit_only_once_approved(owner, event, pending_path):
    finance_path = f"/events/{event['id']}/finance"
    assert owner.get(finance_path)["expenses"] == "0.00"

    owner.post(f"{pending_path}/approve")

    assert owner.get(finance_path)["expenses"] == "500.00"


def test_a_manager_cannot_approve_their_own_expense(manager, event):
    expense = create_expense(manager, event)

    assert expense["canApprove"] is False
    assert manager.send("POST", f"/expenses/{expense['id']}/approve").status_code == 403


def test_a_manager_cannot_approve_an_expense_that_they_edited(manager, pending_path):
    manager.patch(pending_path, {"amount": "900"})

    assert manager.send("POST", f"{pending_path}/approve").status_code == 403


def test_a_rejection_needs_a_reason(owner, pending_path):
    assert owner.send("POST", f"{pending_path}/reject", {"reason": ""}).status_code == 422


def test_concurrent_decisions_accept_only_one(owner, manager, pending_path):
    responses = run_concurrently(
        [
            lambda: owner.send("POST", f"{pending_path}/approve"),
            lambda: manager.send("POST", f"{pending_path}/reject", {"reason": "Duplicate"}),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_an_edit_resets_the_approval(staff, approved_path):
    expense = staff.patch(approved_path, {"amount": "900"})

    assert (expense["status"], expense["approverName"]) == ("pending_approval", None)


def test_an_edit_that_changes_nothing_keeps_the_approval(staff, approved_path):
    assert staff.patch(approved_path, {"amount": "500.00"})["status"] == "approved"


def test_an_edit_resubmits_a_rejected_expense(owner, staff, pending_path):
    owner.post(f"{pending_path}/reject", {"reason": "No receipt"})

    expense = staff.patch(pending_path, {"receiptId": create_media(staff)["id"]})

    assert (expense["status"], expense["rejectionReason"]) == ("pending_approval", None)


def test_a_late_first_receipt_keeps_the_approval(staff, approved_path):
    expense = staff.patch(approved_path, {"receiptId": create_media(staff)["id"]})

    assert expense["status"] == "approved"


def test_replacing_the_receipt_resets_the_approval(staff, approved_path):
    staff.patch(approved_path, {"receiptId": create_media(staff)["id"]})

    expense = staff.patch(approved_path, {"receiptId": create_media(staff)["id"]})

    assert expense["status"] == "pending_approval"


def test_an_edit_returns_the_new_vendor(owner, pending_path):
    vendor = create_contact(owner, kind="vendor", name="Sawt Pro")

    assert owner.patch(pending_path, {"vendorId": vendor["id"]})["vendor"]["name"] == "Sawt Pro"


def test_staff_list_only_their_own_expenses(owner, staff, event):
    create_expense(owner, event)
    own_expense = create_expense(staff, event)

    assert staff.get(f"/events/{event['id']}/expenses")["items"] == [own_expense]
    assert staff.get("/me/expenses")["items"] == [own_expense]


@pytest.mark.parametrize(("method", "body"), [("GET", None), ("PATCH", {}), ("DELETE", None)])
def test_staff_do_not_find_the_expense_of_another_member(owner, staff, method, body):
    assert staff.send(method, f"/expenses/{create_expense(owner)['id']}", body).status_code == 404


def test_staff_cannot_attach_the_receipt_of_another_member(owner, staff, pending_path):
    body = {"receiptId": create_media(owner)["id"]}

    assert staff.send("PATCH", pending_path, body).status_code == 404


def test_staff_delete_their_pending_expense(staff, pending_path):
    staff.delete(pending_path)

    assert staff.get("/me/expenses")["items"] == []


def test_staff_cannot_delete_an_approved_expense(staff, approved_path):
    assert staff.send("DELETE", approved_path).json["code"] == "expense_approved"


def test_categories_are_suggested_by_frequency(owner, event):
    for category in ("Catering", "Printing", "Printing"):
        create_expense(owner, event, category=category)

    assert owner.get("/expense-categories")["items"] == ["Printing", "Catering"]


@pytest.mark.parametrize("path_template", ["/events/{id}/expenses", "/me/expenses"])
def test_expense_lists_run_a_fixed_number_of_statements(app, owner, event, path_template):
    path = path_template.format(**event)
    create_expense(owner, event)
    with record_statements(app) as short_list_statements:
        owner.get(path)
    for _ in range(3):
        create_expense(owner, event, vendorId=create_contact(owner)["id"])
        create_expense(owner)

    with record_statements(app) as long_list_statements:
        owner.get(path)

    assert len(long_list_statements) == len(short_list_statements) <= 8
