import pytest

from tests.checkin.factories import check_in_guest
from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.guests.factories import create_guest
from tests.invoices.factories import create_credit_note, create_invoice, create_payment
from tests.tasks.factories import create_task, move_task

PERIOD = {"from": "2027-03-01", "to": "2027-04-30"}
# In Riyadh these are 31 March and 1 April; in UTC both are 31 March.
LAST_MINUTE_OF_MARCH = "2027-03-31T23:59:00+03:00"
FIRST_MINUTE_OF_APRIL = "2027-04-01T00:00:00+03:00"


def get_report(api, **period):
    return api.get("/reports/activity", **{**PERIOD, **period})


def list_cash(api):
    return [(row["cashIn"], row["cashOut"]) for row in get_report(api)["cash"]["months"]]


def test_payments_fall_into_the_months_of_the_workspace_time_zone(owner, set_clock):
    invoice = create_invoice(owner)
    set_clock(LAST_MINUTE_OF_MARCH)
    create_payment(owner, invoice, "100")
    set_clock(FIRST_MINUTE_OF_APRIL)
    create_payment(owner, invoice, "30")

    assert list_cash(owner) == [("100.00", "0.00"), ("30.00", "0.00")]


def test_the_period_ends_at_midnight_in_the_workspace_time_zone(owner, set_clock):
    invoice = create_invoice(owner)
    set_clock(FIRST_MINUTE_OF_APRIL)
    create_payment(owner, invoice, "30")

    assert get_report(owner, to="2027-03-31")["cash"]["net"] == "0.00"


def test_a_refund_is_cash_out_in_its_own_month(owner, set_clock):
    invoice = create_invoice(owner)
    create_payment(owner, invoice, "2300")
    set_clock(FIRST_MINUTE_OF_APRIL)
    create_credit_note(owner, invoice, "400")
    refund = {"amount": "460", "method": "transfer", "reason": "Smaller stage"}
    owner.post(f"/invoices/{invoice['id']}/refunds", refund)

    assert list_cash(owner) == [("2300.00", "0.00"), ("0.00", "460.00")]


def test_a_credit_note_moves_no_cash(owner):
    create_credit_note(owner, create_invoice(owner))

    assert list_cash(owner) == [("0.00", "0.00")] * 2


def test_a_reversed_payment_is_neither_in_nor_out(owner):
    payment = create_payment(owner, create_invoice(owner), "100")
    owner.post(f"/payments/{payment['id']}/reverse", {"reason": "Mistyped"})

    assert list_cash(owner) == [("0.00", "0.00")] * 2


def test_a_reversed_refund_is_neither_in_nor_out(owner):
    invoice = create_invoice(owner)
    create_payment(owner, invoice, "2300")
    create_credit_note(owner, invoice, "400")
    body = {"amount": "460", "method": "transfer", "reason": "Smaller stage"}
    refund = owner.post(f"/invoices/{invoice['id']}/refunds", body)
    owner.post(f"/payments/{refund['id']}/reverse", {"reason": "Mistyped"})

    assert list_cash(owner)[0] == ("2300.00", "0.00")


def test_an_approved_expense_is_cash_out_with_its_vat(owner):
    create_expense(owner, amount="500", vatAmount="75")

    assert list_cash(owner)[0] == ("0.00", "575.00")


def test_an_expense_awaiting_approval_is_not_counted(owner, manager):
    create_expense(owner)

    assert list_cash(owner)[0] == ("0.00", "0.00")


def test_revenue_is_listed_by_event_with_the_largest_first(owner):
    for name, amount in [("Gala", "100"), ("Expo", "900")]:
        event = create_event(owner, name=name)
        create_payment(owner, create_invoice(owner, eventId=event["id"]), amount)
    create_payment(owner, create_invoice(owner), "5")

    revenue = get_report(owner)["revenue"]

    assert [(row["name"], row["revenue"]) for row in revenue["events"]] == [
        ("Expo", "900.00"),
        ("Gala", "100.00"),
        (None, "5.00"),
    ]


def test_attendance_counts_only_events_that_have_started(owner):
    times = {"startAt": "2027-03-25T08:00:00+03:00", "endAt": "2027-03-25T18:00:00+03:00"}
    started_id = create_event(owner, **times)["id"]
    check_in_guest(owner, create_guest(owner, started_id, name="Layla"))
    create_guest(owner, started_id, name="Omar")
    create_guest(owner, create_event(owner)["id"])

    attendance = get_report(owner)["attendance"]

    assert (attendance["arrivedCount"], attendance["registeredCount"]) == (1, 2)


def test_team_output_counts_the_tasks_completed_in_the_period(owner, staff, set_clock):
    event_id = create_event(owner)["id"]
    tasks = [create_task(owner, event_id, assigneeId=staff.member_id) for _ in range(3)]
    move_task(staff, tasks[0], "done")
    set_clock(FIRST_MINUTE_OF_APRIL)
    move_task(staff, tasks[1], "done")

    team = get_report(owner, to="2027-03-31")["team"]

    assert [(row["memberId"], row["completedCount"]) for row in team] == [
        (staff.member_id, 1),
        (owner.member_id, 0),
    ]


@pytest.mark.parametrize("report", ["activity", "vat", "aging"])
def test_a_report_ignores_other_workspaces(owner, other_owner, report):
    expected = owner.get(f"/reports/{report}", **PERIOD)
    create_payment(other_owner, create_invoice(other_owner), "100")
    create_expense(other_owner)

    assert owner.get(f"/reports/{report}", **PERIOD) == expected


@pytest.mark.parametrize("last_day", ["2027-02-28", "2033-01-01"])
def test_a_reversed_or_overlong_period_is_refused(owner, last_day):
    response = owner.send("GET", "/reports/activity", query_string={**PERIOD, "to": last_day})

    assert list(response.json["fieldErrors"]) == ["to"]
