"""Guests that a member adds or edits. Only the name is required, whatever the form asks."""

from collections import Counter
from uuid import UUID

from sqlalchemy import select

from tarhab.contacts.models import Contact
from tarhab.core.database import JsonObject, db
from tarhab.core.errors import NotFoundError
from tarhab.core.records import Values, lock_record
from tarhab.events.models import Event
from tarhab.guests.bulk import NewGuest, add_guests
from tarhab.guests.duplicates import build_identity_keys, load_identity_keys
from tarhab.guests.models import Guest
from tarhab.guests.operations import add_guest, lock_guest, update_guest
from tarhab.guests.seats import get_ticket_type, require_seats_for_all
from tarhab.guests.ticket_emails import queue_ticket_emails
from tarhab.registration.answers import validate_answers
from tarhab.registration.form_fields import list_form_fields
from tarhab.tickets.emails import queue_ticket_email


def create_guest(event_id: UUID, values: Values) -> Guest:
    event = lock_record(Event, event_id)
    sends_ticket = values.pop("send_ticket")
    if "answers" in values:
        values["answers"] = _merge_answers(event, {}, values["answers"])
    guest = add_guest(event, values)
    if sends_ticket:
        queue_ticket_email(guest)
    return guest


def edit_guest(guest_id: UUID, values: Values) -> Guest:
    event, guest = lock_guest(guest_id)
    if "answers" in values:
        values["answers"] = _merge_answers(event, guest.answers, values["answers"])
    update_guest(event, guest, values)
    return guest


def add_contacts_as_guests(event_id: UUID, values: Values) -> dict[str, int]:
    """Add each contact who is not yet a guest of the event: all of them, or none."""
    event = lock_record(Event, event_id)
    ticket_type = get_ticket_type(event, values.get("ticket_type_id"))
    contact_ids = set(values["contact_ids"])
    contacts = db.session.scalars(select(Contact).where(Contact.id.in_(contact_ids))).all()
    if len(contacts) < len(contact_ids):
        raise NotFoundError()

    linked_ids = set(list_guest_contact_ids(event))
    candidates = [
        _convert_contact(contact, ticket_type.id)
        for contact in contacts
        if contact.id not in linked_ids
    ]
    existing_keys = load_identity_keys(event, candidates)
    guests = [guest for guest in candidates if existing_keys.isdisjoint(build_identity_keys(guest))]
    require_seats_for_all(event, Counter({ticket_type.id: len(guests)}))
    add_guests(event, guests)
    if values["send_tickets"]:
        queue_ticket_emails(guests)
    return {"added_count": len(guests), "duplicate_count": len(contacts) - len(guests)}


def list_guest_contact_ids(event: Event) -> list[UUID]:
    """Return the ids of the contacts who were added as guests of `event`."""
    statement = select(Guest.contact_id).where(
        Guest.event_id == event.id, Guest.contact_id.is_not(None)
    )
    return [contact_id for contact_id in db.session.scalars(statement) if contact_id]


def _convert_contact(contact: Contact, ticket_type_id: UUID) -> NewGuest:
    return NewGuest(
        name=contact.name,
        ticket_type_id=ticket_type_id,
        email=contact.email,
        phone=contact.phone,
        company=contact.company,
        contact_id=contact.id,
    )


def _merge_answers(event: Event, answers: JsonObject, changes: JsonObject) -> JsonObject:
    """A blank change removes an answer. Other answers stay, those to removed fields too."""
    valid_changes = validate_answers(list_form_fields(event.id), changes, enforce_required=False)
    return {key: answer for key, answer in answers.items() if key not in changes} | valid_changes
