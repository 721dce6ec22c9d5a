from sqlalchemy import delete

from tarhab.checkin.models import CheckInScan
from tarhab.core.database import db
from tarhab.guests.models import Guest


def erase_guest_scans(guest: Guest) -> None:
    """Delete `guest`'s check-in history. The guest's event must be locked."""
    db.session.execute(delete(CheckInScan).where(CheckInScan.guest_id == guest.id))
