from collections import Counter
from functools import partial

import pytest
from lxml import html

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.microsites.factories import create_published_event, register_guest, submit_registration
from tests.registration.factories import (
    create_form_field,
    create_ticket_type,
    list_ticket_types,
    update_default_ticket_type,
)
from tests.support.concurrency import run_concurrently
from tests.support.statements import record_statements


@pytest.fixture
def event(owner):
    return create_published_event(owner)


def list_guests(owner, event):
    return owner.get(f"/events/{event['id']}/guests")["items"]


def test_second_registration_for_a_quantity_of_one_is_refused_as_sold_out(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)
    register_guest(app, event["path"])

    response = submit_registration(app, event["path"], "Omar Saleh", "omar@example.com")

    assert response.status_code == 409
    assert "Sold out" in response.text
    assert [guest["name"] for guest in list_guests(owner, event)] == ["Layla Nasser"]


def test_registration_stores_the_phone_and_answers(app, owner, event):
    company = create_form_field(owner, event["id"])
    access = create_form_field(owner, event["id"], kind="checkbox")
    answers = {f"answers.{company['id']}": " Najm ", f"answers.{access['id']}": "true"}

    register_guest(app, event["path"], phone="٠٥٥٠٠٠٠١٢٣", **answers)

    guest = owner.get(f"/guests/{list_guests(owner, event)[0]['id']}")
    assert guest["phone"] == "+966550000123"
    assert guest["answers"] == {company["id"]: "Najm", access["id"]: True}


def test_only_one_of_many_concurrent_guests_gets_the_last_ticket(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)

    responses = run_concurrently(
        [partial(submit_registration, app, event["path"], f"Guest {index}") for index in range(8)]
    )

    assert Counter(response.status_code for response in responses) == {303: 1, 409: 7}
    assert list_ticket_types(owner, event["id"])[0]["sold"] == 1


def test_twenty_concurrent_registrations_fill_a_capacity_of_five(app, owner, mailbox):
    event = create_published_event(owner, capacity=5)
    type_ids = [
        update_default_ticket_type(owner, event["id"], quantity=4)["id"],
        create_ticket_type(owner, event["id"], quantity=4)["id"],
    ]
    submit = partial(submit_registration, app, event["path"])

    run_concurrently(
        [partial(submit, f"Guest {index}", ticketTypeId=type_ids[index % 2]) for index in range(20)]
    )
    run_job(app, send_queued_emails)

    sold_counts = [ticket_type["sold"] for ticket_type in list_ticket_types(owner, event["id"])]
    assert len(list_guests(owner, event)) == sum(sold_counts) == len(mailbox.mails) == 5
    assert max(sold_counts) <= 4


def test_cancelling_twice_frees_one_seat(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)
    ticket_path = register_guest(app, event["path"])
    for _attempt in range(2):
        assert app.test_client().post(f"{ticket_path}/cancel").status_code == 303

    register_guest(app, event["path"], "Omar Saleh")
    response = submit_registration(app, event["path"], "Reem Aziz")

    assert response.status_code == 409
    assert "Sold out" in response.text


@pytest.mark.parametrize("inputs", [{"submissionId": "form-1"}, {}])
def test_retried_registration_makes_one_guest_and_one_email_with_two_workers(
    app, owner, event, mailbox, inputs
):
    run_concurrently([partial(submit_registration, app, event["path"], **inputs)] * 2)
    run_concurrently([partial(run_job, app, send_queued_emails)] * 2)

    assert len(list_guests(owner, event)) == 1
    assert len(mailbox.mails) == 1


def test_retry_of_the_submission_that_took_the_last_ticket_leads_to_that_ticket(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)
    ticket_path = register_guest(app, event["path"], submissionId="form-1")

    assert register_guest(app, event["path"], submissionId="form-1") == ticket_path


def test_resubmitting_a_form_after_cancelling_gives_a_new_ticket(app, event):
    ticket_path = register_guest(app, event["path"], submissionId="form-1")
    app.test_client().post(f"{ticket_path}/cancel")

    assert register_guest(app, event["path"], submissionId="form-1") != ticket_path


def test_same_name_and_email_get_the_ticket_by_email_only(app, owner, event, mailbox):
    ticket_path = register_guest(app, event["path"], submissionId="form-1")
    run_job(app, send_queued_emails)

    response = submit_registration(
        app, event["path"], "layla  NASSER", "Layla@Example.com", submissionId="form-2"
    )
    run_job(app, send_queued_emails)

    notice = app.test_client().get(response.location).text
    assert "already registered" in notice
    assert ticket_path not in notice + response.location
    assert len(list_guests(owner, event)) == 1
    assert [ticket_path in mail.get_body("plain") for mail in mailbox.mails] == [True, True]


