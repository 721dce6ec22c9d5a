"""An invitee's own answer, through the form on their ticket page."""

from collections.abc import Mapping
from contextlib import suppress

from flask_babel import gettext as _
from marshmallow import ValidationError

from tarhab.core.database import JsonObject
from tarhab.core.errors import InvalidInputError, RateLimitError, RuleError
from tarhab.core.fields import Text
from tarhab.core.i18n import get_language
from tarhab.core.records import Values
from tarhab.guests.invitations import record_rsvp
from tarhab.guests.models import MAX_COMPANION_ALLOWANCE, MAX_NAME_LENGTH, RsvpStatus
from tarhab.guests.operations import lock_guest, update_guest
from tarhab.registration.answers import validate_answers
from tarhab.registration.form_fields import list_form_fields
from tarhab.tickets.emails import resend_ticket
from tarhab.tickets.ticket import Ticket

_COMPANION_NAME = Text(MAX_NAME_LENGTH, allow_none=True)


def build_saved_form(ticket: Ticket) -> dict[str, str | bool]:
    """Return the inputs of the RSVP form, filled with the current answer."""
    companions = enumerate(ticket.companions, start=1)
    return {
        **{f"companions.{number}": companion.name for number, companion in companions},
        **{f"answers.{field_id}": answer for field_id, answer in ticket.guest.answers.items()},
    }


def answer_invitation(ticket: Ticket, form: Mapping[str, str]) -> None:
    """Record the answer in `form`. A new acceptance also emails the ticket."""
    event, invitee = lock_guest(ticket.guest.id)
    if not ticket.is_answerable:
        raise RuleError("rsvp_closed", _("This invitation can no longer be answered."))
    changes: Values = {"language": get_language()}
    if form.get("status") == RsvpStatus.DECLINED:
        update_guest(event, invitee, changes)
        record_rsvp(invitee.id, RsvpStatus.DECLINED, [])
        return
    if form.get("status") != RsvpStatus.ACCEPTED:
        raise RuleError("rsvp_missing", _("Accept or decline the invitation."))

    companion_names, answers = _parse_acceptance(ticket, form)
    is_new_acceptance = invitee.rsvp_status != RsvpStatus.ACCEPTED
    update_guest(event, invitee, {**changes, "answers": answers})
    record_rsvp(invitee.id, RsvpStatus.ACCEPTED, companion_names)
    if is_new_acceptance and invitee.email:
        with suppress(RateLimitError):
            resend_ticket(invitee)


def _parse_acceptance(ticket: Ticket, form: Mapping[str, str]) -> tuple[list[str], JsonObject]:
    """Return the companions' names and all of the guest's answers, those to removed fields too."""
    errors: dict[str, str] = {}
    names = []
    for number in range(1, MAX_COMPANION_ALLOWANCE + 1):
        try:
            if name := _COMPANION_NAME.deserialize(form.get(f"companions.{number}")):
                names.append(name)
        except ValidationError as error:
            errors[f"companions.{number}"] = str(error.messages[0])

    form_fields = list_form_fields(ticket.event.id)
    inputs = {str(field.id): form.get(f"answers.{field.id}") for field in form_fields}
    answers = {key: answer for key, answer in ticket.guest.answers.items() if key not in inputs}
    try:
        answers.update(validate_answers(form_fields, inputs))
    except InvalidInputError as error:
        errors.update(error.field_errors or {})
    if errors:
        raise InvalidInputError(errors)
    return names, answers
