from datetime import timedelta
from functools import partial
from urllib.parse import urlsplit

import pytest

from tarhab.core.clock import get_now
from tests.contacts.factories import create_contact
from tests.invoices.factories import build_line
from tests.quotations.factories import apply_actions, create_quotation, create_sent_quotation
from tests.support.concurrency import run_concurrently


@pytest.fixture
def quotation(owner):
    return create_sent_quotation(owner)


def open_page(app, quotation, **options):
    return app.test_client().get(urlsplit(quotation["publicUrl"]).path, **options)


def send_answer(app, quotation, answer, revision=1, **inputs):
    form = {"answer": answer, "revision": revision, "name": "Sara", "reason": "Too high", **inputs}
    return app.test_client().post(urlsplit(quotation["publicUrl"]).path, data=form)


def reload_quotation(owner, quotation):
    return owner.get(f"/quotations/{quotation['id']}")


def raise_price(owner, quotation):
    return owner.patch(f"/quotations/{quotation['id']}", {"lines": [build_line(unitPrice="4000")]})


def test_a_quotation_has_no_link_until_it_is_sent(owner):
    assert apply_actions(owner, create_quotation(owner), "submit")["publicUrl"] is None


def test_the_page_shows_the_number_and_total(app, quotation):
    html = open_page(app, quotation).text
    assert "QUO-00001" in html
    assert "SAR\u00a02,300.00" in html


def test_the_page_follows_the_language_of_the_browser(app, quotation):
    assert "قبول عرض السعر" in open_page(app, quotation, headers={"Accept-Language": "ar-SA"}).text


@pytest.mark.parametrize("token", ["missing", "%00", "رمز"])
def test_an_unknown_token_gets_404(app, token):
    assert app.test_client().get(f"/q/{token}").status_code == 404


def test_markup_in_user_text_is_escaped(app, owner):
    markup = "<i>x</i>"
    quotation = create_sent_quotation(owner, notes=markup, lines=[build_line(description=markup)])
    send_answer(app, quotation, "accept", name=markup)

    html = open_page(app, quotation).text
    assert markup not in html
    assert html.count("&lt;i&gt;x&lt;/i&gt;") == 3


def test_accepting_records_the_name(app, owner, quotation):
    assert send_answer(app, quotation, "accept").status_code == 303
    saved = reload_quotation(owner, quotation)
    assert (saved["status"], saved["acceptedByName"]) == ("accepted", "Sara")


def test_declining_records_the_reason(app, owner, quotation):
    assert send_answer(app, quotation, "decline").status_code == 303
    saved = reload_quotation(owner, quotation)
    assert (saved["status"], saved["declineReason"]) == ("rejected", "Too high")


def test_the_answer_is_the_latest_item_of_the_timeline(app, owner, quotation):
    send_answer(app, quotation, "accept")
    latest = owner.get(f"/contacts/{quotation['clientId']}/timeline")["items"][0]
    assert (latest["text"], latest["status"]) == ("QUO-00001", "accepted")


@pytest.mark.parametrize(
    ("answer", "inputs"),
    [
        ("accept", {"name": " "}),
        ("accept", {"name": "a\x00"}),
        ("decline", {"reason": ""}),
        ("decline", {"reason": "x" * 501}),
        ("maybe", {}),
    ],
)
def test_an_invalid_answer_changes_nothing(app, owner, quotation, answer, inputs):
    assert send_answer(app, quotation, answer, **inputs).status_code == 422
    assert reload_quotation(owner, quotation) == quotation


@pytest.mark.parametrize("answer", ["accept", "decline"])
def test_a_repeated_answer_keeps_the_first(app, owner, quotation, answer):
    send_answer(app, quotation, answer)
    answered = reload_quotation(owner, quotation)

    response = send_answer(app, quotation, answer, name="Omar", reason="Too late")

    assert response.status_code == 303
    assert reload_quotation(owner, quotation) == answered


def test_an_invoiced_quotation_cannot_be_declined(app, owner, quotation):
    apply_actions(owner, quotation, "accept", "convert")
    assert send_answer(app, quotation, "decline").status_code == 409
    assert reload_quotation(owner, quotation)["status"] == "converted"


def test_an_expired_quotation_cannot_be_accepted(app, owner, quotation, time_machine):
    time_machine.move_to(get_now() + timedelta(days=16))

    response = send_answer(app, quotation, "accept")

    assert response.status_code == 409
    assert "This quotation has expired" in response.text
    assert reload_quotation(owner, quotation)["status"] == "expired"


def test_an_edited_quotation_cannot_be_accepted(app, owner, quotation):
    raise_price(owner, quotation)
    assert send_answer(app, quotation, "accept").status_code == 409
    assert reload_quotation(owner, quotation)["status"] == "draft"


def test_an_edit_is_hidden_until_it_is_sent(app, owner, quotation):
    raise_price(owner, quotation)
    html = open_page(app, quotation).text
    assert "being revised" in html
    assert "4,000" not in html


def test_an_answer_to_an_earlier_revision_is_refused(app, owner, quotation):
    apply_actions(owner, raise_price(owner, quotation), "submit", "send")

    response = send_answer(app, quotation, "accept", revision=1)

    assert response.status_code == 409
    assert "changed after you opened it" in response.text
    assert reload_quotation(owner, quotation)["status"] == "sent"


def test_the_same_link_accepts_the_new_revision(app, owner, quotation):
    apply_actions(owner, raise_price(owner, quotation), "submit", "send")
    send_answer(app, quotation, "accept", revision=2)
    assert reload_quotation(owner, quotation)["status"] == "accepted"


def test_an_edit_clears_the_name_of_the_acceptance(app, owner, quotation):
    send_answer(app, quotation, "accept")
    assert raise_price(owner, quotation)["acceptedByName"] is None


def test_changing_the_client_revokes_the_link(app, owner, quotation):
    owner.patch(f"/quotations/{quotation['id']}", {"clientId": create_contact(owner)["id"]})
    apply_actions(owner, quotation, "submit", "send")
    assert open_page(app, quotation).status_code == 404


def test_only_one_of_the_client_and_the_team_wins_a_race(app, owner, quotation):
    by_client, by_team = run_concurrently(
        [
            partial(send_answer, app, quotation, "accept"),
            partial(owner.send, "POST", f"/quotations/{quotation['id']}/decline", {}),
        ]
    )
    status = reload_quotation(owner, quotation)["status"]
    outcome = (by_client.status_code, by_team.status_code, status)
    assert outcome in [(303, 409, "accepted"), (409, 200, "rejected")]


def test_an_acceptance_never_survives_a_concurrent_edit(app, owner, quotation):
    run_concurrently(
        [partial(send_answer, app, quotation, "accept"), partial(raise_price, owner, quotation)]
    )
    saved = reload_quotation(owner, quotation)
    assert (saved["status"], saved["acceptedByName"]) == ("draft", None)
