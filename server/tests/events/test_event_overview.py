from datetime import timedelta

from tarhab.core.clock import get_now
from tests.events.factories import create_event
from tests.invoices.factories import create_credit_note, create_invoice, create_payment
from tests.quotations.factories import create_accepted_quotation
from tests.support.statements import record_statements
from tests.tasks.factories import create_submitted_task, create_task, move_task


def get_overview(api, event_id):
    return api.get(f"/events/{event_id}/overview")


def test_a_new_event_has_nothing_done_and_nothing_due(owner, event_id):
    create_invoice(owner, eventId=create_event(owner)["id"])
    assert get_overview(owner, event_id)["management"] == {
        "profit": "0.00",
        "receivables": None,
        "pendingApprovalCount": 0,
        "acceptedQuotationId": None,
        "latestQuotationId": None,
        "hasInvoices": False,
        "isMicrositePublished": False,
    }


def test_only_open_tasks_past_their_due_time_are_overdue(owner, event_id):
    yesterday = (get_now() - timedelta(days=1)).isoformat()
    create_task(owner, event_id, title="Late", dueAt=yesterday)
    create_task(owner, event_id, title="Undated")
    move_task(owner, create_task(owner, event_id, title="Finished", dueAt=yesterday), "done")

    overview = get_overview(owner, event_id)

    assert (overview["openTaskCount"], overview["overdueTaskCount"]) == (2, 1)
    assert overview["overdueTaskTitles"] == ["Late"]


def test_receivables_sum_the_balances_after_payments_and_credits(owner, event_id):
    create_payment(owner, create_invoice(owner, eventId=event_id), "1000")
    create_credit_note(owner, create_invoice(owner, eventId=event_id), "400")
    create_payment(owner, create_invoice(owner, eventId=event_id), "2300")

    receivables = get_overview(owner, event_id)["management"]["receivables"]

    assert (receivables["amount"], receivables["invoiceCount"]) == ("3140.00", 2)


def test_an_accepted_quotation_needs_attention(owner, event_id):
    quotation = create_accepted_quotation(owner, eventId=event_id)
    assert get_overview(owner, event_id)["management"]["acceptedQuotationId"] == quotation["id"]


def test_pending_approvals_are_counted_per_event(owner, staff, event_id):
    create_submitted_task(owner, event_id, staff)
    create_submitted_task(owner, create_event(owner)["id"], staff)
    assert get_overview(owner, event_id)["management"]["pendingApprovalCount"] == 1


def test_staff_get_no_amounts(staff, event_id):
    assert get_overview(staff, event_id)["management"] is None


def test_the_time_zone_is_named_in_the_request_language(owner, event_id):
    response = owner.send("GET", f"/events/{event_id}/overview", headers={"Accept-Language": "ar"})
    assert response.json["timezoneName"] == "الرياض"


def test_the_overview_takes_at_most_8_statements(app, owner, event_id):
    with record_statements(app) as statements:
        get_overview(owner, event_id)
    assert len(statements) <= 8
