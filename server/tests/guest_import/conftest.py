import pytest

from tests.events.factories import create_event


@pytest.fixture
def event_id(owner):
    return create_event(owner)["id"]
