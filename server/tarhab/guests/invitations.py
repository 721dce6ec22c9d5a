"""An invitee's answer and companions. An invitee holds a seat from the invitation on."""

from collections.abc import Sequence
from uuid import UUID

from flask_babel import gettext as _
from flask_babel import ngettext
from sqlalchemy import or_, update

from tarhab.core.database import db
from tarhab.core.errors import InvalidInputError, RuleError
from tarhab.core.search import normalize_search_text
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus, RsvpStatus
from tarhab.guests.operations import (
    add_guest,
    cancel_party,
    lock_guest,
    reinstate_guest,
    update_guest,
)
from tarhab.guests.queries import build_event_guest_filter, list_companions
from tarhab.guests.revisions import advance_guest_revision

# Each replaced companion leaves a cancelled row, and the invitee's page needs no sign-in.
_MAX_COMPANION_ROW_COUNT = 30


def invite_existing_guests(event: Event) -> None:
    """Give an RSVP status to the guests of the locked `event`, which has become invitation-only.

    A guest who has arrived, or who registered themselves and so has a `language`, has accepted.
    """
    statement = (
        update(Guest)
        .where(build_event_guest_filter(event.id), Guest.rsvp_status.is_(None))
        .values(revision=advance_guest_revision(event))
    )
    has_accepted = or_(Guest.checked_in_at.is_not(None), Guest.language.is_not(None))
    db.session.execute(statement.where(has_accepted).values(rsvp_status=RsvpStatus.ACCEPTED))
    db.session.execute(statement.values(rsvp_status=RsvpStatus.PENDING))


def record_rsvp(guest_id: UUID, status: RsvpStatus, companion_names: Sequence[str]) -> Guest:
    """Replace the invitee's answer. `companion_names` apply only when `status` is accepted.

    Raises `RuleError` with the code `not_enough_seats` unless the whole party has seats.
    """
    event, invitee = lock_guest(guest_id)
    if not invitee.is_invitee:
        raise RuleError("not_invitee", _("This guest has no invitation to answer."))
    if invitee.status == GuestStatus.CANCELLED and invitee.rsvp_status != RsvpStatus.DECLINED:
        raise RuleError("guest_cancelled", _("This invitation was cancelled."))

    if status == RsvpStatus.DECLINED:
        cancel_party(event, invitee)
    else:
        _seat_party(event, invitee, companion_names if status == RsvpStatus.ACCEPTED else [])
    invitee.rsvp_status = status
    invitee.revision = advance_guest_revision(event)
    return invitee


def _seat_party(event: Event, invitee: Guest, names: Sequence[str]) -> None:
    if len(names) > invitee.companion_allowance:
        message = ngettext(
            "This invitation allows %(num)d companion.",
            "This invitation allows %(num)d companions.",
            invitee.companion_allowance,
        )
        raise InvalidInputError({"companionNames": message})
    try:
        reinstate_guest(event, invitee)
        _replace_companions(event, invitee, names)
    except RuleError as error:
        if error.code not in ("sold_out", "event_full"):
            raise
        message = _("There aren’t enough seats left for this party.")
        raise RuleError("not_enough_seats", message) from error


def _replace_companions(event: Event, invitee: Guest, names: Sequence[str]) -> None:
    """A companion who is named again keeps their QR code, so repeating an answer adds nobody."""
    unnamed = list_companions(invitee, include_cancelled=True)
    matches = [(name, _pop_companion(unnamed, name)) for name in names]
    if len(matches) + len(unnamed) > _MAX_COMPANION_ROW_COUNT:
        raise RuleError("companion_limit", _("These companions were changed too many times."))
    for companion in unnamed:
        cancel_party(event, companion)
    for name, match in matches:
        if match:
            reinstate_guest(event, match)
            update_guest(event, match, {"name": name})
        else:
            _add_companion(event, invitee, name)


def _pop_companion(companions: list[Guest], name: str) -> Guest | None:
    for companion in companions:
        if normalize_search_text(companion.name) == normalize_search_text(name):
            companions.remove(companion)
            return companion
    return None


def _add_companion(event: Event, invitee: Guest, name: str) -> None:
    values = {
        "name": name,
        "host_guest_id": invitee.id,
        "rsvp_status": RsvpStatus.ACCEPTED,
        "ticket_type_id": invitee.ticket_type_id,
        "language": invitee.language,
        "note": invitee.note,
    }
    add_guest(event, values)
