from datetime import datetime

import pytest


@pytest.fixture
def set_clock(time_machine):
    def move_to(instant):
        time_machine.move_to(datetime.fromisoformat(instant))

    return move_to


@pytest.fixture(autouse=True)
def start_in_late_march(set_clock):
    """Sessions begin here, so they outlast a move to any day up to 24 April."""
    set_clock("2027-03-25T09:00:00+03:00")
