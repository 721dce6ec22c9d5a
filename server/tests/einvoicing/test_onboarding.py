from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from dev.stubs.zatca.state import Mode
from dev.stubs.zatca.zatca_stub import OTP
from tarhab.core.background import run_job
from tarhab.core.encryption import decrypt_secret
from tarhab.einvoicing.jobs import advance_due_onboardings
from tarhab.einvoicing.models import EInvoiceCredential, EInvoiceOnboarding
from tests.einvoicing.factories import list_documents, onboard_workspace, run_submissions
from tests.invoices.factories import create_invoice
from tests.support.api import create_owner


def start_onboarding(owner, otp=OTP):
    return owner.send("POST", "/einvoicing/onboarding", {"otp": otp})


def test_the_checklist_marks_missing_and_malformed_details(owner):
    owner.patch("/workspace", {"district": None, "postalCode": "122"})

    requirements = owner.get("/einvoicing")["requirements"]

    assert [item["field"] for item in requirements if not item["isMet"]] == [
        "district",
        "postalCode",
    ]


def test_onboarding_with_incomplete_details_names_the_field(owner):
    owner.patch("/workspace", {"crNumber": None})

    response = start_onboarding(owner)

    assert (response.status_code, list(response.json["fieldErrors"])) == (409, ["crNumber"])


def test_onboarding_is_refused_outside_saudi_arabia(app):
    owner = create_owner(app, country="KW", currency="KWD")

    assert start_onboarding(owner).json["code"] == "not_saudi"


@pytest.mark.parametrize("otp", ["12334", "1233456", "12a345", "123\n45"])
def test_a_malformed_otp_is_invalid_input(owner, otp):
    assert start_onboarding(owner, otp).status_code == 422


def test_an_otp_may_be_typed_in_arabic_digits(owner):
    assert onboard_workspace(owner, "١٢٣٣٤٥")["certificate"]["status"] == "valid"


def test_onboarding_passes_six_checks_and_activates_the_workspace(owner, zatca):
    setup = onboard_workspace(owner)

    assert [len(checks) for checks in zatca.passed_checks.values()] == [6]
    assert (setup["onboarding"], setup["certificate"]["status"]) == (None, "valid")
    assert owner.get("/workspace")["einvoiceStatus"] == "active"


def test_a_long_arabic_legal_name_can_be_onboarded(owner):
    owner.patch("/workspace", {"legalName": "ش" * 120})

    assert onboard_workspace(owner)["certificate"]["status"] == "valid"


def test_a_second_start_is_refused_while_one_is_running(owner):
    start_onboarding(owner)

    assert start_onboarding(owner).json["code"] == "onboarding_running"


def test_a_wrong_otp_is_explained_and_leaves_the_workspace_in_phase_one(owner):
    setup = onboard_workspace(owner, "000000")

    assert setup["onboarding"]["failure"] == "invalid_otp"
    assert owner.get("/workspace")["einvoiceStatus"] == "none"


def test_a_new_otp_replaces_a_failed_onboarding(owner):
    onboard_workspace(owner, "000000")

    assert onboard_workspace(owner)["certificate"]["status"] == "valid"


def test_a_refused_compliance_document_shows_the_progress_and_the_errors(owner, zatca):
    zatca.modes["CHECK-3"] = Mode.REJECT

    onboarding = onboard_workspace(owner)["onboarding"]

    assert (onboarding["failure"], onboarding["passedCheckCount"]) == ("refused", 2)
    assert "BR-KSA-44" in onboarding["errors"][0]


@pytest.mark.parametrize("document_number", [None, "CHECK-4"])
def test_onboarding_resumes_after_an_outage_without_a_new_otp(owner, zatca, document_number):
    zatca.modes[document_number] = Mode.OFFLINE
    assert onboard_workspace(owner)["onboarding"]["failure"] == "unavailable"
    zatca.modes.clear()

    owner.post("/einvoicing/onboarding/resume")
    run_job(owner.app, advance_due_onboardings)

    assert owner.get("/einvoicing")["certificate"]["status"] == "valid"


def test_onboarding_resumes_after_a_compliance_response_is_lost(owner, zatca):
    zatca.modes["CHECK-4"] = Mode.GATEWAY_TIMEOUT
    assert onboard_workspace(owner)["onboarding"]["failure"] == "unavailable"
    zatca.modes.clear()

    owner.post("/einvoicing/onboarding/resume")
    run_job(owner.app, advance_due_onboardings)

    assert owner.get("/einvoicing")["certificate"]["status"] == "valid"


def test_a_refused_onboarding_cannot_resume(owner):
    onboard_workspace(owner, "000000")

    assert owner.send("POST", "/einvoicing/onboarding/resume").json["code"] == "not_resumable"


def test_the_otp_is_stored_encrypted(owner):
    start_onboarding(owner)

    with owner.open_session() as session:
        assert decrypt_secret(session.scalar(select(EInvoiceOnboarding.encrypted_otp))) == OTP


def test_the_key_and_secret_are_stored_encrypted_and_never_returned(seller):
    with seller.open_session() as session:
        credential = session.scalars(select(EInvoiceCredential)).one()
        ciphertexts = [credential.encrypted_private_key, credential.encrypted_secret]
        private_key, secret = map(decrypt_secret, ciphertexts)

    response_text = seller.send("GET", "/einvoicing").text
    assert private_key.startswith("-----BEGIN PRIVATE KEY-----")
    assert not any(value in response_text for value in [*ciphertexts, secret, "PRIVATE KEY"])


@pytest.mark.parametrize("mode", [Mode.NORMAL, Mode.RENEWAL_CHECKS, Mode.REVOKE])
def test_a_renewal_starts_a_new_chain_under_a_new_certificate(seller, zatca, mode):
    run_submissions(seller, create_invoice(seller))
    zatca.modes[None] = mode

    onboard_workspace(seller)
    einvoice = run_submissions(seller, create_invoice(seller))

    before, after = list_documents(seller)
    assert einvoice["submissionStatus"] == "reported"
    assert (after.counter, after.previous_hash) == (1, before.previous_hash)
    assert after.certificate != before.certificate


def test_a_failed_renewal_keeps_the_current_certificate(seller):
    onboard_workspace(seller, "000000")

    assert run_submissions(seller, create_invoice(seller))["submissionStatus"] == "reported"


@pytest.mark.parametrize(("days", "status"), [(31, "valid"), (29, "expiring"), (-1, "expired")])
def test_the_certificate_status_follows_its_expiry(seller, days, status):
    with seller.open_session() as session:
        credential = session.scalars(select(EInvoiceCredential)).one()
        credential.expires_at = datetime.now(UTC) + timedelta(days=days)

    assert seller.get("/einvoicing")["certificate"]["status"] == status


def test_a_changed_vat_number_is_onboarded_as_a_new_taxpayer(seller):
    seller.patch("/workspace", {"vatNumber": "399999999900003"})
    assert seller.get("/einvoicing")["certificate"]["status"] == "vat_number_changed"

    certificate = onboard_workspace(seller)["certificate"]

    assert (certificate["status"], certificate["vatNumber"]) == ("valid", "399999999900003")


def test_a_certificate_belongs_to_one_environment(seller, override_settings):
    override_settings(zatca_environment="simulation")

    assert seller.get("/einvoicing")["certificate"] is None
