from tests.events.factories import create_event


def build_expense(**overrides):
    return {"category": "Catering", "amount": "500", "vatAmount": "75", **overrides}


def create_expense(api, event=None, **overrides):
    """Staff cannot create events, so they must pass `event`."""
    event_id = (event or create_event(api))["id"]
    return api.post(f"/events/{event_id}/expenses", build_expense(**overrides))
