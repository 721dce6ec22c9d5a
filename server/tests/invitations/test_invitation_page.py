from functools import partial

import pytest
from lxml import html

from tests.checkin.factories import build_scan, check_in_guest, upload_scans
from tests.events.factories import set_status
from tests.guests.factories import create_guest
from tests.invitations.factories import (
    count_seats,
    create_wedding,
    get_ticket_path,
    list_companions,
    submit_answer,
)
from tests.microsites.factories import create_published_event, submit_registration
from tests.registration.factories import create_form_field
from tests.support.concurrency import run_concurrently

MARKUP = '"><script>alert(1)</script>'


def get_rsvp_status(api, guest):
    return api.get(f"/guests/{guest['id']}")["rsvpStatus"]


def list_qr_codes(response):
    return html.fromstring(response.text).xpath("//img[@class='qr-code']/@src")


def read_input(response, name):
    [value] = html.fromstring(response.text).xpath(f"//input[@name='{name}']/@value")
    return value


def test_the_microsite_of_an_invitation_only_event_takes_no_registration(app, owner):
    event = create_published_event(owner, isInvitationOnly=True)

    response = submit_registration(app, event["path"])

    assert (response.status_code, count_seats(owner, event["id"])) == (409, 0)
    assert "By invitation only" in response.text


def test_a_pending_invitee_sees_the_invitation_without_a_qr_code(client, ticket_path):
    response = client.get(ticket_path)

    assert "You can bring up to 2 companions." in response.text
    assert list_qr_codes(response) == []


def test_the_invitation_is_translated(client, ticket_path):
    assert "يمكنك اصطحاب مرافقَين" in client.get(f"{ticket_path}?lang=ar").text


