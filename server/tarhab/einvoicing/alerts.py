"""Emails that tell the owners when e-invoicing needs them."""

from collections.abc import Callable
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from flask_babel import force_locale
from flask_babel import gettext as _
from sqlalchemy import ColumnElement, and_, select

from tarhab.accounts.models import User
from tarhab.adapters.smtp import Email
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.einvoicing.credentials import find_credential
from tarhab.einvoicing.models import SubmissionStatus
from tarhab.einvoicing.signing import SAUDI_TIMEZONE
from tarhab.invoices.models import Invoice
from tarhab.mail.jobs import queue_email, register_composer
from tarhab.mail.rendering import render_email
from tarhab.workspaces.models import Member, Role, get_active_workspace

# Half of the 24 hours that ZATCA allows.
_UNREPORTED_ALERT_DELAY = timedelta(hours=12)
_MAX_LISTED_NUMBERS = 20

# Returns the subject, the advice and the details, or None when the alert no longer applies.
AlertWriter = Callable[[], tuple[str, str, list[str]] | None]


class Alert(StrEnum):
    UNREPORTED = "einvoice_unreported"
    CERTIFICATE_REFUSED = "einvoice_certificate_refused"
    CERTIFICATE_EXPIRING = "einvoice_certificate_expiring"


def alert_owners(alert: Alert) -> None:
    owners = select(Member.id).where(Member.role == Role.OWNER, Member.user_id.is_not(None))
    for member_id in db.session.scalars(owners).all():
        queue_email(alert.value, member_id)


def build_unreported_filter() -> ColumnElement[bool]:
    """Match the simplified documents that ZATCA has not accepted 12 hours after their issue."""
    return and_(
        Invoice.submission_status.in_([SubmissionStatus.PENDING, SubmissionStatus.REJECTED]),
        Invoice.buyer_snapshot["is_business"].as_boolean().is_(False),
        Invoice.issued_at <= get_now() - _UNREPORTED_ALERT_DELAY,
    )


def _register_alert(alert: Alert) -> Callable[[AlertWriter], AlertWriter]:
    def register(write_alert: AlertWriter) -> AlertWriter:
        register_composer(alert.value)(lambda member_id: _compose_email(member_id, write_alert))
        return write_alert

    return register


def _compose_email(member_id: UUID, write_alert: AlertWriter) -> Email | None:
    member = db.session.get(Member, member_id)
    workspace = get_active_workspace()
    if member is None or member.user_id is None or workspace.deleted_at:
        return None
    with force_locale(workspace.locale):
        texts = write_alert()
        if texts is None:
            return None
        subject, advice, details = texts
        return render_email(
            "einvoicing/alert",
            db.session.get_one(User, member.user_id).email,
            subject,
            advice=advice,
            details=details,
            workspace=workspace.name,
        )


@_register_alert(Alert.UNREPORTED)
def _write_unreported_alert() -> tuple[str, str, list[str]] | None:
    statement = select(Invoice.number).where(build_unreported_filter())
    oldest_first = statement.order_by(Invoice.issued_at).limit(_MAX_LISTED_NUMBERS)
    numbers = list(db.session.scalars(oldest_first))
    advice = _(
        "A simplified invoice must reach ZATCA within 24 hours, and these have waited more than 12."
        " In Tarhab, open Finance, then Invoices, and choose Needs attention to see them all."
    )
    return (_("Invoices haven’t been reported to ZATCA"), advice, numbers) if numbers else None


@_register_alert(Alert.CERTIFICATE_REFUSED)
def _write_refusal_alert() -> tuple[str, str, list[str]] | None:
    credential = find_credential()
    if credential is None or not credential.is_refused:
        return None
    advice = _(
        "Your invoices are saved, and will be sent once you renew the certificate."
        " In Tarhab, open Settings, then E-invoicing."
    )
    return _("ZATCA is refusing your certificate"), advice, []


@_register_alert(Alert.CERTIFICATE_EXPIRING)
def _write_expiry_alert() -> tuple[str, str, list[str]] | None:
    credential = find_credential()
    if credential is None or credential.expiry_alert_at is None:
        return None
    advice = _(
        "You can’t issue invoices after this date until you renew it."
        " In Tarhab, open Settings, then E-invoicing."
    )
    expiry_date = credential.expires_at.astimezone(SAUDI_TIMEZONE).date()
    return _("Your ZATCA certificate expires soon"), advice, [expiry_date.isoformat()]
