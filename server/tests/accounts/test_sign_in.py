from datetime import timedelta

import pytest
from sqlalchemy import select

from tarhab.accounts.models import SignInCode
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tests.accounts.factories import request_code
from tests.support.api import Api
from tests.support.concurrency import run_concurrently

EMAIL = "noura@example.com"


@pytest.fixture
def code(anonymous, mailbox):
    return request_code(anonymous, mailbox, EMAIL)


def verify_code(anonymous, code, email=EMAIL):
    return anonymous.send("POST", "/auth/verify", {"email": email, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_the_emailed_code_signs_a_new_user_in_with_no_workspace(app, anonymous, code):
    profile = Api(app, verify_code(anonymous, code).json["token"]).get("/me")

    assert (profile["email"], profile["member"]) == (EMAIL, None)


def test_a_user_with_one_workspace_is_signed_in_to_it(app, owner, anonymous, mailbox):
    email = owner.get("/me")["email"]
    token = verify_code(anonymous, request_code(anonymous, mailbox, email), email).json["token"]

    assert Api(app, token).get("/workspace")["name"] == "Test Co"


def test_a_code_in_arabic_indic_digits_is_accepted(anonymous, code):
    arabic_code = code.translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))

    assert verify_code(anonymous, arabic_code).status_code == 200


def test_the_email_address_is_case_insensitive(anonymous, code):
    assert verify_code(anonymous, code, " Noura@Example.com ").status_code == 200


def test_a_code_works_once(anonymous, code):
    verify_code(anonymous, code)

    assert verify_code(anonymous, code).json["code"] == "code_expired"


def test_a_code_expires_after_10_minutes(anonymous, code, time_machine):
    time_machine.move_to(get_now() + timedelta(minutes=10, seconds=1))

    assert verify_code(anonymous, code).json["code"] == "code_expired"


def test_the_right_code_is_accepted_after_four_wrong_ones(anonymous, code):
    for _ in range(4):
        verify_code(anonymous, build_wrong_code(code))

    assert verify_code(anonymous, code).status_code == 200


def test_the_right_code_is_refused_after_five_wrong_ones(anonymous, code):
    for _ in range(5):
        verify_code(anonymous, build_wrong_code(code))

    assert verify_code(anonymous, code).json["code"] == "code_expired"


def test_concurrent_guesses_get_five_attempts(anonymous, code):
    responses = run_concurrently([lambda: verify_code(anonymous, build_wrong_code(code))] * 10)

    assert [response.json["code"] for response in responses].count("code_incorrect") == 5


def test_the_code_is_not_stored(app, code):
    with app.app_context():
        assert code not in db.session.scalar(select(SignInCode.code_hash))


def test_a_sixth_unused_code_is_refused(anonymous):
    responses = [anonymous.send("POST", "/auth/email-code", {"email": EMAIL}) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_codes_are_limited_per_ip_address(anonymous, override_settings):
    override_settings(sign_in_codes_per_hour=1)
    anonymous.post("/auth/email-code", {"email": "first@example.com"})

    response = anonymous.send("POST", "/auth/email-code", {"email": "second@example.com"})

    assert response.json["code"] == "rate_limited"


def test_an_undeliverable_code_is_reported(anonymous):
    response = anonymous.send("POST", "/auth/email-code", {"email": "refused@example.com"})

    assert response.json["code"] == "email_not_sent"


def test_the_code_email_is_in_the_language_of_the_request(anonymous, mailbox):
    anonymous.post("/auth/email-code", {"email": EMAIL}, headers={"Accept-Language": "ar-SA"})

    assert 'dir="rtl"' in mailbox.list_mails(EMAIL)[0].get_body("html")
