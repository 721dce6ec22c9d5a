from datetime import UTC, datetime

import pytest
from lxml import etree
from sqlalchemy import update

from dev.stubs.zatca.checks import decode_qr_content
from tarhab.documents.parties import build_seller
from tarhab.einvoicing.certificates import Certificate, decrypt_private_key
from tarhab.einvoicing.compliance import CHECK_COUNT, build_compliance_document
from tarhab.einvoicing.credentials import get_credential
from tarhab.einvoicing.models import EInvoiceCredential
from tarhab.einvoicing.signing import Signer, sign_document
from tarhab.einvoicing.ubl import FIRST_PREVIOUS_HASH
from tarhab.workspaces.models import get_active_workspace
from tests.contacts.factories import create_contact
from tests.einvoicing.factories import (
    BUSINESS_DETAILS,
    SELLER_VAT_NUMBER,
    create_business,
    create_standard_invoice,
    list_documents,
    onboard_workspace,
    run_submissions,
)
from tests.invoices.factories import build_line, create_credit_note, create_invoice
from tests.support.api import create_owner

LINES_OF_EVERY_CATEGORY = [
    build_line(qty="2.5", unitPrice="10.10"),
    build_line(description="DJ", vatRate="0.05"),
    build_line(vatRate="0", exemptionCode="VATEX-SA-33"),
    build_line(vatRate="0", exemptionCode="VATEX-SA-30"),
    build_line(vatRate="0", exemptionCode="VATEX-SA-OOS", exemptionReason="Government fee"),
]
FOREIGN_DETAILS = {
    "company": "Nordic Ledger",
    "country": "SE",
    "vatNumber": "SE556000000001",
    "street": "Drottninggatan 1",
    "city": "Stockholm",
}
BUYERS = {
    "consumer": {},
    "business": BUSINESS_DETAILS,
    "business_without_vat_number": {
        **BUSINESS_DETAILS,
        "vatNumber": None,
        "crNumber": "1010000002",
        "isBusiness": True,
    },
    "business_abroad": FOREIGN_DETAILS,
}


def issue_invoice_and_credit_note(seller, buyer_name):
    client = create_contact(seller, **BUYERS[buyer_name])
    invoice = create_invoice(seller, clientId=client["id"], lines=LINES_OF_EVERY_CATEGORY)
    return invoice, create_credit_note(seller, invoice)


def send_invoice(api, client, lines=None):
    return api.send(
        "POST", "/invoices", {"clientId": client["id"], "lines": lines or [build_line()]}
    )


@pytest.mark.parametrize("buyer_name", BUYERS)
def test_invoices_and_credit_notes_are_valid_ubl(ubl_schema, seller, buyer_name):
    issue_invoice_and_credit_note(seller, buyer_name)

    invoice, credit_note = list_documents(seller)
    assert ubl_schema.validate(invoice.root), ubl_schema.error_log
    assert ubl_schema.validate(credit_note.root), ubl_schema.error_log


@pytest.mark.parametrize("index", range(CHECK_COUNT))
def test_compliance_documents_are_valid_ubl(ubl_schema, seller, index):
    with seller.open_session():
        credential = get_credential()
        private_key = decrypt_private_key(credential.encrypted_private_key)
        signer = Signer(private_key, Certificate.from_token(credential.token))
        content = build_compliance_document(index, build_seller(get_active_workspace()))
        signed = sign_document(content, signer, 1, FIRST_PREVIOUS_HASH)

    assert ubl_schema.validate(etree.fromstring(signed.xml)), ubl_schema.error_log


@pytest.mark.parametrize("buyer_name", BUYERS)
def test_a_business_is_cleared_and_a_consumer_is_reported(seller, buyer_name):
    documents = issue_invoice_and_credit_note(seller, buyer_name)

    statuses = [run_submissions(seller, document)["submissionStatus"] for document in documents]

    assert statuses == ["reported" if buyer_name == "consumer" else "cleared"] * 2


def test_a_credit_note_names_its_invoice_and_reason(seller):
    create_credit_note(seller, create_standard_invoice(seller), "400")

    _invoice, credit_note = list_documents(seller)
    assert credit_note.type_code == "381"
    assert credit_note.read_text("cac:BillingReference//cbc:ID") == "INV-00001"
    assert credit_note.read_text("//cbc:InstructionNote") == "Smaller stage"
    assert credit_note.read_text("//cbc:PayableAmount") == "460.00"


def test_the_xml_adds_up_the_vat_of_the_lines_like_the_invoice(seller):
    invoice = create_invoice(seller, lines=[build_line(qty="1", unitPrice="10.10")] * 3)

    [document] = list_documents(seller)
    assert document.read_text("//cac:TaxSubtotal/cbc:TaxAmount") == invoice["vatTotal"] == "4.56"
    assert document.read_text("//cbc:PayableAmount") == invoice["total"] == "34.86"


