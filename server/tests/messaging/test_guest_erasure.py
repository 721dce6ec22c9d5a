from tests.deletion.inspection import read_all_rows
from tests.guests.factories import create_guest
from tests.messaging.factories import run_worker, send_message

GUEST = {"name": "Zubaida Farsi", "email": "zubaida@example.com", "phone": "0550000123"}


def test_erasure_leaves_no_trace_of_a_guest_who_got_messages(app, owner, event_id, template_id):
    guest = create_guest(owner, event_id, **GUEST)
    send_message(owner, event_id)
    send_message(owner, event_id, template_id)
    run_worker(owner)
    assert [row.status for row in read_all_rows(app)["message_sends"]] == ["sent", "sent"]

    owner.delete(f"/guests/{guest['id']}")

    content = repr(read_all_rows(app)).lower()
    assert [trace for trace in ("zubaida", "550000123") if trace in content] == []


def test_erasure_stops_a_queued_message(owner, event_id, mailbox):
    guest = create_guest(owner, event_id, **GUEST)
    send_message(owner, event_id)
    owner.delete(f"/guests/{guest['id']}")

    run_worker(owner)

    assert mailbox.list_mails(GUEST["email"]) == []
