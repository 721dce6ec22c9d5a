from datetime import UTC, datetime, timedelta
from functools import partial
from itertools import pairwise

import pytest

from dev.stubs.zatca.checks import SubmittedDocument
from dev.stubs.zatca.state import Mode
from tarhab.adapters import zatca as zatca_adapter
from tarhab.core.background import run_job
from tarhab.einvoicing.jobs import submit_due_documents
from tarhab.einvoicing.ubl import FIRST_PREVIOUS_HASH
from tests.contacts.factories import create_contact
from tests.einvoicing.factories import (
    create_business,
    create_standard_invoice,
    list_documents,
    list_response_statuses,
    onboard_workspace,
    run_submissions,
)
from tests.invoices.factories import create_invoice, get_invoice
from tests.support.concurrency import run_concurrently
from tests.support.ports import find_free_port


@pytest.fixture
def advance_clock(time_machine):
    return lambda minutes: time_machine.move_to(datetime.now(UTC) + timedelta(minutes=minutes))


def resubmit_invoice(api, invoice):
    return api.post(f"/invoices/{invoice['id']}/resubmit")


def request_xml(api, invoice):
    return api.send("GET", f"/invoices/{invoice['id']}/xml")


def create_rejected_invoice(seller, zatca):
    zatca.modes[None] = Mode.REJECT
    invoice = create_standard_invoice(seller)
    run_submissions(seller, invoice)
    zatca.modes.clear()
    return get_invoice(seller, invoice)


def test_issuing_does_not_call_zatca(seller, zatca):
    invoice = create_invoice(seller)

    assert (invoice["einvoice"]["submissionStatus"], zatca.received_xmls) == ("pending", [])


def test_a_standard_invoice_has_no_xml_to_share_before_clearance(seller):
    assert request_xml(seller, create_standard_invoice(seller)).json["code"] == "not_cleared"


def test_a_phase_one_invoice_has_no_xml(owner):
    assert request_xml(owner, create_invoice(owner)).json["code"] == "no_xml"


def test_a_simplified_invoice_shares_its_signed_xml_at_once(seller):
    invoice = create_invoice(seller)

    response = request_xml(seller, invoice)

    assert (response.mimetype, response.data) == ("application/xml", list_documents(seller)[0].xml)
    assert invoice["einvoice"]["xmlFileName"] in response.headers["Content-Disposition"]


def test_a_cleared_invoice_carries_zatcas_xml_and_qr_code(seller):
    invoice = create_standard_invoice(seller)

    einvoice = run_submissions(seller, invoice)

    cleared = SubmittedDocument(request_xml(seller, invoice).data)
    assert cleared.signature_value != list_documents(seller)[0].signature_value
    assert (einvoice["qrBase64"], einvoice["hash"]) == (cleared.qr_content, cleared.hash)


def test_warnings_are_shown_and_the_document_is_not_resent(seller, zatca, advance_clock):
    zatca.modes[None] = Mode.WARN
    invoice = create_standard_invoice(seller)
    run_submissions(seller, invoice)

    advance_clock(16)
    einvoice = run_submissions(seller, invoice)

    assert (einvoice["submissionStatus"], list_response_statuses(seller)) == ("cleared", [202])
    assert "BR-KSA-63" in einvoice["warnings"][0]


def test_a_standard_invoice_is_reported_when_clearance_is_switched_off(seller, zatca):
    zatca.modes[None] = Mode.CLEARANCE_OFF
    invoice = create_standard_invoice(seller)

    einvoice = run_submissions(seller, invoice)

    assert einvoice["submissionStatus"] == "reported"
    assert list_response_statuses(seller) == [303, 200]
    assert get_invoice(seller, invoice)["isShareable"]


@pytest.mark.parametrize(("mode", "status_code"), [(Mode.OFFLINE, 503), (Mode.RATE_LIMITED, 429)])
def test_an_outage_leaves_the_invoice_pending(seller, zatca, mode, status_code):
    zatca.modes[None] = mode

    einvoice = run_submissions(seller, create_standard_invoice(seller))

    assert (einvoice["submissionStatus"], einvoice["delayReason"]) == ("pending", "unavailable")
    assert list_response_statuses(seller) == [status_code]


