from uuid import uuid4

from tests.events.factories import build_event
from tests.microsites.factories import build_microsite


def create_published_event(owner, **overrides):
    """Return a new event, with the `path` of its published microsite added."""
    event = owner.post("/events", json=build_event(**overrides)).json()
    microsite = owner.put(f"/events/{event['id']}/microsite", json=build_microsite()).json()
    return {**event, "path": f"/e/{microsite['slug']}"}


def register_guest(owner, event):
    """Return the new guest, with the `ticketPath` that the form redirected to added."""
    form = {"name": "Layla Nasser", "email": f"{uuid4().hex}@example.com"}
    response = owner.post(event["path"], data=form, headers={"Authorization": None})
    guests = owner.get(f"/events/{event['id']}/guests").json()["items"]
    [guest] = (guest for guest in guests if guest["email"] == form["email"])
    return {**guest, "eventId": event["id"], "ticketPath": response.headers["Location"]}
