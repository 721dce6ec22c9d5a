import pytest
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from tests.events.factories import create_event
from tests.invoices.factories import create_invoice, get_invoice

RENAME_BUYER = """buyer = jsonb_set(buyer, '{name}', '"Corrected"')"""


def execute_sql(api, statement):
    with api.open_session() as session:
        session.execute(text(statement))


@pytest.mark.parametrize(
    "assignment",
    [
        "total = total + 1",
        "subtotal = 1",
        "vat_total = 0",
        "number = 'INV-99999'",
        "issued_at = issued_at - interval '1 day'",
        "issue_date = issue_date - 1",
        "due_date = due_date + 1",
        "supply_date = supply_date + 1",
        "lines = '[]'",
        "seller = '{}'",
        RENAME_BUYER,
        f"submission_status = 'rejected', {RENAME_BUYER}",
    ],
)
def test_the_database_refuses_an_update_of_an_issued_invoice(owner, assignment):
    create_invoice(owner)

    with pytest.raises(IntegrityError, match="immutable"):
        execute_sql(owner, f"UPDATE invoices SET {assignment}")


def test_the_buyer_of_a_rejected_invoice_can_be_corrected(owner):
    invoice = create_invoice(owner)
    execute_sql(owner, "UPDATE invoices SET submission_status = 'rejected'")

    execute_sql(owner, f"UPDATE invoices SET {RENAME_BUYER}")

    assert get_invoice(owner, invoice)["buyer"]["name"] == "Corrected"


def test_the_total_of_a_rejected_invoice_stays_immutable(owner):
    create_invoice(owner)
    execute_sql(owner, "UPDATE invoices SET submission_status = 'rejected'")

    with pytest.raises(IntegrityError, match="immutable"):
        execute_sql(owner, "UPDATE invoices SET total = total + 1")


def test_an_invoice_cannot_move_to_another_event(owner):
    create_invoice(owner)
    event = create_event(owner)

    with pytest.raises(IntegrityError, match="immutable"):
        execute_sql(owner, f"UPDATE invoices SET event_id = '{event['id']}'")


def test_an_invoice_outlives_its_event_and_client(owner):
    invoice = create_invoice(owner, eventId=create_event(owner)["id"])

    execute_sql(owner, "DELETE FROM events; DELETE FROM contacts")

    retained = get_invoice(owner, invoice)
    assert (retained["event"], retained["clientId"]) == (None, None)
    assert retained["buyer"] == invoice["buyer"]
