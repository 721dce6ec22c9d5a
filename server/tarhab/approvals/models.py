from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped


class Approvable:
    """Mixin for a quotation, expense or task. The ids are member ids."""

    submitted_by_id: Mapped[UUID | None]
    submitted_at: Mapped[datetime | None]
    # An approval with no approver means that nobody was eligible: "No approval needed".
    approved_by_id: Mapped[UUID | None]
    approved_at: Mapped[datetime | None]
    rejection_reason: Mapped[str | None]

    @property
    def is_approval_waived(self) -> bool:
        return self.approved_at is not None and self.approved_by_id is None
