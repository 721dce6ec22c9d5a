"""Transactional emails, queued in the transaction that causes them."""

from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from tarhab.adapters.smtp import Email, send_email
from tarhab.config import get_settings
from tarhab.core.background import schedule_job, trigger_job_after_commit
from tarhab.core.database import db
from tarhab.mail.delivery import DeliverySkippedError, send_due_deliveries
from tarhab.mail.models import OutgoingEmail

# Builds the email about one record, or returns None when it should no longer be sent.
Composer = Callable[[UUID], Email | None]

_composers: dict[str, Composer] = {}


def register_composer(kind: str) -> Callable[[Composer], Composer]:
    """`kind` is stored in queued rows, so it must not change."""

    def register(composer: Composer) -> Composer:
        _composers[kind] = composer
        return composer

    return register


def queue_email(kind: str, record_id: UUID) -> None:
    db.session.add(OutgoingEmail(kind=kind, record_id=record_id))
    trigger_job_after_commit(send_queued_emails)


@schedule_job(timedelta(seconds=10))
def send_queued_emails() -> None:
    send_due_deliveries(OutgoingEmail, _send_outgoing_email)


def _send_outgoing_email(outgoing: OutgoingEmail) -> None:
    email = _composers[outgoing.kind](outgoing.record_id)
    if email is None:
        raise DeliverySkippedError("obsolete")
    send_email(get_settings(), email, outgoing.id)
