from zoneinfo import available_timezones

import pytest

from tests.events.factories import create_event
from tests.expenses.factories import create_expense
from tests.invoices.factories import create_invoice
from tests.media.factories import create_media
from tests.quotations.factories import create_quotation
from tests.registration.factories import create_ticket_type
from tests.support.api import create_owner, create_user

SAUDI_WORKSPACE = {"name": "Test Co", "country": "SA", "currency": "SAR", "locale": "en"}


def create_paid_ticket_type(api):
    return create_ticket_type(api, create_event(api)["id"], price="100")


FINANCIAL_RECORD_FACTORIES = [
    create_quotation,
    create_invoice,
    create_expense,
    create_paid_ticket_type,
]


def test_the_creator_is_the_owner(owner):
    assert owner.get("/me")["member"]["role"] == "owner"


def test_the_country_sets_the_time_zone_and_vat_rate(app):
    workspace = create_user(app).post("/workspaces", SAUDI_WORKSPACE)["workspace"]

    assert (workspace["timezone"], workspace["defaultVatRate"]) == ("Asia/Riyadh", "0.15")


@pytest.mark.parametrize(("vat_number", "expected_rate"), [(None, "0"), ("100123456", "0.05")])
def test_outside_saudi_arabia_vat_applies_only_with_a_vat_number(app, vat_number, expected_rate):
    owner = create_owner(app, {"vatNumber": vat_number}, country="AE", currency="AED")

    assert owner.get("/workspace")["defaultVatRate"] == expected_rate


def test_a_saudi_workspace_must_use_riyals(app):
    response = create_user(app).send("POST", "/workspaces", {**SAUDI_WORKSPACE, "currency": "USD"})

    assert list(response.json["fieldErrors"]) == ["currency"]


def test_a_retried_creation_makes_one_workspace(app):
    user = create_user(app)
    for _ in range(2):
        user.post("/workspaces", SAUDI_WORKSPACE, headers={"Idempotency-Key": "create-1"})

    assert len(user.get("/me")["memberships"]) == 1


def test_the_id_of_another_workspace_gives_no_access_to_it(owner, other_owner):
    body = {**SAUDI_WORKSPACE, "id": other_owner.get("/workspace")["id"]}

    assert owner.send("POST", "/workspaces", body).json["code"] == "id_in_use"


@pytest.mark.parametrize("vat_number", ["30000000000003", "100000000000003", "300000000000001"])
def test_a_malformed_saudi_vat_number_is_refused(owner, vat_number):
    response = owner.send("PATCH", "/workspace", {"vatNumber": vat_number})

    assert list(response.json["fieldErrors"]) == ["vatNumber"]


def test_a_vat_number_in_arabic_indic_digits_is_accepted(owner):
    workspace = owner.patch("/workspace", {"vatNumber": "٣١٠٠٠٠٠٠٠٠٠٠٠٠٣"})

    assert workspace["vatNumber"] == "310000000000003"


def test_every_offered_time_zone_is_valid(owner):
    regions = owner.get("/regions")
    offered = {item["code"] for item in regions["timezones"]}

    assert {country["timezone"] for country in regions["countries"]} <= offered
    assert offered <= available_timezones()


@pytest.mark.parametrize("create_record", FINANCIAL_RECORD_FACTORIES)
def test_the_first_financial_record_locks_the_currency(app, create_record):
    owner = create_owner(app, country="AE", currency="AED")
    create_record(owner)

    assert owner.send("PATCH", "/workspace", {"currency": "USD"}).json["code"] == "currency_locked"


@pytest.mark.parametrize("create_record", FINANCIAL_RECORD_FACTORIES)
def test_a_record_of_another_workspace_does_not_lock_the_currency(app, other_owner, create_record):
    owner = create_owner(app, country="AE", currency="AED")
    create_record(other_owner)

    assert owner.patch("/workspace", {"currency": "USD"})["currency"] == "USD"


def test_a_receipt_cannot_be_the_logo(owner):
    response = owner.send("PATCH", "/workspace", {"logoId": create_media(owner)["id"]})

    assert response.json["code"] == "image_not_public"
