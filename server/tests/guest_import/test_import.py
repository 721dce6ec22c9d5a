from functools import partial

import pytest

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.checkin.factories import build_scan, upload_scans
from tests.events.factories import create_event
from tests.guest_import.factories import (
    FILES_DIRECTORY,
    import_guests,
    preview_import,
    send_import,
)
from tests.guests.factories import create_guest, list_guests
from tests.registration.factories import create_form_field, create_ticket_type, list_ticket_types
from tests.support.concurrency import run_concurrently
from tests.support.statements import record_statements

VALID_FILE = (FILES_DIRECTORY / "valid.csv").read_bytes()


def build_name_list(count, prefix="Guest"):
    return "Name\n" + "\n".join(f"{prefix} {index}" for index in range(count))


def test_the_preview_gives_each_rows_problem(owner, event_id):
    report = preview_import(owner, event_id, (FILES_DIRECTORY / "invalid-rows.csv").read_bytes())

    assert [(row["line"], row["outcome"], row["problem"]) for row in report["rows"]] == [
        (2, "accepted", None),
        (3, "accepted", None),
        (4, "duplicate", "Same guest as row 2."),
        (5, "invalid", "Enter an email address like name@example.com."),
        (
            6,
            "invalid",
            "Excel shortened this number and its digits are lost. Format the column as text.",
        ),
        (7, "invalid", "The name is missing."),
    ]


def test_a_preview_adds_nobody(owner, event_id):
    report = preview_import(owner, event_id, VALID_FILE)

    assert (report["acceptedCount"], list_guests(owner, event_id)) == (3, [])


def test_the_preview_of_a_long_file_lists_200_rows_of_each_outcome(owner):
    event_id = create_event(owner, capacity=1000)["id"]

    report = preview_import(owner, event_id, build_name_list(900) + "\nGuest 1")

    assert (report["acceptedCount"], len(report["rows"])) == (900, 201)
    assert report["rows"][-1]["outcome"] == "duplicate"


def test_importing_the_same_file_twice_adds_nobody(owner, event_id):
    import_guests(owner, event_id, VALID_FILE)

    report = import_guests(owner, event_id, VALID_FILE)

    assert (report["importedCount"], report["duplicateCount"]) == (0, 3)


def test_two_concurrent_imports_of_one_file_add_it_once(owner, event_id):
    run_concurrently([partial(import_guests, owner, event_id, VALID_FILE)] * 2)

    assert len(list_guests(owner, event_id)) == 3


@pytest.mark.parametrize(
    ("row", "outcome"),
    [
        ("اسامه يحيي,,", "duplicate"),
        ("أسامة يحيى,,0550000123", "duplicate"),
        ("أسامة يحيى,OSAMA@example.com,0550000999", "duplicate"),
        ("أسامة يحيى,namesake@example.com,", "accepted"),
        ("سارة يحيى,osama@example.com,0550000123", "accepted"),
    ],
)
def test_a_duplicate_has_the_same_name_and_no_different_address(owner, event_id, row, outcome):
    create_guest(owner, event_id, name="أسامة يحيى", email="osama@example.com", phone="0550000123")

    report = preview_import(owner, event_id, f"Name,Email,Phone\n{row}")

    assert report["rows"][0]["outcome"] == outcome


@pytest.mark.parametrize(
    ("row", "cause"),
    [
        ("???? ???????,", "Letters were lost"),
        ("Marin, Renée,renee@example.com", "more cells than the header"),
        ("x" * 121 + ",", "120 characters"),
        ("```,", "no letters"),
        ("Omar\x00,", "isn’t allowed"),
    ],
)
def test_a_damaged_row_is_reported_and_not_guessed(owner, event_id, row, cause):
    report = preview_import(owner, event_id, f"Name,Company\nHuda,Najm\n{row}")

    assert cause in report["rows"][1]["problem"]


def test_a_list_that_exceeds_capacity_adds_nobody(owner):
    event_id = create_event(owner, capacity=2)["id"]

    response = send_import(owner, event_id, VALID_FILE)

    assert (response.status_code, list_guests(owner, event_id)) == (409, [])
    assert "3 needed, 2 free" in response.json["message"]


