from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.clock import get_now
from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference
from tarhab.mail.models import build_due_index

RENEWAL_PERIOD = timedelta(days=30)


class SubmissionStatus(StrEnum):
    PENDING = "pending"
    REPORTED = "reported"
    CLEARED = "cleared"
    REJECTED = "rejected"


class DelayReason(StrEnum):
    """Why the last attempt left a document pending."""

    UNAVAILABLE = "unavailable"
    UNAUTHORIZED = "unauthorized"


@dataclass(frozen=True)
class EInvoice:
    """A phase 1 invoice has only `qr_base64`."""

    uuid: UUID | None
    hash: str | None
    qr_base64: str
    submission_status: SubmissionStatus | None
    errors: list[str]
    warnings: list[str]
    delay_reason: DelayReason | None
    accepted_at: datetime | None
    xml_file_name: str | None


class EInvoiceState:
    """Mixin for the e-invoicing columns of an invoice. They describe its latest XML."""

    # The id of that `EInvoiceDocument`.
    einvoice_uuid: Mapped[UUID | None]
    einvoice_hash: Mapped[str | None]
    qr_base64: Mapped[str | None]
    xml_file_name: Mapped[str | None]
    # The immutability trigger reads it: seller and buyer can change only while it is `rejected`.
    submission_status: Mapped[SubmissionStatus | None] = mapped_column(index=True)
    submission_errors: Mapped[list[str]] = mapped_column(default=list)
    submission_warnings: Mapped[list[str]] = mapped_column(default=list)
    submission_delay_reason: Mapped[DelayReason | None]
    submission_accepted_at: Mapped[datetime | None]
    unreported_alert_at: Mapped[datetime | None]

    @property
    def einvoice(self) -> EInvoice | None:
        """None outside Saudi Arabia."""
        if self.qr_base64 is None:
            return None
        return EInvoice(
            uuid=self.einvoice_uuid,
            hash=self.einvoice_hash,
            qr_base64=self.qr_base64,
            submission_status=self.submission_status,
            errors=self.submission_errors,
            warnings=self.submission_warnings,
            delay_reason=self.submission_delay_reason,
            accepted_at=self.submission_accepted_at,
            xml_file_name=self.xml_file_name,
        )


class EInvoiceDocument(WorkspaceScoped, Base):
    """One generated XML, whose `cbc:UUID` is `id`. An invoice gains another at each correction."""

    __tablename__ = "einvoice_documents"
    __table_args__ = (
        build_reference("invoice_id", "invoices", "CASCADE"),
        UniqueConstraint("chain_id", "counter"),
        Index(None, "invoice_id"),
        build_due_index(__tablename__),
    )

    invoice_id: Mapped[UUID]
    environment: Mapped[str]
    chain_id: Mapped[UUID]
    counter: Mapped[int]
    hash: Mapped[str]
    is_standard: Mapped[bool]
    xml: Mapped[bytes]
    cleared_xml: Mapped[bytes | None]
    # The time of the next attempt; NULL once ZATCA has accepted or rejected the document.
    due_at: Mapped[datetime | None] = mapped_column(default=get_now)

    @property
    def legal_xml(self) -> bytes:
        return self.cleared_xml or self.xml


class EInvoiceResponse(WorkspaceScoped, Base):
    """The outcome of one submission attempt."""

    __tablename__ = "einvoice_responses"
    __table_args__ = (
        build_reference("document_id", "einvoice_documents", "CASCADE"),
        Index(None, "document_id"),
    )

    document_id: Mapped[UUID]
    endpoint: Mapped[str]
    # NULL when no response arrived; `body` then names the network error.
    status_code: Mapped[int | None]
    body: Mapped[str]


class CertificateStatus(StrEnum):
    VALID = "valid"
    EXPIRING = "expiring"
    EXPIRED = "expired"
    REFUSED = "refused"
    VAT_NUMBER_CHANGED = "vat_number_changed"


class EInvoiceCredential(WorkspaceScoped, Base):
    """The production CSID and the head of its chain. A renewal overwrites the row."""

    __tablename__ = "einvoice_credentials"
    __table_args__ = (UniqueConstraint("workspace_id", "environment"),)

    environment: Mapped[str]
    vat_number: Mapped[str]
    encrypted_private_key: Mapped[str]
    token: Mapped[str]
    encrypted_secret: Mapped[str]
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # Whether ZATCA answered the last submission with 401.
    is_refused: Mapped[bool]
    expiry_alert_at: Mapped[datetime | None]

    # These three change only under the row lock.
    chain_id: Mapped[UUID]
    last_counter: Mapped[int]
    last_hash: Mapped[str]

    def get_status(self, workspace_vat_number: str | None) -> CertificateStatus:
        remaining_time = self.expires_at - get_now()
        if workspace_vat_number != self.vat_number:
            return CertificateStatus.VAT_NUMBER_CHANGED
        if remaining_time <= timedelta(0):
            return CertificateStatus.EXPIRED
        if self.is_refused:
            return CertificateStatus.REFUSED
        if remaining_time <= RENEWAL_PERIOD:
            return CertificateStatus.EXPIRING
        return CertificateStatus.VALID


class OnboardingStep(StrEnum):
    COMPLIANCE_CERTIFICATE = "compliance_certificate"
    COMPLIANCE_CHECKS = "compliance_checks"
    PRODUCTION_CERTIFICATE = "production_certificate"


class OnboardingFailure(StrEnum):
    INVALID_OTP = "invalid_otp"
    UNAVAILABLE = "unavailable"
    REFUSED = "refused"


class EInvoiceOnboarding(WorkspaceScoped, Base):
    """An onboarding or renewal that is running or has failed. Success deletes the row."""

    __tablename__ = "einvoice_onboardings"
    __table_args__ = (UniqueConstraint("workspace_id", "environment"),)

    environment: Mapped[str]
    vat_number: Mapped[str]
    encrypted_private_key: Mapped[str]
    csr_pem: Mapped[str]
    # Erased once ZATCA has answered it.
    encrypted_otp: Mapped[str | None]
    step: Mapped[OnboardingStep] = mapped_column(default=OnboardingStep.COMPLIANCE_CERTIFICATE)
    compliance_request_id: Mapped[str | None]
    compliance_token: Mapped[str | None]
    encrypted_compliance_secret: Mapped[str | None]
    passed_check_count: Mapped[int] = mapped_column(default=0)
    # The next compliance document's previous invoice hash.
    last_hash: Mapped[str]
    failure: Mapped[OnboardingFailure | None]
    errors: Mapped[list[str]] = mapped_column(default=list)
    # When a worker may take the next step; NULL after a failure.
    due_at: Mapped[datetime | None] = mapped_column(default=get_now)
