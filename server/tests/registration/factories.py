def create_ticket_type(api, event_id, **overrides):
    body = {"name": "Delegate", "price": "0", "quantity": 50, **overrides}
    return api.post(f"/events/{event_id}/ticket-types", body)


def list_ticket_types(api, event_id):
    return api.get(f"/events/{event_id}/ticket-types")["items"]


def update_default_ticket_type(api, event_id, **changes):
    """Change the "General admission" type that a new event starts with."""
    return api.patch(f"/ticket-types/{list_ticket_types(api, event_id)[0]['id']}", changes)


def build_form_field(**overrides):
    return {"label": {"en": "Company", "ar": "الشركة"}, "kind": "text", **overrides}


def create_form_field(api, event_id, **overrides):
    return api.post(f"/events/{event_id}/form-fields", build_form_field(**overrides))
