from dataclasses import replace

import pytest

from tarhab.adapters.errors import PermanentDeliveryError, TemporaryDeliveryError
from tarhab.adapters.smtp import Email, send_email
from tests.support.ports import find_free_port

EMAIL = Email(to="guest@example.com", subject="مرحبًا", text="أهلًا", html="<p>أهلًا</p>")


def test_arabic_arrives_intact(settings, mailbox):
    send_email(settings, EMAIL)

    [mail] = mailbox.list_mails()
    assert (mail.subject, mail.get_body("plain").strip()) == ("مرحبًا", "أهلًا")


@pytest.mark.parametrize("subject", ["Hi\r\nBcc: x@example.com", "=?utf-8?q?Hi=0D=0ABcc:_x?="])
def test_a_subject_cannot_add_a_header(settings, mailbox, subject):
    send_email(settings, replace(EMAIL, subject=subject))

    assert "Bcc" not in mailbox.list_mails()[0].message


def test_a_long_unsubscribe_url_stays_one_plain_line(settings, mailbox):
    url = f"https://tarhab.example/{'x' * 100}"
    send_email(settings, replace(EMAIL, unsubscribe_url=url))

    assert f"List-Unsubscribe: <{url}>\r\n".encode() in mailbox.list_mails()[0].raw


@pytest.mark.parametrize(
    ("recipient", "expected_error"),
    [
        ("refused@example.com", PermanentDeliveryError),
        ("deferred@example.com", TemporaryDeliveryError),
    ],
)
def test_a_refusal_is_classified_by_its_code(settings, recipient, expected_error):
    with pytest.raises(expected_error):
        send_email(settings, replace(EMAIL, to=recipient))


def test_an_unreachable_relay_is_a_temporary_error(settings):
    with pytest.raises(TemporaryDeliveryError):
        send_email(replace(settings, smtp_port=find_free_port()), EMAIL)


def test_nothing_is_sent_in_cleartext_when_starttls_is_not_offered(settings, mailbox):
    with pytest.raises(TemporaryDeliveryError):
        send_email(replace(settings, smtp_security="starttls"), EMAIL)

    assert mailbox.list_mails() == []
