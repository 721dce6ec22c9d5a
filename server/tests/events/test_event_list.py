from datetime import timedelta

import pytest

from tarhab.core.clock import get_now
from tests.contacts.factories import create_contact
from tests.events.factories import build_dates, create_event, set_status
from tests.invoices.factories import create_invoice, create_payment
from tests.support.statements import record_statements

# In list order: name, section, status, start and end as hours from now.
EVENTS = [
    ("Live", "live", "live", -1, 5),
    ("Tomorrow", "upcoming", "draft", 24, 30),
    ("Next week", "upcoming", "published", 168, 170),
    ("Yesterday", "past", "closed", -30, -24),
    ("Forgotten draft", "past", "draft", -170, -168),
    ("Called off", "cancelled", "cancelled", 48, 50),
]


@pytest.fixture
def events(owner):
    for name, _section, status, start_hours, end_hours in sorted(EVENTS):
        event = create_event(owner, name=name, **build_dates(start_hours, end_hours))
        set_status(owner, event, status)


def list_names(api, **query):
    return [event["name"] for event in api.get("/events", **query)["items"]]


@pytest.mark.usefixtures("events")
def test_the_list_is_live_then_upcoming_then_past(owner):
    items = owner.get("/events")["items"]
    assert [(item["name"], item["section"]) for item in items] == [row[:2] for row in EVENTS]


@pytest.mark.usefixtures("events")
def test_pages_continue_across_sections(owner):
    names, cursor = [], ""
    while cursor is not None:
        page = owner.get("/events", limit=2, cursor=cursor)
        names += [event["name"] for event in page["items"]]
        cursor = page["nextCursor"]
    assert names == [row[0] for row in EVENTS]


@pytest.mark.usefixtures("events")
def test_the_status_filter_narrows_the_list(owner):
    assert list_names(owner, status="draft") == ["Tomorrow", "Forgotten draft"]


@pytest.mark.usefixtures("events")
def test_the_counts_ignore_the_status_filter_and_other_workspaces(owner, other_owner):
    create_event(other_owner)
    counts = owner.get("/events", status="live")["statusCounts"]
    assert counts == {"draft": 2, "published": 1, "live": 1, "closed": 1, "cancelled": 1}


@pytest.mark.usefixtures("events")
def test_a_date_range_returns_the_events_that_overlap_it(owner):
    dates = build_dates(2, 25)
    names = list_names(owner, endsAfter=dates["startAt"], startsBefore=dates["endAt"])
    assert names == ["Live", "Tomorrow"]


@pytest.mark.parametrize("search", ["امسيه", "ballroom lulua", "najm"])
def test_search_finds_the_name_the_venue_and_the_client(owner, search):
    client = create_contact(owner, company="Najm Capital")
    create_event(owner, name="أمسية الشركاء", venue="Lulua Ballroom", clientId=client["id"])
    create_event(owner)
    assert list_names(owner, search=search) == ["أمسية الشركاء"]


def test_a_card_shows_the_profit(owner):
    invoice = create_invoice(owner, eventId=create_event(owner)["id"])
    create_payment(owner, invoice, "1000")
    assert owner.get("/events")["items"][0]["profit"] == "1000.00"


def test_a_card_has_no_profit_for_staff(owner, staff):
    create_event(owner)
    assert staff.get("/events")["items"][0]["profit"] is None


def test_the_statement_count_does_not_grow_with_the_list(app, owner):
    counts = []
    for _ in range(3):
        create_event(owner, clientId=create_contact(owner)["id"])
        with record_statements(app) as statements:
            owner.get("/events")
        counts.append(len(statements))
    assert counts[0] == counts[-1] <= 8


def test_venues_are_suggested_most_used_first(owner, other_owner):
    create_event(other_owner, venue="Foreign Hall")
    for venue in ["Riyadh Front", "Riyadh Front", "Studio 5"]:
        create_event(owner, venue=venue)
    assert owner.get("/venues")["items"] == ["Riyadh Front", "Studio 5"]


def test_an_event_moves_to_the_past_section_as_time_passes(owner, time_machine):
    create_event(owner, **build_dates(1, 2))
    [before] = owner.get("/events")["items"]
    time_machine.move_to(get_now() + timedelta(hours=3))
    [after] = owner.get("/events")["items"]
    assert (before["section"], after["section"]) == ("upcoming", "past")
