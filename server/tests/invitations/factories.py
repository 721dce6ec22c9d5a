from urllib.parse import urlsplit

from tests.events.factories import create_event
from tests.guests.factories import list_guests
from tests.registration.factories import list_ticket_types


def create_wedding(api, **overrides):
    return create_event(api, name="Al-Qahtani Wedding", isInvitationOnly=True, **overrides)


def get_ticket_path(api, guest):
    return urlsplit(api.get(f"/guests/{guest['id']}/ticket-link")["url"]).path


def submit_answer(app, ticket_path, status, *companion_names, **inputs):
    """Post the invitation's form, and return the response without following its redirect."""
    names = {f"companions.{number}": name for number, name in enumerate(companion_names, start=1)}
    return app.test_client().post(f"{ticket_path}/rsvp", data={"status": status, **names, **inputs})


def record_rsvp(api, guest, status, *companion_names):
    body = {"status": status, "companionNames": companion_names}
    return api.send("PUT", f"/guests/{guest['id']}/rsvp", body)


def list_companions(api, host):
    guests = list_guests(api, host["eventId"], status="registered")
    return [guest for guest in guests if guest["hostGuestId"] == host["id"]]


def count_seats(api, event_id):
    """Return the number of registered guests, after checking that both counters equal it."""
    guest_count = len(list_guests(api, event_id, status="registered"))
    assert api.get(f"/events/{event_id}")["registeredCount"] == guest_count
    assert sum(item["sold"] for item in list_ticket_types(api, event_id)) == guest_count
    return guest_count
