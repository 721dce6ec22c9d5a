from uuid import uuid4

from tests.events.factories import create_event


def build_microsite(**overrides):
    return {
        "slug": f"event-{uuid4().hex[:8]}",
        "description": {"en": "Two days of fintech.", "ar": "يومان مع التقنية المالية."},
        "published": True,
        **overrides,
    }


def save_microsite(api, event_id, **overrides):
    return api.put(f"/events/{event_id}/microsite", build_microsite(**overrides))


def create_published_event(api, **overrides):
    """Return a new event, with the `path` of its published microsite added."""
    event = create_event(api, **overrides)
    return {**event, "path": f"/e/{save_microsite(api, event['id'])['slug']}"}


def submit_registration(app, path, name="Layla Nasser", email="layla@example.com", **inputs):
    """Post the public form, and return the response without following its redirect."""
    return app.test_client().post(path, data={"name": name, "email": email, **inputs})


def register_guest(app, path, *arguments, **inputs):
    """Return the path of the new guest's ticket page."""
    response = submit_registration(app, path, *arguments, **inputs)
    assert response.status_code == 303, response.text
    assert response.location.startswith("/t/")
    return response.location
