import pytest

from tests.contacts.factories import build_contact, create_contact, create_note
from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.invoices.factories import create_invoice
from tests.support.statements import record_statements


def list_names(api, **query):
    return [contact["name"] for contact in api.get("/contacts", **query)["items"]]


def test_contacts_are_listed_by_name(owner):
    for name in ("Zaid", "amal", "Lina"):
        create_contact(owner, name=name)

    assert list_names(owner) == ["amal", "Lina", "Zaid"]


def test_a_segment_lists_its_kind_and_counts_every_kind(owner):
    create_contact(owner, kind="lead", name="Lead")
    create_contact(owner, kind="client")
    create_contact(owner, kind="client")

    page = owner.get("/contacts", kind="lead")

    assert [contact["name"] for contact in page["items"]] == ["Lead"]
    assert page["counts"] == {"lead": 1, "client": 2, "vendor": 0}


def test_several_kinds_are_listed_together(owner):
    for kind in ("lead", "client", "vendor"):
        create_contact(owner, kind=kind, name=kind)

    assert list_names(owner, kind=["lead", "client"]) == ["client", "lead"]


@pytest.mark.parametrize("search", ["اسامه يحيي", "capital najm", "0550000123", "+96655", "vip"])
def test_search_matches_name_company_phone_and_tag(owner, search):
    create_contact(
        owner, name="أسامة يحيى", company="Najm Capital", phone="055 000 0123", tags=["VIP"]
    )
    create_contact(owner, name="Someone Else")

    assert list_names(owner, search=search) == ["أسامة يحيى"]


def test_the_tag_filter_matches_whole_tags(owner):
    create_contact(owner, name="Tagged", tags=["VIP"])
    create_contact(owner, name="Other", tags=["VIP guest"])

    assert list_names(owner, tag="VIP") == ["Tagged"]


def test_tags_are_suggested_by_frequency(owner):
    create_contact(owner, tags=["Finance", "Wedding"])
    create_contact(owner, tags=["Wedding"])

    assert owner.get("/contact-tags")["items"] == ["Wedding", "Finance"]


def test_tags_and_counts_leave_out_other_workspaces(owner, other_owner):
    create_contact(other_owner, tags=["Secret"])

    assert owner.get("/contact-tags")["items"] == []
    assert owner.get("/contacts")["counts"]["client"] == 0


def test_a_repeated_tag_is_stored_once(owner):
    assert create_contact(owner, tags=["VIP", " VIP "])["tags"] == ["VIP"]


def test_a_vat_number_makes_the_contact_a_business(owner):
    assert create_contact(owner, vatNumber="310000000000003")["isBusiness"] is True


def test_a_malformed_saudi_vat_number_is_refused_beside_its_field(owner):
    response = owner.send("POST", "/contacts", build_contact(vatNumber="GB123456789"))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, ["vatNumber"])


def test_a_foreign_contact_keeps_its_own_vat_number_format(owner):
    contact = create_contact(owner, country="GB", vatNumber="GB123456789")

    assert contact["vatNumber"] == "GB123456789"


def test_converting_a_lead_keeps_its_fields_and_history(owner):
    lead = create_contact(owner, kind="lead", company="Najm Capital")
    note = create_note(owner, lead)

    client = owner.patch(f"/contacts/{lead['id']}", {"kind": "client"})

    assert client == {**lead, "kind": "client"}
    assert owner.get(f"/contacts/{lead['id']}/timeline")["items"][0]["id"] == note["id"]


def test_an_unused_contact_is_deleted_with_its_notes(owner):
    contact = create_contact(owner)
    note = create_note(owner, contact)

    owner.delete(f"/contacts/{contact['id']}")

    assert list_names(owner) == []
    assert owner.send("DELETE", f"/notes/{note['id']}").status_code == 404


@pytest.mark.parametrize(
    ("create_record", "field"),
    [(create_event, "clientId"), (create_invoice, "clientId"), (create_expense, "vendorId")],
)
def test_a_referenced_contact_cannot_be_deleted(owner, create_record, field):
    contact = create_contact(owner)
    create_record(owner, **{field: contact["id"]})

    response = owner.send("DELETE", f"/contacts/{contact['id']}")

    assert (response.status_code, response.json["code"]) == (409, "contact_in_use")


def test_the_contact_list_runs_a_fixed_number_of_statements(app, owner):
    create_contact(owner)
    with record_statements(app) as short_list_statements:
        owner.get("/contacts")
    for _ in range(5):
        create_contact(owner)

    with record_statements(app) as long_list_statements:
        owner.get("/contacts")

    assert len(long_list_statements) == len(short_list_statements) <= 8
