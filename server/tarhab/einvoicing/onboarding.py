"""The steps that turn an OTP into a production CSID, at one call to ZATCA a step."""

from http import HTTPStatus
from uuid import uuid4

from sqlalchemy import update

from tarhab.adapters.zatca import Csid, SubmissionEndpoint, ZatcaResponse
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.encryption import decrypt_secret, encrypt_secret
from tarhab.core.records import lock_record
from tarhab.documents.parties import build_seller
from tarhab.einvoicing.certificates import Certificate, decrypt_private_key
from tarhab.einvoicing.compliance import CHECK_COUNT, build_compliance_document
from tarhab.einvoicing.credentials import (
    create_client,
    decrypt_csid,
    find_credential,
    lock_credential,
)
from tarhab.einvoicing.models import (
    EInvoiceCredential,
    EInvoiceDocument,
    EInvoiceOnboarding,
    OnboardingFailure,
    OnboardingStep,
)
from tarhab.einvoicing.signing import Signer, sign_document
from tarhab.einvoicing.ubl import FIRST_PREVIOUS_HASH
from tarhab.workspaces.models import EInvoiceStatus, Workspace, get_active_workspace

_REFUSAL_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.UNAUTHORIZED)


def advance_onboarding(onboarding: EInvoiceOnboarding) -> None:
    """Take the next step. Afterwards `onboarding` is due again, has failed, or is deleted."""
    match onboarding.step:
        case OnboardingStep.COMPLIANCE_CERTIFICATE:
            _redeem_otp(onboarding)
        case OnboardingStep.COMPLIANCE_CHECKS:
            _run_compliance_check(onboarding)
        case OnboardingStep.PRODUCTION_CERTIFICATE:
            _request_production_csid(onboarding)


def _redeem_otp(onboarding: EInvoiceOnboarding) -> None:
    otp = decrypt_secret(onboarding.encrypted_otp or "")
    response = _request_renewal(onboarding, otp)
    if response and response.status_code == HTTPStatus.OK and response.csid:
        _install_credential(onboarding, response.csid)
        return
    response = response or create_client().request_compliance_csid(onboarding.csr_pem, otp)
    # A renewal answers 428 with a compliance CSID when it needs the checks to be repeated.
    is_issued = response.status_code in (HTTPStatus.OK, HTTPStatus.PRECONDITION_REQUIRED)
    if not is_issued or response.csid is None:
        _fail_onboarding(onboarding, response)
        return
    onboarding.encrypted_otp = None
    onboarding.compliance_request_id = str(response.body["requestID"])
    onboarding.compliance_token = response.csid.token
    onboarding.encrypted_compliance_secret = encrypt_secret(response.csid.secret)
    onboarding.step = OnboardingStep.COMPLIANCE_CHECKS
    onboarding.due_at = get_now()


def _request_renewal(onboarding: EInvoiceOnboarding, otp: str) -> ZatcaResponse | None:
    """Return None unless the taxpayer has a CSID that ZATCA still accepts."""
    credential = find_credential()
    if credential is None or credential.vat_number != onboarding.vat_number:
        return None
    csid = decrypt_csid(credential)
    response = create_client().renew_production_csid(csid, onboarding.csr_pem, otp)
    return None if response.status_code == HTTPStatus.UNAUTHORIZED else response


def _run_compliance_check(onboarding: EInvoiceOnboarding) -> None:
    csid = _decrypt_compliance_csid(onboarding)
    index = onboarding.passed_check_count
    content = build_compliance_document(index, build_seller(get_active_workspace()))
    signer = Signer(
        decrypt_private_key(onboarding.encrypted_private_key), Certificate.from_token(csid.token)
    )
    signed = sign_document(content, signer, index + 1, onboarding.last_hash)
    response = create_client().submit_document(
        SubmissionEndpoint.COMPLIANCE, csid, signed.uuid, signed.hash, signed.xml
    )
    if response.status_code not in (HTTPStatus.OK, HTTPStatus.ACCEPTED):
        _fail_onboarding(onboarding, response)
        return
    onboarding.passed_check_count += 1
    onboarding.last_hash = signed.hash
    if onboarding.passed_check_count == CHECK_COUNT:
        onboarding.step = OnboardingStep.PRODUCTION_CERTIFICATE
    onboarding.due_at = get_now()


def _request_production_csid(onboarding: EInvoiceOnboarding) -> None:
    response = create_client().request_production_csid(
        _decrypt_compliance_csid(onboarding), onboarding.compliance_request_id or ""
    )
    if response.status_code == HTTPStatus.OK and response.csid:
        _install_credential(onboarding, response.csid)
    else:
        _fail_onboarding(onboarding, response)


def _decrypt_compliance_csid(onboarding: EInvoiceOnboarding) -> Csid:
    secret = decrypt_secret(onboarding.encrypted_compliance_secret or "")
    return Csid(onboarding.compliance_token or "", secret)


def _install_credential(onboarding: EInvoiceOnboarding, csid: Csid) -> None:
    """Start a new chain under `csid`, and resend the documents that were waiting for it."""
    lock_record(Workspace, onboarding.workspace_id).einvoice_status = EInvoiceStatus.ACTIVE
    is_pending = EInvoiceDocument.due_at.is_not(None)
    db.session.execute(update(EInvoiceDocument).where(is_pending).values(due_at=get_now()))

    credential = lock_credential() if find_credential() else EInvoiceCredential()
    credential.environment = onboarding.environment
    credential.vat_number = onboarding.vat_number
    credential.encrypted_private_key = onboarding.encrypted_private_key
    credential.token = csid.token
    credential.encrypted_secret = encrypt_secret(csid.secret)
    credential.issued_at = get_now()
    credential.expires_at = Certificate.from_token(csid.token).parsed.not_valid_after_utc
    credential.is_refused = False
    credential.expiry_alert_at = None
    credential.chain_id = uuid4()
    credential.last_counter = 0
    credential.last_hash = FIRST_PREVIOUS_HASH
    db.session.add(credential)
    db.session.delete(onboarding)


def _fail_onboarding(onboarding: EInvoiceOnboarding, response: ZatcaResponse) -> None:
    workspace = lock_record(Workspace, onboarding.workspace_id)
    if workspace.einvoice_status == EInvoiceStatus.ONBOARDING:
        workspace.einvoice_status = EInvoiceStatus.NONE
    onboarding.due_at = None
    onboarding.failure = _classify_failure(response)
    if onboarding.failure != OnboardingFailure.UNAVAILABLE:
        onboarding.encrypted_otp = None
        onboarding.errors = response.errors


def _classify_failure(response: ZatcaResponse) -> OnboardingFailure:
    if response.status_code not in _REFUSAL_STATUSES:
        return OnboardingFailure.UNAVAILABLE
    if "Invalid-OTP" in response.text:
        return OnboardingFailure.INVALID_OTP
    return OnboardingFailure.REFUSED
