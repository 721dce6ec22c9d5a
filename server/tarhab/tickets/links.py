from tarhab.config import get_settings
from tarhab.guests.models import Guest


def build_ticket_url(guest: Guest) -> str:
    return f"{get_settings().public_url}/t/{guest.ticket_token}"


def build_opt_out_url(guest: Guest) -> str:
    """Return the URL for `List-Unsubscribe`: GET asks for confirmation, POST opts out."""
    return f"{build_ticket_url(guest)}/opt-out"
