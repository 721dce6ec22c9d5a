"""A guest's own registration, through the microsite's form."""

import hmac
from collections.abc import Mapping, Sequence
from contextlib import suppress
from uuid import UUID, uuid4

from flask_babel import gettext as _
from marshmallow import EXCLUDE, ValidationError
from sqlalchemy import and_, or_, select

from tarhab.config import get_settings
from tarhab.core.database import db
from tarhab.core.error_handlers import flatten_validation_messages
from tarhab.core.errors import InvalidInputError, RateLimitError, RuleError
from tarhab.core.i18n import get_language
from tarhab.core.records import Values, lock_record
from tarhab.core.search import normalize_search_text
from tarhab.events.models import Event
from tarhab.guests.models import Guest, GuestStatus
from tarhab.guests.operations import add_guest
from tarhab.microsites.schemas import RegistrationFormSchema
from tarhab.microsites.site import Site
from tarhab.registration.answers import validate_answers
from tarhab.registration.availability import (
    RegistrationStatus,
    SalesStatus,
    get_registration_status,
    get_sales_status,
)
from tarhab.registration.models import TicketType
from tarhab.registration.ticket_types import list_public_ticket_types
from tarhab.tickets.emails import queue_ticket_email, resend_ticket

_FORM_SCHEMA = RegistrationFormSchema(unknown=EXCLUDE)


def register_guest(site: Site, form: Mapping[str, str]) -> Guest | None:
    """Return the guest whose ticket the submitter of `form` may see.

    Returns None when this name and email already hold a ticket, which is then emailed again.
    """
    values = _parse_form(site, form)
    guest_id = _derive_guest_id(site.event, values.pop("submission_id", None), values)
    event = lock_record(Event, site.event.id)
    related_guests = _list_related_guests(event, guest_id, values["email"])
    registered_guests = [
        guest for guest in related_guests if guest.status == GuestStatus.REGISTERED
    ]
    if retried_guest := next((guest for guest in registered_guests if guest.id == guest_id), None):
        return retried_guest

    ticket_type = _choose_ticket_type(event, values.get("ticket_type_id"))
    if duplicate := _find_guest_by_name(registered_guests, values["name"]):
        with suppress(RateLimitError):
            resend_ticket(duplicate)
        return None

    is_id_taken = any(guest.id == guest_id for guest in related_guests)
    values.update(
        id=uuid4() if is_id_taken else guest_id,
        ticket_type_id=ticket_type.id,
        language=get_language(),
    )
    guest = add_guest(event, values)
    queue_ticket_email(guest)
    return guest


def _parse_form(site: Site, form: Mapping[str, str]) -> Values:
    """Raise one `InvalidInputError` that covers the fixed inputs and the answers."""
    values: Values = {}
    errors: dict[str, str] = {}
    try:
        values.update(_FORM_SCHEMA.load(form))
    except ValidationError as error:
        errors.update(flatten_validation_messages(error.messages))
    answers = {str(field.id): form.get(f"answers.{field.id}") for field in site.form_fields}
    try:
        values["answers"] = validate_answers(site.form_fields, answers)
    except InvalidInputError as error:
        errors.update(error.field_errors or {})
    if errors:
        raise InvalidInputError(errors)
    return values


def _derive_guest_id(event: Event, submission_id: str | None, values: Values) -> UUID:
    """Give a retried submission the id of its first attempt. The id does not reveal its inputs."""
    if submission_id is None:
        return uuid4()
    message = "\n".join(["guest", event.id.hex, submission_id, values["name"], values["email"]])
    digest = hmac.digest(get_settings().secret_key.encode(), message.encode(), "sha256")
    return UUID(bytes=digest[:16], version=4)


def _list_related_guests(event: Event, guest_id: UUID, email: str) -> Sequence[Guest]:
    has_same_email = and_(Guest.event_id == event.id, Guest.email == email)
    return db.session.scalars(select(Guest).where(or_(Guest.id == guest_id, has_same_email))).all()


def _find_guest_by_name(guests: list[Guest], name: str) -> Guest | None:
    normalized_name = normalize_search_text(name)
    matches = (guest for guest in guests if normalize_search_text(guest.name) == normalized_name)
    return next(matches, None)


def _choose_ticket_type(event: Event, requested_id: str | None) -> TicketType:
    """Return the requested ticket type, or the first one on sale. `event` must be locked."""
    ticket_types = list_public_ticket_types(event.id)
    status = get_registration_status(event, ticket_types)
    if status != RegistrationStatus.OPEN:
        raise RuleError(status, _("Registration is closed"))
    for ticket_type in ticket_types:
        if requested_id not in (None, str(ticket_type.id)):
            continue
        sales_status = get_sales_status(event, ticket_type)
        if sales_status == SalesStatus.ON_SALE:
            return ticket_type
        if requested_id and sales_status == SalesStatus.SOLD_OUT:
            raise RuleError("sold_out", _("Sold out. Choose another ticket."), "ticketTypeId")
    raise RuleError("not_on_sale", _("That ticket isn’t on sale. Choose another."), "ticketTypeId")