def test_a_connection_error_leaves_the_invoice_pending(seller, override_settings):
    override_settings(zatca_api_url=f"http://127.0.0.1:{find_free_port()}")

    einvoice = run_submissions(seller, create_invoice(seller))

    assert (einvoice["submissionStatus"], list_response_statuses(seller)) == ("pending", [None])


@pytest.mark.parametrize("create", [create_invoice, create_standard_invoice])
@pytest.mark.parametrize("status_code", [200, 406])
def test_a_response_without_a_result_leaves_the_invoice_pending(
    seller, monkeypatch, create, status_code
):
    response = zatca_adapter.ZatcaResponse(status_code, "Maintenance", {})
    monkeypatch.setattr(zatca_adapter.ZatcaClient, "submit_document", lambda *args: response)

    assert run_submissions(seller, create(seller))["delayReason"] == "unavailable"


def test_a_pending_invoice_is_resent_every_15_minutes(seller, zatca, advance_clock):
    zatca.modes[None] = Mode.OFFLINE
    invoice = create_invoice(seller)
    attempt_counts = []

    for minutes in (0, 14, 2, 14, 2):
        advance_clock(minutes)
        run_submissions(seller, invoice)
        attempt_counts.append(len(zatca.received_xmls))

    assert attempt_counts == [1, 1, 2, 2, 3]


@pytest.mark.parametrize(
    ("create", "repeat_status", "expected"),
    [(create_invoice, 409, "reported"), (create_standard_invoice, 208, "cleared")],
)
def test_the_same_bytes_are_resent_after_a_504_that_followed_acceptance(
    seller, zatca, advance_clock, create, repeat_status, expected
):
    zatca.modes[None] = Mode.GATEWAY_TIMEOUT
    invoice = create(seller)
    run_submissions(seller, invoice)
    zatca.modes.clear()

    advance_clock(15)
    einvoice = run_submissions(seller, invoice)

    assert (einvoice["submissionStatus"], einvoice["errors"]) == (expected, [])
    assert list_response_statuses(seller) == [504, repeat_status]
    assert zatca.received_xmls == [list_documents(seller)[0].xml] * 2


def test_a_delayed_invoice_can_be_resent_at_once_unchanged(seller, zatca):
    zatca.modes[None] = Mode.OFFLINE
    invoice = create_invoice(seller)
    run_submissions(seller, invoice)
    zatca.modes.clear()

    resubmit_invoice(seller, invoice)

    assert run_submissions(seller, invoice)["submissionStatus"] == "reported"
    assert len(list_documents(seller)) == 1


def test_a_revoked_certificate_holds_documents_until_it_is_renewed(seller, zatca):
    zatca.modes[None] = Mode.REVOKE
    invoice = create_invoice(seller)
    assert run_submissions(seller, invoice)["delayReason"] == "unauthorized"
    assert seller.get("/einvoicing")["certificate"]["status"] == "refused"

    onboard_workspace(seller)

    assert run_submissions(seller, invoice)["submissionStatus"] == "reported"


@pytest.mark.parametrize(
    ("mode", "expected_text"), [(Mode.REJECT, "BR-KSA-44"), (Mode.TOO_LARGE, "larger than")]
)
def test_a_rejection_shows_its_error_and_is_not_resent(
    seller, zatca, advance_clock, mode, expected_text
):
    zatca.modes[None] = mode
    invoice = create_standard_invoice(seller)
    run_submissions(seller, invoice)

    advance_clock(16)
    einvoice = run_submissions(seller, invoice)

    assert (einvoice["submissionStatus"], len(zatca.received_xmls)) == ("rejected", 1)
    assert expected_text in einvoice["errors"][0]


def test_a_rejected_invoice_needs_attention(seller, zatca):
    run_submissions(seller, create_invoice(seller))
    rejected = create_rejected_invoice(seller, zatca)

    page = seller.get("/invoices", filter="needs_attention")

    assert [item["id"] for item in page["items"]] == [rejected["id"]]