def test_registering_again_resends_at_most_three_times_an_hour(app, event, mailbox):
    for _attempt in range(6):
        assert submit_registration(app, event["path"]).status_code == 303
        run_job(app, send_queued_emails)

    assert len(mailbox.mails) == 4


def test_availability_is_checked_before_duplicates(app, owner, event):
    update_default_ticket_type(owner, event["id"], quantity=1)
    register_guest(app, event["path"])

    assert "Sold out" in submit_registration(app, event["path"]).text


def test_family_members_who_share_an_email_get_their_own_tickets(app, event):
    first_path = register_guest(app, event["path"], "Layla Nasser", submissionId="form-1")

    assert register_guest(app, event["path"], "Sara Nasser", submissionId="form-1") != first_path


def test_sold_out_choice_is_refused_beside_the_tickets_and_not_replaced(app, owner, event):
    vip_id = create_ticket_type(owner, event["id"], name="VIP", quantity=1)["id"]
    register_guest(app, event["path"], ticketTypeId=vip_id)

    response = submit_registration(app, event["path"], "Omar Saleh", ticketTypeId=vip_id)

    page = html.fromstring(response.text)
    assert "Sold out" in page.get_element_by_id("ticketTypeId-note").text_content()
    assert page.xpath("//input[@checked]") == []


def test_ticket_type_of_another_event_is_refused(app, owner, event):
    [foreign_type] = list_ticket_types(owner, create_published_event(owner)["id"])

    response = submit_registration(app, event["path"], ticketTypeId=foreign_type["id"])

    assert response.status_code == 409
    assert list_guests(owner, event) == []


def test_team_only_ticket_type_is_neither_shown_nor_accepted(app, owner, event):
    speaker_id = create_ticket_type(owner, event["id"], name="Speaker", isPublic=False)["id"]

    response = submit_registration(app, event["path"], ticketTypeId=speaker_id)

    assert response.status_code == 409
    assert "Speaker" not in response.text


def test_errors_appear_beside_their_fields_with_the_input_kept(app, owner, event):
    company = f"answers.{create_form_field(owner, event['id'], required=True)['id']}"
    meal = f"answers.{create_form_field(owner, event['id'], kind='select', options=['Fish'])['id']}"

    response = submit_registration(app, event["path"], "Layla", "layla@", **{meal: "Fish"})

    page = html.fromstring(response.text)
    inputs = page.forms[0].fields
    assert response.status_code == 422
    assert page.xpath("//*[@aria-invalid]/@name") == ["email", company]
    assert "required" in page.get_element_by_id(f"{company}-note").text_content()
    assert (inputs["name"], inputs["email"], inputs[meal]) == ("Layla", "layla@", "Fish")


@pytest.mark.parametrize(
    "inputs",
    [{"name": ""}, {"name": "a\x00b"}, {"name": "x" * 121}, {"email": "a@b"}, {"phone": "12"}],
)
def test_invalid_input_is_refused(app, owner, event, inputs):
    assert submit_registration(app, event["path"], **inputs).status_code == 422
    assert list_guests(owner, event) == []


@pytest.mark.parametrize("status", ["draft", "closed", "cancelled"])
def test_only_published_and_live_events_take_registrations(app, owner, event, status):
    owner.patch(f"/events/{event['id']}", {"status": status})

    assert submit_registration(app, event["path"]).status_code == 409


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [
        ("2027-02-10T05:59:59Z", 409),
        ("2027-02-10T06:00:00Z", 303),
        ("2027-02-11T05:59:59Z", 303),
        ("2027-02-11T06:00:00Z", 409),
    ],
)
def test_registration_is_accepted_only_inside_the_sales_window(
    app, owner, time_machine, now, expected_status
):
    event = create_published_event(owner, startAt="2027-03-01T06:00Z", endAt="2027-03-01T14:00Z")
    update_default_ticket_type(
        owner, event["id"], salesStart="2027-02-10T09:00+03:00", salesEnd="2027-02-11T09:00+03:00"
    )
    time_machine.move_to(now, tick=False)

    assert submit_registration(app, event["path"]).status_code == expected_status


def test_registrations_from_one_address_are_rate_limited(app, event, override_settings):
    override_settings(registrations_per_minute=1)
    register_guest(app, event["path"])

    response = submit_registration(app, event["path"], "Omar Saleh")

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_registration_runs_a_fixed_number_of_statements(app, owner, event):
    field_ids = [create_form_field(owner, event["id"])["id"] for _index in range(5)]
    create_ticket_type(owner, event["id"])

    with record_statements(app) as statements:
        register_guest(app, event["path"], **{f"answers.{key}": "Najm" for key in field_ids})

    assert len(statements) <= 10, statements
