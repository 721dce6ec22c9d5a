import pytest

from tests.guests.factories import create_guest
from tests.invitations.factories import create_wedding, get_ticket_path


@pytest.fixture
def event_id(owner):
    return create_wedding(owner, capacity=4)["id"]


@pytest.fixture
def invitee(owner, event_id):
    return create_guest(
        owner, event_id, email="layla@example.com", companionAllowance=2, note="Table 7"
    )


@pytest.fixture
def ticket_path(owner, invitee):
    return get_ticket_path(owner, invitee)


@pytest.fixture
def client(app):
    return app.test_client()
