import pytest

from tests.events.factories import create_event
from tests.guests.factories import create_guest


@pytest.fixture
def event_id(owner):
    return create_event(owner, capacity=5000)["id"]


@pytest.fixture
def guest(owner, event_id):
    return create_guest(owner, event_id)
