"""Sends due deliveries so that a killed worker loses none and repeats no guest message."""

import logging
import time
from collections.abc import Callable
from datetime import datetime, timedelta
from typing import TypeVar

from flask import current_app
from sqlalchemy import ColumnElement, Update, select, update

from tarhab.adapters.errors import (
    DeliveryError,
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.outages import is_database_outage
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.mail.models import Delivery, DeliveryStatus
from tarhab.workspaces.models import Workspace

DeliveryT = TypeVar("DeliveryT", bound=Delivery)

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
_RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (4, 16, 64, 256, 1024, 4096, 16384)]
# A run ends after this long, so that a large mailing does not hold up the other jobs.
_MAX_RUN_SECONDS = 10
_UNRESOLVED_STATUSES = (DeliveryStatus.SENDING, DeliveryStatus.UNKNOWN)


class DeliverySkippedError(DeliveryError):
    """Raised by a sender when the message should no longer go out."""


def send_due_deliveries(model: type[DeliveryT], send: Callable[[DeliveryT], None]) -> None:
    """Call `send` for each due row of `model`, with the row's workspace active."""
    deadline = time.monotonic() + _MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        # A new context gives a new database session, which each workspace needs.
        with current_app.app_context():
            delivery = _lock_next_due(model)
            if delivery is None:
                return
            _process_delivery(delivery, send)
            db.session.commit()


def mark_sent(delivery: Delivery, attempt_number: int) -> None:
    """Record on the locked `delivery` that the provider took it, unless more is already known."""
    if delivery.attempt_count == attempt_number and delivery.status in _UNRESOLVED_STATUSES:
        delivery.sent_at = get_now()
        _finish_delivery(delivery, DeliveryStatus.SENT, None)


def mark_delivered(delivery: Delivery) -> None:
    """Record that the locked `delivery` arrived. This is final, whichever attempt it was."""
    delivery.sent_at = delivery.sent_at or get_now()
    _finish_delivery(delivery, DeliveryStatus.DELIVERED, None)


def mark_failed(delivery: Delivery, attempt_number: int, error: DeliveryError) -> None:
    """Record a provider's later report of `error` on the locked `delivery`.

    A repeated report, and a report about an earlier attempt, change nothing.
    """
    is_pending = delivery.status in (*_UNRESOLVED_STATUSES, DeliveryStatus.SENT)
    if delivery.attempt_count == attempt_number and is_pending:
        delivery.sent_at = None
        _record_error(delivery, error)


def finish_queued_deliveries(
    model: type[Delivery], condition: ColumnElement[bool], status: DeliveryStatus, reason: str
) -> None:
    """End the queued rows that match `condition` without sending them."""
    statement = _build_queued_update(model, condition)
    db.session.execute(statement.values(status=status, error=reason, due_at=None))


def postpone_queued_deliveries(
    model: type[Delivery], condition: ColumnElement[bool], resume_at: datetime
) -> None:
    statement = _build_queued_update(model, condition & (model.due_at < resume_at))
    db.session.execute(statement.values(due_at=resume_at))


def _build_queued_update(model: type[Delivery], condition: ColumnElement[bool]) -> Update:
    # A locked row is one that a worker is claiming; waiting for it could deadlock two workers.
    queued_ids = (
        select(model.id)
        .where(condition, model.status == DeliveryStatus.QUEUED)
        .with_for_update(skip_locked=True, of=model)
    )
    return (
        update(model).where(model.id.in_(queued_ids)).execution_options(synchronize_session=False)
    )


def _lock_next_due(model: type[DeliveryT]) -> DeliveryT | None:
    statement = (
        select(model)
        .where(model.due_at <= get_now())
        .order_by(model.due_at)
        .limit(1)
        .with_for_update(skip_locked=True, of=model)
    )
    return db.session.scalar(across_workspaces(statement))


def _process_delivery(delivery: DeliveryT, send: Callable[[DeliveryT], None]) -> None:
    activate_workspace(db.session.get_one(Workspace, delivery.workspace_id))
    if delivery.status == DeliveryStatus.SENDING:
        _record_error(delivery, _build_interruption_error(type(delivery)))
        return

    delivery_id, attempt_number = delivery.id, delivery.attempt_count + 1
    delivery.status = DeliveryStatus.SENDING
    delivery.attempt_count = attempt_number
    delivery.due_at = get_now() + LEASE_DURATION
    db.session.commit()
    error = _attempt_delivery(delivery, send)

    # During the call, a webhook can have advanced the row, and an erasure can have deleted it.
    current = db.session.get(
        type(delivery), delivery_id, with_for_update=True, populate_existing=True
    )
    if current is None:
        return
    if error is None:
        mark_sent(current, attempt_number)
    elif current.attempt_count == attempt_number and current.status in _UNRESOLVED_STATUSES:
        _record_error(current, error)


def _attempt_delivery(
    delivery: DeliveryT, send: Callable[[DeliveryT], None]
) -> DeliveryError | None:
    try:
        send(delivery)
    except DeliveryError as error:
        return error
    except Exception as error:
        db.session.rollback()
        logger.exception("Delivery %s failed unexpectedly.", delivery.id)
        if is_database_outage(error):
            return _build_interruption_error(type(delivery))
        return PermanentDeliveryError("internal_error")
    return None


def _build_interruption_error(model: type[Delivery]) -> DeliveryError:
    if model.repeats_after_interruption:
        return TemporaryDeliveryError("interrupted")
    return UnknownOutcomeError("interrupted")


def _record_error(delivery: Delivery, error: DeliveryError) -> None:
    if isinstance(error, DeliverySkippedError):
        _finish_delivery(delivery, DeliveryStatus.SKIPPED, error.reason)
    elif isinstance(error, TemporaryDeliveryError):
        _schedule_retry(delivery, error.reason)
    elif isinstance(error, PermanentDeliveryError):
        _finish_delivery(delivery, DeliveryStatus.FAILED, error.reason)
    else:
        _finish_delivery(delivery, DeliveryStatus.UNKNOWN, error.reason)


def _schedule_retry(delivery: Delivery, reason: str) -> None:
    if delivery.attempt_count > len(_RETRY_DELAYS):
        _finish_delivery(delivery, DeliveryStatus.FAILED, reason)
        return
    delivery.status = DeliveryStatus.QUEUED
    delivery.error = reason
    delivery.due_at = get_now() + _RETRY_DELAYS[delivery.attempt_count - 1]


def _finish_delivery(delivery: Delivery, status: DeliveryStatus, reason: str | None) -> None:
    delivery.status = status
    delivery.error = reason
    delivery.due_at = None
