import pytest

from tests.contacts.factories import create_contact
from tests.events.factories import create_event
from tests.invoices.factories import build_line
from tests.quotations.factories import create_quotation
from tests.support.statements import record_statements


def list_numbers(api, **query):
    return [quotation["number"] for quotation in api.get("/quotations", **query)["items"]]


def test_each_workspace_numbers_its_quotations_from_one(owner, other_owner):
    create_quotation(owner)

    assert create_quotation(other_owner)["number"] == "QUO-00001"


def test_vat_is_rounded_per_line(owner):
    quotation = create_quotation(owner, lines=[build_line(qty="1", unitPrice="33.30")] * 3)

    assert (quotation["subtotal"], quotation["vatTotal"]) == ("99.90", "15.00")


def test_changing_the_client_returns_the_new_client(owner):
    quotation = create_quotation(owner)
    client = create_contact(owner, name="Tariq Haddad")

    changed = owner.patch(f"/quotations/{quotation['id']}", {"clientId": client["id"]})

    assert changed["client"]["name"] == "Tariq Haddad"


@pytest.mark.parametrize(
    ("body", "field"),
    [
        ({"lines": []}, "lines"),
        ({"lines": [build_line()] * 201}, "lines"),
        ({"lines": [build_line(qty="0")]}, "lines.0.qty"),
        ({"lines": [build_line(unitPrice="1.005")]}, "lines.0.unitPrice"),
        ({"lines": [build_line(vatRate="15")]}, "lines.0.vatRate"),
        ({"lines": [build_line(exemptionCode="unknown")]}, "lines.0.exemptionCode"),
        ({"lines": [build_line(qty="1000000", unitPrice="999999999999")]}, "lines"),
        ({"validUntil": "2001-01-01"}, "validUntil"),
    ],
)
def test_invalid_input_names_its_field(owner, body, field):
    response = owner.send("PATCH", f"/quotations/{create_quotation(owner)['id']}", body)

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize("search", ["quo-00002", "اسامه", "expo"])
def test_search_finds_a_number_a_client_or_an_event(owner, search):
    create_quotation(owner)
    create_quotation(
        owner,
        clientId=create_contact(owner, name="أسامة يحيى")["id"],
        eventId=create_event(owner, name="Gulf Build Expo")["id"],
    )

    assert list_numbers(owner, search=search) == ["QUO-00002"]


def test_the_list_filters_by_event(owner):
    quotation = create_quotation(owner)
    create_quotation(owner)

    assert list_numbers(owner, eventId=quotation["eventId"]) == ["QUO-00001"]


def test_the_list_runs_the_same_statements_at_any_length(app, owner):
    create_quotation(owner)
    with record_statements(app) as short_list_statements:
        owner.get("/quotations")
    for _ in range(4):
        create_quotation(owner)

    with record_statements(app) as long_list_statements:
        owner.get("/quotations")

    assert len(long_list_statements) == len(short_list_statements) <= 3
