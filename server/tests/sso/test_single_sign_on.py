import re
from datetime import timedelta
from urllib.parse import parse_qsl, urlsplit

import pytest
import requests
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from tarhab.core.clock import get_now
from tests.support.api import Api
from tests.support.ports import find_free_port

VERIFIER = "v" * 43
START_QUERY = {
    "challenge": create_s256_code_challenge(VERIFIER),
    "appState": "s" * 32,
    "returnUri": "com.tarhab.app://sso",
}


def open_start_page(browser, **overrides):
    url = "https://tarhab.example/auth/sso/start"
    return browser.get(url, query_string={**START_QUERY, **overrides})


def submit_provider_form(browser, **form):
    """Return the callback URL that the provider redirects to."""
    form = {"email": "noura@example.com", "scenario": "success", **form}
    response = requests.post(open_start_page(browser).location, form, allow_redirects=False)
    return response.headers["Location"]


def sign_in_at_provider(app, **form):
    """Return the query parameters with which the browser returns to the app."""
    browser = app.test_client()
    return read_query(browser.get(submit_provider_form(browser, **form)).location)


def read_query(url):
    return dict(parse_qsl(urlsplit(url).query))


def exchange_code(app, outcome, **overrides):
    body = {"code": outcome["code"], "verifier": VERIFIER, **overrides}
    return Api(app).send("POST", "/auth/sso/exchange", body)


def get_profile(app, outcome, **overrides):
    return Api(app, exchange_code(app, outcome, **overrides).json["token"]).get("/me")


def test_a_new_user_gets_the_email_and_name_from_the_provider(app):
    profile = get_profile(app, sign_in_at_provider(app, name="نورة"))

    assert (profile["email"], profile["name"]) == ("noura@example.com", "نورة")


def test_a_verified_email_opens_the_existing_account(app, owner):
    expected = owner.get("/me")

    assert get_profile(app, sign_in_at_provider(app, email=expected["email"])) == expected


def test_a_linked_identity_keeps_its_account_when_its_email_changes(app):
    first = get_profile(app, sign_in_at_provider(app, subject="42"))

    second = get_profile(app, sign_in_at_provider(app, subject="42", email="new@example.com"))

    assert second["id"] == first["id"]


def test_the_return_url_holds_only_the_state_and_a_one_time_code(app):
    outcome = sign_in_at_provider(app)

    assert set(outcome) == {"state", "code"}
    assert Api(app, outcome["code"]).send("GET", "/me").status_code == 401


@pytest.mark.parametrize("scenario", ["unverified_email", "no_verification_claim"])
def test_an_unverified_email_does_not_open_the_existing_account(app, owner, scenario):
    outcome = sign_in_at_provider(app, email=owner.get("/me")["email"], scenario=scenario)

    assert exchange_code(app, outcome).json["token"] is None


def test_an_unverified_email_is_confirmed_by_the_emailed_code(app, mailbox):
    outcome = sign_in_at_provider(app, scenario="unverified_email")
    exchange_code(app, outcome)
    email_code = re.search(r"\d{6}", mailbox.list_mails()[0].subject)[0]

    assert get_profile(app, outcome, emailCode=email_code)["email"] == "noura@example.com"


def test_an_unverified_email_is_not_confirmed_by_a_wrong_code(app):
    outcome = sign_in_at_provider(app, scenario="unverified_email")
    exchange_code(app, outcome)

    assert exchange_code(app, outcome, emailCode="wrong").json["code"] == "code_incorrect"


@pytest.mark.parametrize(
    ("scenario", "expected_error"),
    [
        ("wrong_nonce", "failed"),
        ("wrong_audience", "failed"),
        ("wrong_issuer", "failed"),
        ("expired_token", "failed"),
        ("unpublished_key", "failed"),
        ("no_id_token", "failed"),
        ("access_denied", "denied"),
        ("missing_email", "email_missing"),
    ],
)
def test_a_failing_provider_returns_an_error_to_the_app(app, scenario, expected_error):
    expected = {"state": START_QUERY["appState"], "error": expected_error}

    assert sign_in_at_provider(app, scenario=scenario) == expected


def test_a_rotated_provider_key_is_accepted(app):
    sign_in_at_provider(app)

    assert "code" in sign_in_at_provider(app, scenario="rotated_key")


def test_an_unreachable_provider_returns_an_error_to_the_app(app, override_settings):
    override_settings(oidc_issuer=f"http://127.0.0.1:{find_free_port()}")

    assert read_query(open_start_page(app.test_client()).location)["error"] == "failed"


def test_a_code_works_once(app):
    outcome = sign_in_at_provider(app)
    exchange_code(app, outcome)

    assert exchange_code(app, outcome).json["code"] == "sso_expired"


def test_a_code_needs_its_verifier(app):
    response = exchange_code(app, sign_in_at_provider(app), verifier="w" * 43)

    assert response.json["code"] == "sso_expired"


def test_a_code_expires_after_60_seconds(app, time_machine):
    outcome = sign_in_at_provider(app)
    time_machine.move_to(get_now() + timedelta(seconds=61))

    assert exchange_code(app, outcome).json["code"] == "sso_expired"


def test_a_callback_in_another_browser_is_refused(app):
    callback_url = submit_provider_form(app.test_client())

    assert app.test_client().get(callback_url).status_code == 404


def test_an_unlisted_return_uri_is_refused(app):
    response = open_start_page(app.test_client(), returnUri="https://elsewhere.example/sso")

    assert list(response.json["fieldErrors"]) == ["returnUri"]


def test_no_start_url_is_offered_without_a_provider(anonymous, override_settings):
    override_settings(oidc_issuer=None)

    assert anonymous.get("/auth/sso") == {"startUrl": None}
