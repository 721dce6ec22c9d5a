from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, insert, literal, select
from sqlalchemy.dialects.postgresql import ARRAY

from tarhab.core.background import trigger_job_after_commit
from tarhab.core.database import db
from tarhab.guests.bulk import NewGuest
from tarhab.mail.jobs import send_queued_emails
from tarhab.mail.models import OutgoingEmail
from tarhab.tickets.emails import TICKET_EMAIL_KIND


def queue_ticket_emails(guests: Iterable[NewGuest]) -> None:
    """Like `queue_ticket_email` for each of `guests`, in one statement."""
    guest_ids: list[UUID] = [guest.id for guest in guests if guest.email]
    rows = select(
        func.gen_random_uuid(),
        literal(TICKET_EMAIL_KIND),
        func.unnest(bindparam("guest_ids", guest_ids, type_=ARRAY(Uuid))),
    )
    db.session.execute(insert(OutgoingEmail).from_select(["id", "kind", "record_id"], rows))
    trigger_job_after_commit(send_queued_emails)
