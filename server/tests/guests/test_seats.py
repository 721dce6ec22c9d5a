from functools import partial

from tests.checkin.factories import build_scan, check_in_guest, upload_scans
from tests.events.factories import create_event
from tests.guests.factories import create_guest, list_guests
from tests.registration.factories import (
    create_ticket_type,
    list_ticket_types,
    update_default_ticket_type,
)
from tests.support.concurrency import run_concurrently


def send_guest(api, event_id, **body):
    return api.send("POST", f"/events/{event_id}/guests", {"name": "Layla", **body})


def list_sold_counts(api, event_id):
    return [ticket_type["sold"] for ticket_type in list_ticket_types(api, event_id)]


def test_twenty_concurrent_guests_respect_both_capacity_and_quantities(owner):
    event_id = create_event(owner, capacity=5)["id"]
    ticket_type_ids = [
        update_default_ticket_type(owner, event_id, quantity=4)["id"],
        create_ticket_type(owner, event_id, quantity=4)["id"],
    ]

    responses = run_concurrently(
        [partial(send_guest, owner, event_id, ticketTypeId=key) for key in ticket_type_ids * 10]
    )

    sold_counts = list_sold_counts(owner, event_id)
    assert sorted(response.status_code for response in responses) == [201] * 5 + [409] * 15
    assert len(list_guests(owner, event_id)) == sum(sold_counts) == 5
    assert max(sold_counts) <= 4


def test_cancelling_twice_frees_one_seat(owner, event_id):
    update_default_ticket_type(owner, event_id, quantity=1)
    guest = create_guest(owner, event_id)

    run_concurrently([partial(owner.post, f"/guests/{guest['id']}/cancel")] * 2)

    assert send_guest(owner, event_id).status_code == 201
    assert send_guest(owner, event_id).json["message"] == "Sold out"


def test_a_restore_and_a_new_guest_do_not_both_get_the_last_seat(owner):
    event_id = create_event(owner, capacity=1)["id"]
    guest = create_guest(owner, event_id)
    owner.post(f"/guests/{guest['id']}/cancel")

    responses = run_concurrently(
        [
            partial(owner.send, "POST", f"/guests/{guest['id']}/restore"),
            partial(send_guest, owner, event_id),
        ]
    )

    assert [response.status_code for response in responses].count(409) == 1
    assert owner.get(f"/events/{event_id}")["registeredCount"] == 1


def test_a_restored_ticket_scans_again(owner, event_id):
    guest = create_guest(owner, event_id)
    owner.post(f"/guests/{guest['id']}/cancel")

    owner.post(f"/guests/{guest['id']}/restore")

    assert upload_scans(owner, build_scan(guest)) == ["ok"]


def test_a_checked_in_guest_cannot_be_cancelled(owner, event_id):
    guest = create_guest(owner, event_id)
    check_in_guest(owner, guest)

    assert owner.send("POST", f"/guests/{guest['id']}/cancel").json["code"] == "guest_checked_in"


def test_a_guest_without_a_ticket_type_gets_the_first_one_with_a_seat(owner, event_id):
    update_default_ticket_type(owner, event_id, quantity=1)
    second_type = create_ticket_type(owner, event_id)
    create_guest(owner, event_id)

    assert create_guest(owner, event_id)["ticketTypeId"] == second_type["id"]


def test_changing_the_ticket_type_moves_the_seat_in_a_full_event(owner):
    event_id = create_event(owner, capacity=1)["id"]
    vip = create_ticket_type(owner, event_id, price="100", quantity=1)
    guest = create_guest(owner, event_id)

    edited = owner.patch(f"/guests/{guest['id']}", {"ticketTypeId": vip["id"]})

    assert (list_sold_counts(owner, event_id), edited["paymentDue"]) == ([0, 1], True)


def test_a_guest_cannot_move_to_a_sold_out_ticket_type(owner, event_id):
    vip = create_ticket_type(owner, event_id, quantity=1)
    create_guest(owner, event_id, ticketTypeId=vip["id"])
    guest = create_guest(owner, event_id)

    response = owner.send("PATCH", f"/guests/{guest['id']}", {"ticketTypeId": vip["id"]})

    assert response.json["fieldErrors"] == {"ticketTypeId": "Sold out"}


def test_a_paid_ticket_cannot_change_to_another_price(owner, event_id):
    vip = create_ticket_type(owner, event_id, price="100")
    guest = create_guest(owner, event_id, ticketTypeId=vip["id"])
    owner.post(f"/guests/{guest['id']}/payment", {"method": "cash"})

    free_type_id = list_ticket_types(owner, event_id)[0]["id"]
    response = owner.send("PATCH", f"/guests/{guest['id']}", {"ticketTypeId": free_type_id})

    assert response.json["code"] == "ticket_paid"


def test_a_cancelled_guest_changes_ticket_type_without_taking_a_seat(owner, event_id):
    vip = create_ticket_type(owner, event_id)
    guest = create_guest(owner, event_id)
    owner.post(f"/guests/{guest['id']}/cancel")

    owner.patch(f"/guests/{guest['id']}", {"ticketTypeId": vip["id"]})

    assert list_sold_counts(owner, event_id) == [0, 0]
