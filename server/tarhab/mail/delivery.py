"""Sends due deliveries so that a killed worker loses none and repeats none."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from flask import current_app
from sqlalchemy import select

from tarhab.adapters.errors import (
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.mail.models import Delivery, DeliveryStatus
from tarhab.workspaces.models import Workspace

DeliveryT = TypeVar("DeliveryT", bound=Delivery)

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=2)
_RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (4, 16, 64, 256, 1024, 4096, 16384)]
# A run ends after this long, so that a large mailing does not hold up the other jobs.
_MAX_RUN_SECONDS = 10


class DeliverySkippedError(Exception):
    """Raised by a sender when the message should no longer go out; the argument is the reason."""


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
        _finish_delivery(delivery, DeliveryStatus.UNKNOWN, "interrupted")
        return

    delivery.status = DeliveryStatus.SENDING
    delivery.attempt_count += 1
    delivery.due_at = get_now() + LEASE_DURATION
    db.session.commit()
    try:
        send(delivery)
    except DeliverySkippedError as error:
        _finish_delivery(delivery, DeliveryStatus.SKIPPED, str(error))
    except TemporaryDeliveryError as error:
        _schedule_retry(delivery, error.reason)
    except PermanentDeliveryError as error:
        _finish_delivery(delivery, DeliveryStatus.FAILED, error.reason)
    except UnknownOutcomeError as error:
        _finish_delivery(delivery, DeliveryStatus.UNKNOWN, error.reason)
    except Exception:
        logger.exception("Delivery %s failed unexpectedly.", delivery.id)
        db.session.rollback()
        _finish_delivery(delivery, DeliveryStatus.FAILED, "internal_error")
    else:
        delivery.sent_at = get_now()
        _finish_delivery(delivery, DeliveryStatus.SENT, None)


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
