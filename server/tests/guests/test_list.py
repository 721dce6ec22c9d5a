import pytest

from tests.checkin.factories import check_in_guest
from tests.guests.factories import create_guest, list_guests
from tests.support.statements import record_statements


def list_names(api, event_id, **query):
    return [guest["name"] for guest in list_guests(api, event_id, **query)]


@pytest.mark.parametrize(
    ("search", "expected"),
    [
        ("اسامه يحيي", ["أسامة يحيى"]),
        ("يحيى أسامة", ["أسامة يحيى"]),
        ("علي", ["عَلِي حسن"]),
        ("muller", ["Jörg Müller"]),
        ("jo", ["Jörg Müller"]),
        ("nordic", ["Jörg Müller"]),
        ("055 000 0123", ["عَلِي حسن"]),
        ("+966550000123", ["عَلِي حسن"]),
        ("osama@example.com", ["أسامة يحيى"]),
        ("nobody", []),
    ],
)
def test_search_ignores_spelling_variants_and_word_order(owner, event_id, search, expected):
    create_guest(owner, event_id, name="أسامة يحيى", email="osama@example.com")
    create_guest(owner, event_id, name="عَلِي حسن", phone="0550000123")
    create_guest(owner, event_id, name="Jörg Müller", company="Nordic Ledger")

    assert list_names(owner, event_id, search=search) == expected


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("registered", ["Arrived", "Expected"]),
        ("checked_in", ["Arrived"]),
        ("not_checked_in", ["Expected"]),
        ("cancelled", ["Cancelled"]),
    ],
)
def test_the_status_filter_selects_its_guests(owner, event_id, status, expected):
    check_in_guest(owner, create_guest(owner, event_id, name="Arrived"))
    create_guest(owner, event_id, name="Expected")
    owner.post(f"/guests/{create_guest(owner, event_id, name='Cancelled')['id']}/cancel")

    assert list_names(owner, event_id, status=status) == expected


def test_pages_continue_in_name_order_across_namesakes(owner, event_id):
    for name in ("Omar", "Amal", "Omar", "Omar"):
        create_guest(owner, event_id, name=name)

    first = owner.get(f"/events/{event_id}/guests", limit=2)
    second = owner.get(f"/events/{event_id}/guests", limit=2, cursor=first["nextCursor"])

    guests = first["items"] + second["items"]
    assert [guest["name"] for guest in guests] == ["Amal", "Omar", "Omar", "Omar"]
    assert (len({guest["id"] for guest in guests}), second["nextCursor"]) == (4, None)


def test_a_page_takes_two_statements(app, owner, event_id):
    for _index in range(5):
        create_guest(owner, event_id)

    with record_statements(app) as statements:
        list_guests(owner, event_id, search="layla")

    assert len(statements) == 2


def test_adding_a_guest_takes_six_statements(app, owner, event_id):
    with record_statements(app) as statements:
        create_guest(owner, event_id)

    assert len(statements) == 6
