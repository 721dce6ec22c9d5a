import csv
from io import StringIO

import pytest

from tarhab.guests.models import Guest
from tests.checkin.factories import check_in_guest
from tests.events.factories import create_event
from tests.guest_import.factories import import_guests, preview_import
from tests.guests.factories import create_guest, list_guests
from tests.invitations.factories import count_seats, list_companions, record_rsvp
from tests.microsites.factories import create_published_event, register_guest


@pytest.fixture
def companion(owner, invitee):
    record_rsvp(owner, invitee, "accepted", "Amal")
    return list_companions(owner, invitee)[0]


def list_values(api, event_id, *keys, **query):
    return [tuple(guest[key] for key in keys) for guest in list_guests(api, event_id, **query)]


def test_a_new_invitee_is_pending_and_holds_a_seat(owner, event_id, invitee):
    assert (invitee["rsvpStatus"], count_seats(owner, event_id)) == ("pending", 1)


def test_a_guest_of_an_open_event_has_no_invitation_to_answer(owner):
    guest = create_guest(owner, create_event(owner)["id"])

    assert record_rsvp(owner, guest, "accepted").json["code"] == "not_invitee"


def test_becoming_invitation_only_invites_the_guests_that_the_team_added(app, owner):
    event = create_published_event(owner)
    create_guest(owner, event["id"], name="Amal")
    register_guest(app, event["path"], "Badr")

    owner.patch(f"/events/{event['id']}", {"isInvitationOnly": True})

    assert list_values(owner, event["id"], "rsvpStatus") == [("pending",), ("accepted",)]


@pytest.mark.parametrize("status", ["pending", "accepted", "declined"])
def test_guests_are_filtered_by_rsvp_status(owner, event_id, status):
    for name in ("pending", "accepted", "declined"):
        record_rsvp(owner, create_guest(owner, event_id, name=name), name)
    owner.post(f"/guests/{create_guest(owner, event_id)['id']}/cancel")

    assert list_values(owner, event_id, "name", rsvpStatus=status) == [(status,)]


def test_cancelling_an_invitee_cancels_the_party(owner, event_id, invitee, companion):
    owner.post(f"/guests/{invitee['id']}/cancel")

    assert count_seats(owner, event_id) == 0


def test_an_invitee_whose_companion_checked_in_cannot_decline(owner, invitee, companion):
    check_in_guest(owner, companion)

    assert record_rsvp(owner, invitee, "declined").json["code"] == "guest_checked_in"


def test_restoring_a_declined_invitee_confirms_them(owner, invitee):
    record_rsvp(owner, invitee, "declined")

    assert owner.post(f"/guests/{invitee['id']}/restore")["rsvpStatus"] == "accepted"


def test_a_companion_is_not_restored_beyond_the_allowance(owner, invitee, companion):
    record_rsvp(owner, invitee, "accepted", "Badr", "Dana")

    response = owner.send("POST", f"/guests/{companion['id']}/restore")

    assert response.json["code"] == "no_allowance"


def test_the_allowance_cannot_go_below_the_named_companions(owner, invitee, companion):
    response = owner.send("PATCH", f"/guests/{invitee['id']}", {"companionAllowance": 0})

    assert response.json["code"] == "allowance_in_use"


def test_a_companion_has_no_allowance(owner, companion):
    response = owner.send("PATCH", f"/guests/{companion['id']}", {"companionAllowance": 1})

    assert response.json["code"] == "not_invitee"


def test_companions_follow_the_note_unless_they_have_their_own(owner, event_id, invitee):
    record_rsvp(owner, invitee, "accepted", "Amal", "Badr")
    owner.patch(f"/guests/{list_companions(owner, invitee)[1]['id']}", {"note": "High chair"})

    owner.patch(f"/guests/{invitee['id']}", {"note": "Table 9"})

    assert list_values(owner, event_id, "note") == [("Table 9",), ("High chair",), ("Table 9",)]


def test_erasing_an_invitee_erases_the_party_with_its_notes(owner, event_id, invitee, companion):
    owner.patch(f"/guests/{invitee['id']}", {"isVip": True})

    owner.delete(f"/guests/{invitee['id']}")

    with owner.open_session() as session:
        rows = session.query(Guest.name, Guest.note, Guest.is_vip, Guest.host_guest_id).all()
    assert rows == [("", None, False, None)] * 2
    assert count_seats(owner, event_id) == 0


@pytest.mark.parametrize(
    "content",
    [
        "Name,Table,VIP,Companions,RSVP\nAmal,7,yes,+2,Confirmed\nBadr,Near the stage,,,",
        "الاسم,رقم الطاولة,VIP,عدد المرافقين,الحالة\nAmal,٧,نعم,٢,مؤكد\nBadr,Near the stage,لا,0,",
    ],
)
def test_the_note_vip_mark_allowance_and_answer_are_imported(owner, event_id, content):
    import_guests(owner, event_id, content)

    assert list_values(owner, event_id, "note", "isVip", "companionAllowance", "rsvpStatus") == [
        ("Table 7", True, 2, "accepted"),
        ("Near the stage", False, 0, "pending"),
    ]


@pytest.mark.parametrize("allowance", ["11", "-1", "1.5", "his wife"])
def test_an_invalid_allowance_is_reported_with_its_column(owner, event_id, allowance):
    [row] = preview_import(owner, event_id, f"Name,Companions\nAmal,{allowance}")["rows"]

    assert (row["outcome"], row["column"]) == ("invalid", "Companions")


def test_the_export_has_the_invitation_columns(owner, event_id, invitee, companion):
    owner.patch(f"/guests/{invitee['id']}", {"isVip": True})

    content = owner.send("GET", f"/events/{event_id}/guests/export").data.decode("utf-8-sig")

    headers = ("RSVP", "Companions allowed", "Companion of", "Table or note", "VIP")
    assert [[row[header] for header in headers] for row in csv.DictReader(StringIO(content))] == [
        ["Confirmed", "0", "Layla Nasser", "Table 7", "No"],
        ["Confirmed", "2", "", "Table 7", "Yes"],
    ]
