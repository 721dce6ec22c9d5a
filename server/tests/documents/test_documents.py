import re
from io import BytesIO

import pytest
from PIL import Image
from sqlalchemy import update

from tarhab.einvoicing.models import SubmissionStatus
from tarhab.invoices.models import Invoice
from tests.contacts.factories import create_contact
from tests.invoices.factories import build_line, create_credit_note, create_invoice
from tests.quotations.factories import apply_actions, create_quotation


def render_invoice(api, invoice):
    return api.get(f"/invoices/{invoice['id']}/document")["html"]


def render_quotation(api, quotation):
    return api.get(f"/quotations/{quotation['id']}/document")["html"]


def test_an_invoice_prints_both_languages_both_vat_numbers_and_the_payment_details(owner):
    owner.patch("/workspace", {"paymentInstructions": "IBAN SA00 0000"})
    client = create_contact(owner, vatNumber="310000000000003")

    html = render_invoice(owner, create_invoice(owner, clientId=client["id"]))

    expected_texts = ["فاتورة ضريبية", "Tax invoice", "SAR 2,300.00", "IBAN SA00 0000"]
    for text in [*expected_texts, "300000000000003", "310000000000003"]:
        assert text in html


def test_the_fonts_logo_and_qr_code_are_inlined(owner):
    logo = BytesIO()
    Image.new("RGB", (40, 40), "navy").save(logo, "PNG")
    logo.seek(0)
    media = owner.post("/media", data={"purpose": "logo", "file": (logo, "logo.png")})
    owner.patch("/workspace", {"logoId": media["id"]})

    html = render_invoice(owner, create_invoice(owner))

    sources = re.findall(r'(?:src="|url\()([^;]+);', html)
    assert sources == ["data:font/woff2"] * 2 + ["data:image/png", "data:image/svg+xml"]


def test_user_text_is_escaped(owner):
    markup = "<b>{{ 7 * 7 }}</b>"
    client = create_contact(owner, name=markup)
    quotation = create_quotation(
        owner, clientId=client["id"], lines=[build_line(description=markup)], notes=markup
    )

    assert render_quotation(owner, quotation).count("&lt;b&gt;{{ 7 * 7 }}&lt;/b&gt;") == 3


def test_a_credit_note_prints_its_invoice_and_its_reason(owner):
    html = render_invoice(owner, create_credit_note(owner, create_invoice(owner)))

    for text in ["إشعار دائن", "CN-00001", "INV-00001", "Smaller stage"]:
        assert text in html


def test_a_quotation_is_titled_draft_until_it_is_approved(owner):
    quotation = create_quotation(owner)
    draft_html = render_quotation(owner, quotation)

    apply_actions(owner, quotation, "submit")

    assert "Draft quotation" in draft_html
    assert "Draft quotation" not in render_quotation(owner, quotation)


def test_an_exemption_sets_the_category_and_prints_in_both_languages(owner):
    invoice = create_invoice(owner, lines=[build_line(vatRate="0", exemptionCode="VATEX-SA-33")])

    html = render_invoice(owner, invoice)

    assert invoice["lines"][0]["vatCategory"] == "Z"
    assert "Export of services" in html
    assert "صادرات الخدمات" in html


def test_a_line_with_vat_keeps_no_exemption(owner):
    [line] = create_quotation(owner, lines=[build_line(exemptionCode="VATEX-SA-33")])["lines"]

    assert (line["vatCategory"], line["exemptionCode"]) == ("S", None)


@pytest.mark.parametrize(
    ("is_business", "submission_status", "expected_status"),
    [
        (True, SubmissionStatus.PENDING, 409),
        (True, SubmissionStatus.REJECTED, 409),
        (True, SubmissionStatus.CLEARED, 200),
        (False, SubmissionStatus.PENDING, 200),
    ],
)
def test_a_standard_invoice_is_shared_only_once_cleared(
    owner, is_business, submission_status, expected_status
):
    invoice = create_invoice(owner, clientId=create_contact(owner, isBusiness=is_business)["id"])
    with owner.open_session() as session:
        session.execute(update(Invoice).values(submission_status=submission_status))

    assert owner.send("GET", f"/invoices/{invoice['id']}/document").status_code == expected_status


def test_suggestions_hold_the_latest_line_of_each_description(owner, other_owner):
    create_quotation(other_owner, lines=[build_line(description="Another workspace")])
    create_quotation(owner, lines=[build_line(unitPrice="900"), build_line(description="Catering")])
    create_invoice(owner, lines=[build_line(unitPrice="1200")])

    lines = owner.get("/line-suggestions")["items"]

    assert [(line["description"], line["unitPrice"]) for line in lines] == [
        ("Stage production", "1200.00"),
        ("Catering", "1000.00"),
    ]
