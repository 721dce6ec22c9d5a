import csv
from io import StringIO

import pytest

from tests.checkin.factories import check_in_guest
from tests.events.factories import create_event
from tests.guest_import.factories import import_guests
from tests.guests.factories import create_guest, list_guests
from tests.registration.factories import create_form_field, create_ticket_type

NAMES = ['Zoë "Zo" Marín, PhD', "سلمان الدوسري", '=HYPERLINK("x")']


def download_export(api, event_id, language="en"):
    headers = {"Accept-Language": language}
    return api.send("GET", f"/events/{event_id}/guests/export", headers=headers).data


def read_rows(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


def test_the_export_opens_in_excel_as_text(owner, event_id):
    for name in NAMES:
        create_guest(owner, event_id, name=name, phone="0550000123")

    content = download_export(owner, event_id)

    assert content.startswith(b"\xef\xbb\xbf")
    assert {row["Name"] for row in read_rows(content)} == {*NAMES[:2], '\'=HYPERLINK("x")'}
    assert {row["Phone"] for row in read_rows(content)} == {"'+966550000123"}


def test_the_export_can_use_semicolons(owner, event_id):
    response = owner.send("GET", f"/events/{event_id}/guests/export?separator=%3B")

    assert response.data.decode("utf-8-sig").startswith('"Name";"Email";')


def create_detailed_event(api):
    event_id = create_event(api)["id"]
    ticket_type = create_ticket_type(api, event_id, name="VIP")
    label = {"en": "Step-free access", "ar": "وصول بلا درج"}
    field = create_form_field(api, event_id, label=label, kind="checkbox")
    return event_id, ticket_type["id"], field["id"]


@pytest.mark.parametrize("language", ["en", "ar"])
def test_the_export_reimports_identically(owner, language):
    source_id, ticket_type_id, field_id = create_detailed_event(owner)
    details = {"phone": "0550000123", "email": "zo@example.com", "company": "+Plus Ltd"}
    for name in NAMES:
        create_guest(
            owner,
            source_id,
            name=name,
            ticketTypeId=ticket_type_id,
            answers={field_id: True},
            **details,
        )
    target_id, target_ticket_type_id, target_field_id = create_detailed_event(owner)

    import_guests(owner, target_id, download_export(owner, source_id, language))

    guests = list_guests(owner, target_id)
    assert {guest["name"] for guest in guests} == set(NAMES)
    for guest in guests:
        assert {key: guest[key] for key in details} == {**details, "phone": "+966550000123"}
        assert guest["ticketTypeId"] == target_ticket_type_id
        assert guest["answers"] == {target_field_id: True}


@pytest.mark.parametrize("language", ["en", "ar"])
def test_a_cancelled_guest_is_not_reimported(owner, event_id, language):
    owner.post(f"/guests/{create_guest(owner, event_id)['id']}/cancel")
    content = download_export(owner, event_id, language)

    report = import_guests(owner, create_event(owner)["id"], content)

    assert (report["importedCount"], report["excludedCount"]) == (0, 1)


def test_times_are_in_the_events_time_zone(owner, event_id, time_machine):
    time_machine.move_to("2027-01-10T22:30:00+00:00", tick=False)
    check_in_guest(owner, create_guest(owner, event_id))

    [row] = read_rows(download_export(owner, event_id))

    assert row["Checked in at"] == "2027-01-11 01:30"


def test_answers_to_a_removed_field_are_exported(owner, event_id):
    field = create_form_field(owner, event_id, label={"en": "Allergies"})
    create_guest(owner, event_id, answers={field["id"]: "Sesame"})
    owner.delete(f"/form-fields/{field['id']}")

    assert read_rows(download_export(owner, event_id))[0]["Allergies"] == "Sesame"