def test_each_vat_category_and_rate_has_one_subtotal(seller):
    create_invoice(seller, lines=[*LINES_OF_EVERY_CATEGORY, build_line()])

    [document] = list_documents(seller)
    categories = document.root.iterfind("{*}TaxTotal/{*}TaxSubtotal/{*}TaxCategory")
    assert [[child.text for child in category[:-1]] for category in categories] == [
        ["S", "15.00"],
        ["S", "5.00"],
        ["Z", "0.00", "VATEX-SA-33", "Export of services"],
        ["E", "0.00", "VATEX-SA-30", "Real estate transactions"],
        ["O", "0.00", "VATEX-SA-OOS", "Government fee"],
    ]


def test_markup_in_user_text_stays_text(seller):
    description = '<cbc:ID>A & "B"</cbc:ID> $invoice_hash ]]>'
    invoice = create_invoice(seller, lines=[build_line(description=description)])

    assert run_submissions(seller, invoice)["submissionStatus"] == "reported"
    assert list_documents(seller)[0].read_text("//cac:Item/cbc:Name") == description


def test_an_invoice_issued_after_midnight_in_riyadh_is_dated_the_next_day(app, time_machine):
    time_machine.move_to(datetime(2027, 3, 31, 22, 30, tzinfo=UTC), tick=False)
    seller = create_owner(app)
    onboard_workspace(seller)

    invoice = create_invoice(seller)

    [document] = list_documents(seller)
    assert document.read_text("concat(cbc:IssueDate, ' ', cbc:IssueTime)") == "2027-04-01 01:30:00"
    assert decode_qr_content(invoice["einvoice"]["qrBase64"])[3] == b"2027-04-01T01:30:00"
    assert "2027-04-01 01:30" in seller.get(f"/invoices/{invoice['id']}/document")["html"]
    assert seller.get("/reports/vat?from=2027-04-01&to=2027-04-30")["outputVat"] == "300.00"


def test_the_qr_code_counts_the_sellers_name_in_bytes(seller):
    tags = decode_qr_content(create_invoice(seller)["einvoice"]["qrBase64"])

    assert (len(tags[1]), tags[1].decode()) == (26, "شركة ليالي نجد")


def test_an_invoice_issued_before_onboarding_is_never_submitted(owner, zatca):
    invoice = create_invoice(owner)
    onboard_workspace(owner)

    assert run_submissions(owner, invoice)["submissionStatus"] is None
    assert zatca.received_xmls == []


def test_a_line_without_a_category_from_before_onboarding_can_be_credited(owner):
    invoice = create_invoice(owner, lines=[build_line(vatRate="0")])
    onboard_workspace(owner)

    credit_note = create_credit_note(owner, invoice)

    assert run_submissions(owner, credit_note)["submissionStatus"] == "reported"


@pytest.mark.parametrize(
    ("details", "expected_text"),
    [
        ({"district": None}, "District"),
        ({"buildingNumber": "77"}, "Building number (4 digits)"),
        ({"crNumber": "12"}, "CR number (10 digits)"),
        ({"vatNumber": None, "isBusiness": True}, "VAT number or CR number"),
        ({"vatNumber": SELLER_VAT_NUMBER}, "can’t be the same"),
    ],
)
def test_an_incomplete_business_buyer_is_refused_by_field_name(seller, details, expected_text):
    error = send_invoice(seller, create_business(seller, **details)).json

    assert error["code"] == "buyer_details_missing"
    assert expected_text in error["message"]


@pytest.mark.parametrize(
    ("line", "field"),
    [
        (build_line(vatRate="0.1"), "lines.1.vatRate"),
        (build_line(vatRate="0"), "lines.1.exemptionCode"),
        (build_line(vatRate="0", exemptionCode="VATEX-SA-32"), "lines.1.exemptionCode"),
    ],
)
def test_a_line_that_zatca_would_reject_is_refused_by_field(seller, line, field):
    lines = [build_line(vatRate="0", exemptionCode="VATEX-SA-33"), line]

    assert list(send_invoice(seller, create_contact(seller), lines).json["fieldErrors"]) == [field]


def test_a_seller_address_removed_after_onboarding_is_refused(seller):
    seller.patch("/workspace", {"street": None})

    assert list(send_invoice(seller, create_contact(seller)).json["fieldErrors"]) == ["street"]


def test_a_vat_number_that_is_not_the_certificates_is_refused(seller):
    seller.patch("/workspace", {"vatNumber": "399999999900003"})

    assert send_invoice(seller, create_contact(seller)).json["code"] == "certificate_invalid"


def test_an_expired_certificate_is_refused(seller):
    with seller.open_session() as session:
        session.execute(update(EInvoiceCredential).values(expires_at=datetime.now(UTC)))

    assert send_invoice(seller, create_contact(seller)).json["code"] == "certificate_invalid"


def test_a_refused_invoice_uses_no_number_and_no_counter(seller):
    send_invoice(seller, create_business(seller, street=None))

    create_invoice(seller)

    assert [(item.number, item.counter) for item in list_documents(seller)] == [("INV-00001", 1)]
