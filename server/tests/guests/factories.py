def create_guest(api, event_id, **overrides):
    return api.post(f"/events/{event_id}/guests", {"name": "Layla Nasser", **overrides})


def list_guests(api, event_id, **query):
    return api.get(f"/events/{event_id}/guests", **query)["items"]