def test_the_preview_warns_of_a_ticket_type_that_runs_out(owner, event_id):
    create_ticket_type(owner, event_id, name="VIP", quantity=1)

    report = preview_import(owner, event_id, "Name,Ticket type\nHuda,VIP\nOmar,vip\nSara,")

    assert "“VIP” tickets: 2 needed, 1 left" in report["refusal"]["message"]


def test_concurrent_imports_never_exceed_capacity(owner):
    event_id = create_event(owner, capacity=5)["id"]
    files = [build_name_list(3, prefix) for prefix in ("Amal", "Badr", "Dana")]

    responses = run_concurrently([partial(send_import, owner, event_id, file) for file in files])

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert len(list_guests(owner, event_id)) == list_ticket_types(owner, event_id)[0]["sold"] == 3


def test_rows_without_a_ticket_type_get_the_chosen_one(owner, event_id):
    vip = create_ticket_type(owner, event_id, price="100")

    import_guests(owner, event_id, "Name\nHuda", ticketTypeId=vip["id"])

    [guest] = list_guests(owner, event_id)
    assert (guest["ticketTypeId"], guest["paymentDue"]) == (vip["id"], True)


def test_an_unknown_ticket_type_names_the_cell(owner, event_id):
    [row] = preview_import(owner, event_id, "Name,Ticket\nHuda,Gold")["rows"]

    assert (row["outcome"], row["column"], row["value"]) == ("invalid", "Ticket", "Gold")


def test_columns_named_like_form_fields_become_answers(owner, event_id):
    company = create_form_field(owner, event_id)
    meal = create_form_field(
        owner, event_id, label={"en": "Meal"}, kind="select", options=["Fish", "Lamb"]
    )
    parking = create_form_field(owner, event_id, label={"ar": "موقف"}, kind="checkbox")

    import_guests(owner, event_id, "Name,الشركة,MEAL,موقف\nHuda,Najm,lamb,نعم")

    [guest] = list_guests(owner, event_id)
    assert guest["answers"] == {company["id"]: "Najm", meal["id"]: "Lamb", parking["id"]: True}
    assert guest["company"] == "Najm"


def test_a_file_with_unknown_headers_can_be_previewed_for_mapping(owner, event_id):
    report = preview_import(owner, event_id, "Wer,Wo\nHuda,Riyadh", columns=["ignore"])

    assert report["refusal"]["code"] == "name_column_missing"
    assert report["columns"][0] == {"header": "Wer", "target": "ignore", "samples": ["Huda"]}


def test_a_file_without_a_header_is_read_by_the_given_columns(owner, event_id):
    content = "0550000123,Huda\n0550000456,Omar"

    import_guests(owner, event_id, content, columns=["phone", "name"], hasHeader="false")

    assert [guest["name"] for guest in list_guests(owner, event_id)] == ["Huda", "Omar"]


@pytest.mark.parametrize("columns", [["name", "name"], ["name", "age"], ["name", "email", "phone"]])
def test_an_impossible_mapping_is_refused(owner, event_id, columns):
    response = send_import(owner, event_id, "A,B\nHuda,Omar", columns=columns)

    assert list(response.json["fieldErrors"]) == ["columns"]


@pytest.mark.parametrize(("options", "mail_count"), [({}, 0), ({"sendTickets": "true"}, 2)])
def test_tickets_are_emailed_only_when_asked(app, owner, event_id, mailbox, options, mail_count):
    import_guests(owner, event_id, VALID_FILE, **options)

    run_job(app, send_queued_emails)

    assert len(mailbox.mails) == mail_count


def test_an_imported_guest_is_searchable_and_can_check_in(owner, event_id):
    import_guests(owner, event_id, VALID_FILE)

    [guest] = list_guests(owner, event_id, search="نوره 0550000123")

    assert upload_scans(owner, build_scan(guest)) == ["ok"]


def test_the_statement_count_does_not_grow_with_the_file(app, owner):
    counts = []
    for row_count in (2, 2000):
        event_id = create_event(owner, capacity=2000)["id"]
        with record_statements(app) as statements:
            import_guests(owner, event_id, build_name_list(row_count), sendTickets="true")
        counts.append(len(statements))

    assert counts[0] == counts[1]
