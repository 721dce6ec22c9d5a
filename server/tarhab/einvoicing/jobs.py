"""The worker's e-invoicing jobs. Each row is claimed and committed before ZATCA is called."""

import logging
import time
from collections.abc import Callable
from datetime import timedelta
from typing import TypeVar

from flask import current_app
from sqlalchemy import ColumnElement, and_, select, update

from tarhab.core.background import schedule_job
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.tenancy import across_workspaces, activate_workspace
from tarhab.einvoicing.alerts import Alert, alert_owners, build_unreported_filter
from tarhab.einvoicing.credentials import get_environment
from tarhab.einvoicing.models import (
    RENEWAL_PERIOD,
    EInvoiceCredential,
    EInvoiceDocument,
    EInvoiceOnboarding,
)
from tarhab.einvoicing.onboarding import advance_onboarding
from tarhab.einvoicing.submission import submit_document
from tarhab.invoices.models import Invoice
from tarhab.workspaces.iteration import process_workspaces
from tarhab.workspaces.models import Workspace

WorkT = TypeVar("WorkT", EInvoiceDocument, EInvoiceOnboarding)

logger = logging.getLogger(__name__)

_RESEND_INTERVAL = timedelta(minutes=15)
_ONBOARDING_LEASE_DURATION = timedelta(minutes=2)
# A run ends after this long, so that a backlog does not hold up the other jobs.
_MAX_RUN_SECONDS = 10


@schedule_job(timedelta(seconds=10))
def submit_due_documents() -> None:
    _process_due_rows(EInvoiceDocument, _RESEND_INTERVAL, submit_document)


@schedule_job(timedelta(seconds=10))
def advance_due_onboardings() -> None:
    _process_due_rows(EInvoiceOnboarding, _ONBOARDING_LEASE_DURATION, advance_onboarding)


@schedule_job(timedelta(minutes=15))
def alert_unreported_invoices() -> None:
    statement = select(Invoice.workspace_id).where(_build_unalerted_filter()).distinct()
    process_workspaces(statement, _alert_unreported_invoices)


@schedule_job(timedelta(hours=1))
def alert_expiring_certificates() -> None:
    statement = select(EInvoiceCredential.workspace_id).where(_build_expiring_filter())
    process_workspaces(statement, _alert_expiring_certificate)


def _build_unalerted_filter() -> ColumnElement[bool]:
    return build_unreported_filter() & Invoice.unreported_alert_at.is_(None)


def _alert_unreported_invoices() -> None:
    mark = update(Invoice).where(_build_unalerted_filter()).values(unreported_alert_at=get_now())
    if db.session.scalars(mark.returning(Invoice.id)).all():
        alert_owners(Alert.UNREPORTED)


def _build_expiring_filter() -> ColumnElement[bool]:
    return and_(
        EInvoiceCredential.environment == get_environment(),
        EInvoiceCredential.expires_at <= get_now() + RENEWAL_PERIOD,
        EInvoiceCredential.expiry_alert_at.is_(None),
    )


def _alert_expiring_certificate() -> None:
    mark = update(EInvoiceCredential).where(_build_expiring_filter())
    mark = mark.values(expiry_alert_at=get_now())
    if db.session.scalars(mark.returning(EInvoiceCredential.id)).all():
        alert_owners(Alert.CERTIFICATE_EXPIRING)


def _process_due_rows(
    model: type[WorkT], retry_delay: timedelta, process_row: Callable[[WorkT], None]
) -> None:
    """A row is due again after `retry_delay`, unless `process_row` changes its `due_at`."""
    deadline = time.monotonic() + _MAX_RUN_SECONDS
    while time.monotonic() < deadline:
        # A new context gives a new database session, which each workspace needs.
        with current_app.app_context():
            row = _lock_next_due(model)
            if row is None:
                return
            activate_workspace(db.session.get_one(Workspace, row.workspace_id))
            row.due_at = get_now() + retry_delay
            db.session.commit()
            row_id = row.id
            try:
                process_row(row)
                db.session.commit()
            except Exception:
                logger.exception("%s %s failed unexpectedly.", model.__name__, row_id)


def _lock_next_due(model: type[WorkT]) -> WorkT | None:
    statement = (
        select(model)
        .where(model.due_at <= get_now(), model.environment == get_environment())
        .order_by(model.due_at)
        .limit(1)
        .with_for_update(skip_locked=True, key_share=True)
    )
    return db.session.scalar(across_workspaces(statement))
