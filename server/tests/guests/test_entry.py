import pytest

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.contacts.factories import create_contact
from tests.events.factories import create_event
from tests.guests.factories import create_guest, list_guests
from tests.registration.factories import create_form_field, create_ticket_type


def test_staff_add_a_guest_with_only_a_name_whatever_the_form_requires(owner, staff, event_id):
    create_form_field(owner, event_id, required=True)

    guest = create_guest(staff, event_id, name="نورة العتيبي")

    assert (guest["name"], guest["email"], guest["status"]) == ("نورة العتيبي", None, "registered")


def test_a_local_phone_number_is_stored_in_e164(owner, event_id):
    assert create_guest(owner, event_id, phone="٠٥٥٠٠٠٠١٢٣")["phone"] == "+966550000123"


def test_a_family_sharing_an_email_gets_one_ticket_each(owner, event_id):
    first = create_guest(owner, event_id, name="Sara Karim", email="family@example.com")
    second = create_guest(owner, event_id, name="Dana Karim", email="family@example.com")

    assert first["qrToken"] != second["qrToken"]


def test_a_priced_ticket_is_due(owner, event_id):
    ticket_type = create_ticket_type(owner, event_id, price="100")

    assert create_guest(owner, event_id, ticketTypeId=ticket_type["id"])["paymentDue"] is True


def test_a_ticket_type_of_another_event_is_not_found(owner, event_id):
    ticket_type = create_ticket_type(owner, create_event(owner)["id"])

    body = {"name": "Layla", "ticketTypeId": ticket_type["id"]}
    assert owner.send("POST", f"/events/{event_id}/guests", body).status_code == 404


def test_a_cancelled_event_takes_no_guests(owner, event_id):
    owner.patch(f"/events/{event_id}", {"status": "cancelled"})

    response = owner.send("POST", f"/events/{event_id}/guests", {"name": "Layla"})

    assert (response.status_code, response.json["code"]) == (409, "event_cancelled")


@pytest.mark.parametrize(("sends_ticket", "mail_count"), [(False, 0), (True, 1)])
def test_the_ticket_is_emailed_only_when_asked(
    app, owner, event_id, mailbox, sends_ticket, mail_count
):
    create_guest(owner, event_id, email="layla@example.com", sendTicket=sends_ticket)

    run_job(app, send_queued_emails)

    assert len(mailbox.mails) == mail_count


def test_the_ticket_can_be_resent(app, owner, event_id, mailbox):
    guest = create_guest(owner, event_id, email="layla@example.com")

    owner.post(f"/guests/{guest['id']}/resend-ticket")
    run_job(app, send_queued_emails)

    assert len(mailbox.mails) == 1


def test_the_ticket_link_opens_the_ticket_page(owner, anonymous, event_id):
    guest = create_guest(owner, event_id)

    url = owner.get(f"/guests/{guest['id']}/ticket-link")["url"]

    assert "Layla Nasser" in anonymous.send("GET", url).text


def test_the_answer_to_a_company_question_is_the_company(owner, event_id):
    field = create_form_field(owner, event_id, label={"ar": "جهة العمل"})

    guest = create_guest(owner, event_id, answers={field["id"]: "Najm Capital"})

    assert guest["company"] == "Najm Capital"


def test_an_invalid_answer_names_its_field(owner, event_id):
    field = create_form_field(owner, event_id, kind="select", options=["Fish", "Lamb"])

    body = {"name": "Layla", "answers": {field["id"]: "Soup"}}
    response = owner.send("POST", f"/events/{event_id}/guests", body)

    assert list(response.json["fieldErrors"]) == [f"answers.{field['id']}"]


def test_an_edit_changes_only_the_answers_that_it_sends(owner, event_id):
    kept, changed, cleared = (
        create_form_field(owner, event_id, label={"en": label})["id"] for label in "ABC"
    )
    guest = create_guest(owner, event_id, answers={kept: "1", changed: "2", cleared: "3"})
    owner.delete(f"/form-fields/{kept}")

    edited = owner.patch(f"/guests/{guest['id']}", {"answers": {changed: "new", cleared: None}})

    assert edited["answers"] == {kept: "1", changed: "new"}


def test_a_renamed_guest_is_found_under_the_new_name_only(owner, event_id):
    guest = create_guest(owner, event_id)

    owner.patch(f"/guests/{guest['id']}", {"name": "Huda Saleh"})

    assert [len(list_guests(owner, event_id, search=name)) for name in ("huda", "layla")] == [1, 0]


def add_contacts(api, event_id, *contacts):
    body = {"contactIds": [contact["id"] for contact in contacts]}
    return api.send("POST", f"/events/{event_id}/guests/contacts", body)


def test_a_guest_from_the_crm_keeps_the_contact_and_its_details(owner, event_id):
    contact = create_contact(owner, name="Sara", company="Najm", email="sara@example.com")

    add_contacts(owner, event_id, contact)

    [guest] = list_guests(owner, event_id)
    assert (guest["contactId"], guest["company"]) == (contact["id"], "Najm")
    assert owner.get(f"/events/{event_id}/guests/contacts") == {"contactIds": [contact["id"]]}


def test_a_contact_is_added_once_even_after_being_renamed(owner, event_id):
    contact = create_contact(owner, name="Sara")
    add_contacts(owner, event_id, contact)
    owner.patch(f"/contacts/{contact['id']}", {"name": "Sara Al-Dossari"})

    response = add_contacts(owner, event_id, contact)

    assert response.json == {"addedCount": 0, "duplicateCount": 1}


def test_contacts_who_do_not_all_fit_are_not_added(owner):
    event_id = create_event(owner, capacity=1)["id"]
    contacts = [create_contact(owner, name=name) for name in ("Sara", "Omar")]

    response = add_contacts(owner, event_id, *contacts)

    assert (response.json["code"], list_guests(owner, event_id)) == ("event_full", [])


def test_a_printed_badge_is_recorded_and_synced(owner, staff, event_id):
    guest = create_guest(owner, event_id)
    cursor = owner.get(f"/events/{event_id}/guests/changes")["nextCursor"]

    staff.post(f"/events/{event_id}/guests/badges", {"guestIds": [guest["id"]]})

    [change] = owner.get(f"/events/{event_id}/guests/changes", cursor=cursor)["items"]
    assert change["badgePrinted"] is True


def test_a_badge_printed_offline_is_accepted_after_the_guest_was_erased(owner, event_id):
    guest = create_guest(owner, event_id)
    owner.delete(f"/guests/{guest['id']}")

    response = owner.send("POST", f"/events/{event_id}/guests/badges", {"guestIds": [guest["id"]]})

    assert response.status_code == 204
