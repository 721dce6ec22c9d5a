from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.invoices.factories import create_credit_note, create_invoice, create_payment
from tests.support.api import create_owner


def get_finance(api, event):
    return api.get(f"/events/{event['id']}/finance")


def test_2300_paid_and_an_approved_expense_of_500_net_give_a_profit_of_1800(owner):
    event = create_event(owner)
    create_payment(owner, create_invoice(owner, eventId=event["id"]), "2300")
    create_expense(owner, event, amount="500", vatAmount="75")

    finance = get_finance(owner, event)

    assert (finance["revenue"], finance["expenses"]) == ("2300.00", "500.00")
    assert (finance["profit"], finance["profitAfterVat"]) == ("1800.00", "1500.00")


def test_an_expense_awaiting_approval_is_not_counted(owner, staff):
    event = create_event(owner)
    create_expense(staff, event)

    assert get_finance(owner, event)["expenses"] == "0.00"


def test_expense_vat_is_a_cost_where_the_workspace_is_not_vat_registered(app):
    owner = create_owner(app, country="AE", currency="AED")
    event = create_event(owner)
    create_expense(owner, event, amount="500", vatAmount="25")

    finance = get_finance(owner, event)

    assert (finance["profit"], finance["expensesIncludeVat"]) == ("-525.00", True)


def test_a_partial_payment_holds_vat_in_proportion(owner):
    event = create_event(owner)
    invoice = create_invoice(owner, eventId=event["id"])
    create_credit_note(owner, invoice, "400")
    create_payment(owner, invoice, "1150")

    finance = get_finance(owner, event)

    assert (finance["collectedVat"], finance["outstanding"]) == ("150.00", "690.00")


def test_another_event_is_not_counted(owner):
    event = create_event(owner)
    create_payment(owner, create_invoice(owner, eventId=create_event(owner)["id"]), "2300")

    assert get_finance(owner, event)["revenue"] == "0.00"
    assert owner.get("/payments", eventId=event["id"])["items"] == []