def test_a_retry_clears_the_invoice_with_the_corrected_parties(seller, zatca):
    invoice = create_rejected_invoice(seller, zatca)
    seller.patch(f"/contacts/{invoice['clientId']}", {"vatNumber": "311111111111113"})
    seller.patch("/workspace", {"postalCode": "12345"})

    resubmit_invoice(seller, invoice)
    einvoice = run_submissions(seller, invoice)

    _rejected, corrected = list_documents(seller)
    assert (einvoice["submissionStatus"], einvoice["errors"]) == ("cleared", [])
    assert corrected.read_text("cac:AccountingCustomerParty//cbc:CompanyID") == "311111111111113"
    assert corrected.read_text("cac:AccountingSupplierParty//cbc:PostalZone") == "12345"


def test_a_retry_keeps_the_number_time_and_total_and_extends_the_chain(
    seller, zatca, advance_clock
):
    invoice = create_rejected_invoice(seller, zatca)
    advance_clock(24 * 60)

    resubmit_invoice(seller, invoice)

    rejected, corrected = list_documents(seller)
    facts = "concat(cbc:ID, cbc:IssueDate, cbc:IssueTime, //cbc:PayableAmount)"
    assert corrected.read_text(facts) == rejected.read_text(facts)
    assert (corrected.counter, corrected.previous_hash) == (2, rejected.hash)
    assert corrected.uuid != rejected.uuid


def test_a_retry_with_incomplete_details_changes_nothing(seller, zatca):
    invoice = create_rejected_invoice(seller, zatca)
    seller.patch(f"/contacts/{invoice['clientId']}", {"street": None})

    response = seller.send("POST", f"/invoices/{invoice['id']}/resubmit")

    assert response.json["code"] == "buyer_details_missing"
    assert get_invoice(seller, invoice) == invoice


def test_concurrent_retries_generate_one_new_xml(seller, zatca):
    invoice = create_rejected_invoice(seller, zatca)

    run_concurrently([lambda: resubmit_invoice(seller, invoice)] * 4)

    assert len(list_documents(seller)) == 2


def test_an_accepted_invoice_cannot_be_resubmitted(seller):
    invoice = create_invoice(seller)
    run_submissions(seller, invoice)

    response = seller.send("POST", f"/invoices/{invoice['id']}/resubmit")

    assert response.json["code"] == "nothing_to_submit"


def test_concurrent_workers_send_each_document_once(seller, zatca):
    for _ in range(4):
        create_invoice(seller)

    run_concurrently([lambda: run_job(seller.app, submit_due_documents)] * 3)

    assert list_response_statuses(seller) == [200] * 4


def test_a_document_is_not_sent_to_another_environment(seller, zatca, override_settings):
    invoice = create_invoice(seller)
    override_settings(zatca_environment="simulation")

    run_submissions(seller, invoice)

    assert zatca.received_xmls == []


def test_twenty_concurrent_invoices_form_one_chain_despite_a_rejection_and_a_timeout(
    seller, zatca, advance_clock, monkeypatch
):
    client_ids = [create_contact(seller)["id"], create_business(seller)["id"]] * 10
    zatca.modes.update({"INV-00005": Mode.REJECT, "INV-00012": Mode.STALL})
    monkeypatch.setattr(zatca_adapter, "READ_TIMEOUT_SECONDS", 2)

    def issue_and_submit(client_id):
        invoice = create_invoice(seller, clientId=client_id)
        run_job(seller.app, submit_due_documents)
        return invoice

    invoices = run_concurrently([partial(issue_and_submit, value) for value in client_ids])
    assert {400, None} <= set(list_response_statuses(seller))
    zatca.modes.clear()
    resubmit_invoice(seller, next(item for item in invoices if item["number"] == "INV-00005"))
    advance_clock(15)
    run_job(seller.app, submit_due_documents)

    chain = list_documents(seller)
    assert [document.counter for document in chain] == list(range(1, 22))
    assert chain[0].previous_hash == FIRST_PREVIOUS_HASH
    assert all(later.previous_hash == earlier.hash for earlier, later in pairwise(chain))
    expected_counts = {"cleared": 10, "reported": 10, "pending": 0, "rejected": 0}
    assert seller.get("/einvoicing")["documentCounts"] == expected_counts
