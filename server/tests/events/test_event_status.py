from datetime import timedelta

import pytest

from tarhab.core.background import run_job
from tarhab.core.clock import get_now
from tarhab.events.jobs import advance_event_statuses
from tests.events.factories import build_dates, create_event, set_status


@pytest.fixture
def event(owner):
    """Published, starting in 1 hour and ending in 5."""
    return set_status(owner, create_event(owner, **build_dates(1, 5)), "published")


@pytest.fixture
def advance_clock(app, time_machine):
    def run_job_after(hours):
        time_machine.move_to(get_now() + timedelta(hours=hours))
        run_job(app, advance_event_statuses)

    return run_job_after


def get_status(api, event):
    return api.get(f"/events/{event['id']}")["status"]


@pytest.mark.parametrize(("hours", "expected"), [(0.5, "published"), (2, "live"), (6, "closed")])
def test_a_published_event_follows_its_dates(owner, event, advance_clock, hours, expected):
    advance_clock(hours)
    assert get_status(owner, event) == expected


def test_an_event_that_went_live_closes_after_its_end(owner, event, advance_clock):
    advance_clock(2)
    advance_clock(4)
    assert get_status(owner, event) == "closed"


@pytest.mark.parametrize("status", ["draft", "cancelled"])
def test_the_job_leaves_drafts_and_cancelled_events(owner, event, advance_clock, status):
    set_status(owner, event, status)
    advance_clock(2)
    assert get_status(owner, event) == status


@pytest.mark.parametrize(("hours", "status"), [(2, "published"), (6, "live")])
def test_a_status_set_by_hand_after_the_boundary_stays(owner, event, advance_clock, hours, status):
    advance_clock(hours)
    set_status(owner, event, status)
    advance_clock(1)
    assert get_status(owner, event) == status


def test_the_job_serves_every_workspace(event, other_owner, advance_clock):
    other_event = create_event(other_owner, **build_dates(1, 5))
    set_status(other_owner, other_event, "published")
    advance_clock(2)
    assert get_status(other_owner, other_event) == "live"


def test_publishing_during_the_event_makes_it_live(owner):
    event = create_event(owner, **build_dates(-1, 5))
    assert set_status(owner, event, "published")["status"] == "live"


def test_postponing_a_live_event_makes_it_published(owner, event, advance_clock):
    advance_clock(2)
    assert owner.patch(f"/events/{event['id']}", build_dates(48, 52))["status"] == "published"


def test_extending_an_event_that_has_ended_makes_it_live(owner, event, advance_clock):
    advance_clock(6)
    assert owner.patch(f"/events/{event['id']}", build_dates(-5, 2))["status"] == "live"


def test_an_event_closed_early_stays_closed_when_its_dates_change(owner, event):
    set_status(owner, event, "closed")
    assert owner.patch(f"/events/{event['id']}", build_dates(2, 8))["status"] == "closed"
