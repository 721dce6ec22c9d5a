from sqlalchemy import update

from tarhab.checkin.models import CheckInScan
from tarhab.core.database import db
from tarhab.guests.models import Guest


def erase_guest_scans(guest: Guest) -> None:
    """Remove `guest`'s token from its scans. They stay as anonymous records of attendance."""
    statement = update(CheckInScan).where(CheckInScan.guest_id == guest.id).values(qr_token=None)
    db.session.execute(statement)