def test_each_companion_takes_a_seat(app, owner, event_id, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal", "Badr")

    assert count_seats(owner, event_id) == 3


def test_the_ticket_has_a_different_qr_code_for_each_person(app, client, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal", "Badr")

    images = {client.get(path).data for path in list_qr_codes(client.get(ticket_path))}

    assert len(images) == 3


def test_a_companion_cannot_answer_for_the_party(app, owner, invitee, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal")
    [companion] = list_companions(owner, invitee)

    response = submit_answer(app, get_ticket_path(owner, companion), "declined")

    assert (response.status_code, get_rsvp_status(owner, invitee)) == (409, "accepted")


def test_the_note_is_not_shown_to_the_guest(app, client, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal")

    assert "Table 7" not in client.get(ticket_path).text


def test_companions_beyond_the_allowance_are_refused(app, owner, event_id, ticket_path):
    response = submit_answer(app, ticket_path, "accepted", "Amal", "Badr", "Dana")

    assert (response.status_code, count_seats(owner, event_id)) == (422, 1)
    assert "This invitation allows 2 companions." in response.text


def test_repeating_an_acceptance_adds_nobody(app, owner, event_id, ticket_path):
    run_concurrently([partial(submit_answer, app, ticket_path, "accepted", "Amal")] * 4)

    assert count_seats(owner, event_id) == 2


def test_replacing_one_companion_keeps_the_qr_code_of_the_other(app, owner, invitee, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal", "Badr")
    amal, badr = list_companions(owner, invitee)

    submit_answer(app, ticket_path, "accepted", "Dana", "Badr")

    kept, added = list_companions(owner, invitee)
    assert (kept["qrToken"], added["name"]) == (badr["qrToken"], "Dana")
    assert upload_scans(owner, build_scan(amal)) == ["cancelled"]


def test_a_companion_can_be_replaced_in_a_full_event(app, owner, event_id, invitee, ticket_path):
    create_guest(owner, event_id, name="Omar")
    submit_answer(app, ticket_path, "accepted", "Amal", "Badr")

    submit_answer(app, ticket_path, "accepted", "Amal", "Dana")

    assert [guest["name"] for guest in list_companions(owner, invitee)] == ["Amal", "Dana"]


def test_replacing_companions_is_limited(app, ticket_path):
    statuses = [
        submit_answer(app, ticket_path, "accepted", f"A{index}", f"B{index}").status_code
        for index in range(16)
    ]

    assert statuses == [303] * 15 + [409]


def test_declining_frees_the_seats_of_the_party(app, owner, event_id, invitee, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal", "Badr")

    submit_answer(app, ticket_path, "declined")

    assert (get_rsvp_status(owner, invitee), count_seats(owner, event_id)) == ("declined", 0)


def test_an_invitee_can_accept_after_declining(app, owner, event_id, invitee, ticket_path):
    submit_answer(app, ticket_path, "declined")

    submit_answer(app, ticket_path, "accepted", "Amal")

    assert (get_rsvp_status(owner, invitee), count_seats(owner, event_id)) == ("accepted", 2)


def test_a_party_that_does_not_fit_changes_nothing(app, owner, event_id, invitee, ticket_path):
    create_guest(owner, event_id, name="Omar")
    create_guest(owner, event_id, name="Rana")

    response = submit_answer(app, ticket_path, "accepted", "Amal", "Badr")

    assert "There aren’t enough seats left" in response.text
    assert read_input(response, "companions.2") == "Badr"
    assert (get_rsvp_status(owner, invitee), count_seats(owner, event_id)) == ("pending", 3)


def test_concurrent_acceptances_never_exceed_capacity(app, owner):
    event_id = create_wedding(owner, capacity=17)["id"]
    invitees = [create_guest(owner, event_id, companionAllowance=2) for _index in range(10)]
    paths = [get_ticket_path(owner, invitee) for invitee in invitees]

    responses = run_concurrently(
        [partial(submit_answer, app, path, "accepted", "Amal", "Badr") for path in paths]
    )

    assert sorted(response.status_code for response in responses) == [303] * 3 + [409] * 7
    assert count_seats(owner, event_id) == 16


def test_only_one_of_several_declined_invitees_gets_the_last_seat(app, owner):
    event_id = create_wedding(owner, capacity=1)["id"]
    paths = []
    for _index in range(6):
        paths.append(get_ticket_path(owner, create_guest(owner, event_id)))
        submit_answer(app, paths[-1], "declined")

    responses = run_concurrently([partial(submit_answer, app, path, "accepted") for path in paths])

    assert sorted(response.status_code for response in responses) == [303] + [409] * 5
    assert count_seats(owner, event_id) == 1


def test_a_cancelled_invitation_cannot_be_accepted(app, owner, event_id, invitee, ticket_path):
    owner.post(f"/guests/{invitee['id']}/cancel")

    response = submit_answer(app, ticket_path, "accepted")

    assert (response.status_code, count_seats(owner, event_id)) == (409, 0)


@pytest.mark.parametrize("status", ["closed", "cancelled"])
def test_the_answer_is_final_once_the_event_is_over(app, owner, event_id, ticket_path, status):
    set_status(owner, {"id": event_id}, status)

    assert submit_answer(app, ticket_path, "declined").status_code == 409


def test_the_answer_is_final_once_a_companion_has_checked_in(app, owner, invitee, ticket_path):
    submit_answer(app, ticket_path, "accepted", "Amal")
    check_in_guest(owner, list_companions(owner, invitee)[0])

    assert submit_answer(app, ticket_path, "declined").status_code == 409


def test_accepting_needs_the_required_answers(app, owner, event_id, invitee, ticket_path):
    field_id = create_form_field(owner, event_id, required=True)["id"]
    assert submit_answer(app, ticket_path, "accepted").status_code == 422

    submit_answer(app, ticket_path, "accepted", **{f"answers.{field_id}": "Fish"})

    assert owner.get(f"/guests/{invitee['id']}")["answers"] == {field_id: "Fish"}


def test_declining_needs_no_answers(app, owner, event_id, ticket_path):
    create_form_field(owner, event_id, required=True)

    assert submit_answer(app, ticket_path, "declined").status_code == 303


def test_markup_in_the_name_of_a_companion_stays_text(app, client, ticket_path):
    submit_answer(app, ticket_path, "accepted", MARKUP)

    assert "<script>" not in client.get(ticket_path).text
    assert read_input(client.get(f"{ticket_path}/rsvp"), "companions.1") == MARKUP
