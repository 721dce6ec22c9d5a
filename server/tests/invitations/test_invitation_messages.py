import pytest

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.guests.factories import create_guest
from tests.invitations.factories import record_rsvp, submit_answer
from tests.messaging.factories import get_counts, run_worker, send_message


def find_invitation_template(api):
    templates = api.get("/message-templates")["items"]
    return next(template for template in templates if template["name"] == "Your invitation")


def test_the_invitation_has_the_personal_link_and_no_qr_code(owner, event_id, ticket_path, mailbox):
    send_message(owner, event_id, find_invitation_template(owner)["id"], audience="rsvp_pending")
    run_worker(owner)

    [mail] = mailbox.list_mails()
    assert mail.subject == "You’re invited to Al-Qahtani Wedding"
    assert ticket_path in mail.get_body("plain")
    assert "<img" not in mail.get_body("html")


@pytest.mark.parametrize("status", ["pending", "accepted", "declined"])
def test_a_message_reaches_only_the_chosen_rsvp_status(owner, event_id, mailbox, status):
    for name in ("pending", "accepted", "declined"):
        guest = create_guest(owner, event_id, name=name, email=f"{name}@example.com")
        record_rsvp(owner, guest, name)

    send_message(owner, event_id, audience=f"rsvp_{status}")
    run_worker(owner)

    greetings = [mail.get_body("plain").splitlines()[0] for mail in mailbox.list_mails()]
    assert greetings == [f"Hello {status},"]


def test_a_companion_without_an_address_is_not_counted_as_skipped(owner, event_id, invitee):
    record_rsvp(owner, invitee, "accepted", "Amal")

    message = send_message(owner, event_id, audience="rsvp_accepted")

    assert get_counts(owner, message) == {"total": 1, "queued": 1}


def test_the_ticket_email_of_a_pending_invitee_is_the_invitation(app, owner, invitee, mailbox):
    owner.post(f"/guests/{invitee['id']}/resend-ticket")
    run_job(app, send_queued_emails)

    [mail] = mailbox.list_mails()
    assert mail.subject == "Your invitation to Al-Qahtani Wedding"


def test_accepting_emails_the_ticket_once(app, ticket_path, mailbox):
    for companion_name in ("Amal", "Badr"):
        submit_answer(app, ticket_path, "accepted", companion_name)
        run_job(app, send_queued_emails)

    [mail] = mailbox.list_mails()
    assert mail.subject == "Your ticket for Al-Qahtani Wedding"
