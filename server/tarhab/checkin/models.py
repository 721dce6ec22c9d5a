from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint, column
from sqlalchemy.orm import Mapped, mapped_column

from tarhab.core.database import Base
from tarhab.core.tenancy import WorkspaceScoped, build_reference


class ShownResult(StrEnum):
    """What the phone showed: green, amber, one of two reds, or the undo of a check-in."""

    OK = "ok"
    DUPLICATE = "duplicate"
    INVALID = "invalid"
    CANCELLED = "cancelled"
    UNDO = "undo"


class ScanResult(StrEnum):
    """What a scan amounts to, given every scan of its guest that has been uploaded."""

    OK = "ok"
    DUPLICATE = "duplicate"
    INVALID = "invalid"
    CANCELLED = "cancelled"
    VOIDED = "voided"
    UNDO = "undo"
    UNDO_REFUSED = "undo_refused"


class CheckInScan(WorkspaceScoped, Base):
    """A scan or an undo. Scans of an event are written only under the event's row lock."""

    __tablename__ = "check_in_scans"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("guest_id", "guests", "CASCADE"),
        build_reference("member_id", "members"),
        Index(None, "guest_id"),
        Index(None, "event_id", "scanned_at", "id"),
        # Covers the arrivals chart, which then reads no table row.
        Index(
            "ix_check_in_scans_arrivals",
            "event_id",
            "workspace_id",
            "scanned_at",
            postgresql_where=column("result") == ScanResult.OK.value,
        ),
        Index(
            "ix_check_in_scans_cancelled",
            "event_id",
            postgresql_where=column("result") == ScanResult.CANCELLED.value,
        ),
    )

    event_id: Mapped[UUID]
    guest_id: Mapped[UUID | None]
    # The scanned text. None for another event's ticket, which erasing its guest would not reach.
    qr_token: Mapped[str | None]
    shown_result: Mapped[ShownResult]
    result: Mapped[ScanResult]
    is_wrong_event: Mapped[bool] = mapped_column(default=False)
    member_id: Mapped[UUID]
    # The member's role at upload, so that a later demotion does not revert an undo.
    is_by_manager: Mapped[bool]
    # The event's `is_daily_check_in` at upload, so that changing it does not rescope an undo.
    is_daily: Mapped[bool]
    device_id: Mapped[str]
    device_name: Mapped[str | None]
    scanned_at: Mapped[datetime]
    # `scanned_at` before clamping. It orders scans that were clamped to the same instant.
    reported_at: Mapped[datetime]


class Scanner(WorkspaceScoped, Base):
    """A phone that has scanned at an event."""

    __tablename__ = "scanners"
    __table_args__ = (
        build_reference("event_id", "events", "CASCADE"),
        build_reference("member_id", "members"),
        UniqueConstraint("event_id", "device_id"),
    )

    event_id: Mapped[UUID]
    device_id: Mapped[str]
    device_name: Mapped[str | None]
    member_id: Mapped[UUID]
    last_synced_at: Mapped[datetime]


class SyncEpoch(Base):
    """At most one row. Its id is part of every guest cursor, so replacing it voids them all."""

    __tablename__ = "sync_epochs"
