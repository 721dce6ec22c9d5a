import pytest
from sqlalchemy import text

from tarhab.core.background import run_job
from tarhab.core.database import db
from tarhab.mail.jobs import send_queued_emails
from tests.checkin.factories import build_scan, check_in_guest, upload_scans
from tests.guests.factories import create_guest, list_guests
from tests.registration.factories import create_form_field


@pytest.fixture
def guest(owner, event_id):
    field = create_form_field(owner, event_id, label={"en": "Allergies"})
    body = {
        "name": "Zubaida Farsi",
        "email": "zubaida@example.com",
        "phone": "0550000123",
        "company": "Farsi Holdings",
        "answers": {field["id"]: "Sesame"},
        "sendTicket": True,
    }
    return owner.post(f"/events/{event_id}/guests", body, headers={"Idempotency-Key": "add"})


def dump_database(app):
    with app.app_context():
        statements = (f"SELECT t::text FROM {name} t" for name in db.metadata.tables)
        return " ".join(row for sql in statements for row in db.session.scalars(text(sql))).lower()


def test_erasure_leaves_no_personal_data_in_any_table(app, owner, guest):
    check_in_guest(owner, guest)
    run_job(app, send_queued_emails)
    traces = ["zubaida", "farsi", "550000123", "sesame", guest["qrToken"].lower()]
    assert all(trace in dump_database(app) for trace in traces)

    owner.delete(f"/guests/{guest['id']}")

    assert [trace for trace in traces if trace in dump_database(app)] == []


def test_an_erased_guest_is_not_exported(owner, event_id, guest):
    owner.delete(f"/guests/{guest['id']}")

    assert len(owner.send("GET", f"/events/{event_id}/guests/export").text.splitlines()) == 1


def test_an_erased_guest_is_neither_listed_nor_found(owner, event_id, guest):
    owner.delete(f"/guests/{guest['id']}")

    assert list_guests(owner, event_id) == []
    assert owner.send("GET", f"/guests/{guest['id']}").status_code == 404
    assert owner.send("POST", f"/guests/{guest['id']}/restore").status_code == 404


def test_phones_receive_a_tombstone(owner, event_id, guest):
    cursor = owner.get(f"/events/{event_id}/guests/changes")["nextCursor"]

    owner.delete(f"/guests/{guest['id']}")

    [change] = owner.get(f"/events/{event_id}/guests/changes", cursor=cursor)["items"]
    assert (change["id"], change["erased"]) == (guest["id"], True)


def test_erasure_voids_the_ticket_and_its_page(owner, anonymous, guest):
    url = owner.get(f"/guests/{guest['id']}/ticket-link")["url"]

    owner.delete(f"/guests/{guest['id']}")

    assert anonymous.send("GET", url).status_code == 404
    assert upload_scans(owner, build_scan(guest)) == ["invalid"]


def test_erasure_stops_a_queued_ticket_email(app, owner, guest, mailbox):
    owner.delete(f"/guests/{guest['id']}")

    run_job(app, send_queued_emails)

    assert len(mailbox.mails) == 0


def test_erasure_keeps_the_counters_equal_to_the_list(owner, event_id, guest):
    cancelled = create_guest(owner, event_id)
    owner.post(f"/guests/{cancelled['id']}/cancel")
    check_in_guest(owner, guest)

    owner.delete(f"/guests/{guest['id']}")
    owner.delete(f"/guests/{cancelled['id']}")

    event = owner.get(f"/events/{event_id}")
    assert (event["registeredCount"], event["arrivedCount"]) == (0, 0)
