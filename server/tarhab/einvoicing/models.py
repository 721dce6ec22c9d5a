from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column


class SubmissionStatus(StrEnum):
    PENDING = "pending"
    REPORTED = "reported"
    CLEARED = "cleared"
    REJECTED = "rejected"


@dataclass(frozen=True)
class EInvoice:
    """A phase 1 invoice has only `qr_base64`."""

    uuid: UUID | None
    hash: str | None
    qr_base64: str
    submission_status: SubmissionStatus | None
    errors: list[str]


class EInvoiceState:
    """Mixin for the e-invoicing columns of an invoice."""

    einvoice_uuid: Mapped[UUID | None]
    einvoice_hash: Mapped[str | None]
    qr_base64: Mapped[str | None]
    # The immutability trigger reads it: seller and buyer can change only while it is `rejected`.
    submission_status: Mapped[SubmissionStatus | None]
    submission_errors: Mapped[list[str]] = mapped_column(default=list)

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
        )
