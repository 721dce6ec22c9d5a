from sqlalchemy import delete

from tarhab.core.database import db
from tarhab.guests.models import Guest
from tarhab.messaging.models import MessageSend


def erase_guest_messages(guest: Guest) -> None:
    """Remove `guest` from every message log, and cancel what is still queued for them."""
    db.session.execute(delete(MessageSend).where(MessageSend.guest_id == guest.id))
