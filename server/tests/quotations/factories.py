from tests.contacts.factories import create_contact
from tests.events.factories import create_event
from tests.invoices.factories import build_line


def create_quotation(api, **overrides):
    body = {
        "clientId": overrides.get("clientId") or create_contact(api)["id"],
        "eventId": overrides.get("eventId") or create_event(api)["id"],
        "lines": [build_line()],
    }
    return api.post("/quotations", {**body, **overrides})


def apply_actions(api, quotation, *actions):
    """Post each action, such as "submit", in turn, and return the last response."""
    for action in actions:
        result = api.post(f"/quotations/{quotation['id']}/{action}")
    return result


def create_sent_quotation(api, **overrides):
    """`api` must be the workspace's only manager, so that no approval is needed."""
    return apply_actions(api, create_quotation(api, **overrides), "submit", "send")


def create_accepted_quotation(api, **overrides):
    """`api` must be the workspace's only manager, so that no approval is needed."""
    return apply_actions(api, create_quotation(api, **overrides), "submit", "send", "accept")
