from base64 import b64decode
from datetime import timedelta

import pytest
from sqlalchemy import update

from tarhab.einvoicing.models import SubmissionStatus
from tarhab.invoices.models import Invoice
from tests.contacts.factories import create_contact
from tests.events.factories import create_event
from tests.invoices.factories import (
    build_line,
    create_credit_note,
    create_invoice,
    create_payment,
    get_invoice,
)
from tests.support.api import create_owner
from tests.support.statements import record_statements

PAST_DEFAULT_DUE_DATE = timedelta(days=15)


def read_qr_tags(invoice):
    content, tags = b64decode(invoice["einvoice"]["qrBase64"]), {}
    while content:
        tag, length, content = content[0], content[1], content[2:]
        tags[tag], content = content[:length], content[length:]
    return tags


def list_numbers(api, **query):
    return [invoice["number"] for invoice in api.get("/invoices", **query)["items"]]


def test_qr_tag_1_has_the_byte_length_of_an_arabic_seller_name(owner):
    seller_name = read_qr_tags(create_invoice(owner))[1]

    assert (len(seller_name), seller_name.decode()) == (26, "شركة ليالي نجد")


def test_an_invoice_issued_late_on_31_march_utc_is_dated_1_april(app, time_machine):
    time_machine.move_to("2027-03-31T22:30:00Z", tick=False)
    owner = create_owner(app)

    invoice = create_invoice(owner)

    assert invoice["issueDate"] == "2027-04-01"
    assert read_qr_tags(invoice)[3] == b"2027-04-01T01:30:00"
    assert "2027-04-01 01:30" in owner.get(f"/invoices/{invoice['id']}/document")["html"]


def test_the_qr_code_holds_the_vat_number_and_the_totals(owner):
    tags = read_qr_tags(create_invoice(owner))

    assert [tags[2], tags[4], tags[5]] == [b"300000000000003", b"2300.00", b"300.00"]


def test_a_workspace_without_vat_issues_a_plain_invoice_without_a_qr_code(app):
    owner = create_owner(app, country="KW", currency="KWD")

    invoice = create_invoice(owner, lines=[build_line(unitPrice="1.255", vatRate="0")])

    assert (invoice["title"], invoice["total"], invoice["einvoice"]) == ("invoice", "2.510", None)


@pytest.mark.parametrize(
    ("vat_number", "title"), [("310000000000003", "tax_invoice"), (None, "simplified_tax_invoice")]
)
def test_the_title_depends_on_whether_the_buyer_is_a_business(owner, vat_number, title):
    client = create_contact(owner, vatNumber=vat_number)

    assert create_invoice(owner, clientId=client["id"])["title"] == title


def test_later_changes_to_the_seller_and_buyer_leave_the_invoice_unchanged(owner):
    invoice = create_invoice(owner)

    owner.patch("/workspace", {"legalName": "Renamed Co"})
    owner.patch(f"/contacts/{invoice['clientId']}", {"name": "Renamed"})

    assert get_invoice(owner, invoice) == invoice


def test_an_invoice_with_a_total_of_zero_is_refused(owner):
    body = {"clientId": create_contact(owner)["id"], "lines": [build_line(unitPrice="0")]}

    assert owner.send("POST", "/invoices", body).json["code"] == "zero_total"


def test_only_an_unpaid_invoice_becomes_overdue(owner, time_machine):
    unpaid_invoice = create_invoice(owner)
    create_payment(owner, create_invoice(owner), "2300")

    time_machine.move_to(PAST_DEFAULT_DUE_DATE)

    assert (unpaid_invoice["isOverdue"], get_invoice(owner, unpaid_invoice)["isOverdue"]) == (
        False,
        True,
    )
    assert list_numbers(owner, filter="overdue") == ["INV-00001"]


@pytest.mark.parametrize(
    ("invoice_filter", "expected_numbers"),
    [
        ("unpaid", ["INV-00001"]),
        ("paid", ["INV-00002"]),
        ("credit_notes", ["CN-00001"]),
        ("needs_attention", ["INV-00002"]),
    ],
)
def test_each_filter_selects_its_documents(owner, invoice_filter, expected_numbers):
    create_invoice(owner)
    overpaid_invoice = create_invoice(owner)
    create_payment(owner, overpaid_invoice, "2300")
    create_credit_note(owner, overpaid_invoice, "400")

    assert list_numbers(owner, filter=invoice_filter) == expected_numbers


def test_an_invoice_that_zatca_rejected_needs_attention(owner):
    create_invoice(owner)
    with owner.open_session() as session:
        session.execute(update(Invoice).values(submission_status=SubmissionStatus.REJECTED))

    assert list_numbers(owner, filter="needs_attention") == ["INV-00001"]


@pytest.mark.parametrize("search", ["INV-00002", "muller"])
def test_search_finds_a_number_or_a_buyer(owner, search):
    create_invoice(owner)
    create_invoice(owner, clientId=create_contact(owner, name="Jörg Müller")["id"])

    assert list_numbers(owner, search=search) == ["INV-00002"]


def test_receivables_sum_the_balances_of_this_workspace(owner, other_owner, time_machine):
    create_invoice(other_owner)
    create_payment(owner, create_invoice(owner), "1000")
    time_machine.move_to(PAST_DEFAULT_DUE_DATE)
    create_credit_note(owner, create_invoice(owner), "400")

    assert owner.get("/invoices/receivables") == {
        "outstanding": "3140.00",
        "overdue": "1300.00",
        "unpaidCount": 2,
        "overdueCount": 1,
        "attentionCount": 0,
    }


@pytest.mark.parametrize("path", ["/invoices", "/payments"])
def test_a_list_runs_the_same_statements_at_any_length(app, owner, path):
    def add_paid_invoice():
        create_payment(owner, create_invoice(owner, eventId=create_event(owner)["id"]), "100")

    add_paid_invoice()
    with record_statements(app) as short_list_statements:
        owner.get(path)
    for _ in range(4):
        add_paid_invoice()

    with record_statements(app) as long_list_statements:
        owner.get(path)

    assert len(long_list_statements) == len(short_list_statements) <= 3
