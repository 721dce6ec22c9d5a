"""Decides whether a guest is already on an event's list."""

from collections.abc import Sequence

from sqlalchemy import false, or_, select

from tarhab.core.database import db
from tarhab.core.search import normalize_search_text
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest
from tarhab.guests.models import Guest
from tarhab.guests.queries import build_event_guest_filter

# A normalized name with an email, a phone number or neither.
IdentityKey = tuple[str, str | None]

# For more candidates, reading the whole list is faster than looking up each name.
_MAX_NAME_LOOKUPS = 50


def build_identity_keys(guest: NewGuest) -> list[IdentityKey]:
    """Two guests are the same person when they have a key in common.

    A family shares an email and namesakes share a name, so a key combines the two.
    """
    name = _normalize_name(guest.name)
    return [(name, address) for address in (guest.email, guest.phone) if address] or [(name, None)]


def load_identity_keys(event: Event, candidates: Sequence[NewGuest]) -> set[IdentityKey]:
    """Return the keys of the guests of `event` that `candidates` can match, cancelled ones too.

    Each also has a key for its name alone, so that a list of bare names still adds nobody after
    the guests' emails have been filled in.
    """
    statement = select(Guest.name, Guest.email, Guest.phone)
    if len(candidates) <= _MAX_NAME_LOOKUPS:
        names = {normalize_search_text(candidate.name) for candidate in candidates}
        statement = statement.where(or_(false(), *map(Guest.search_text.startswith, names)))
    keys: set[IdentityKey] = set()
    for name, email, phone in db.session.execute(
        statement.where(build_event_guest_filter(event.id))
    ):
        normalized_name = _normalize_name(name)
        keys.update((normalized_name, address) for address in (email, phone, None))
    return keys


def _normalize_name(name: str) -> str:
    return normalize_search_text(name) or name
