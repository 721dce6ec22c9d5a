import pytest
from lxml import html

from tarhab.core.background import run_job
from tarhab.mail.jobs import send_queued_emails
from tests.microsites.factories import create_published_event, register_guest
from tests.registration.factories import update_default_ticket_type


@pytest.fixture
def event(owner):
    return create_published_event(owner)


def deliver_mail(app, mailbox):
    run_job(app, send_queued_emails)
    [mail] = mailbox.mails
    return mail


def test_email_holds_the_ticket_link_the_qr_code_and_the_calendar_file(app, event, mailbox):
    ticket_path = register_guest(app, event["path"])

    mail = deliver_mail(app, mailbox)

    parts = {part.get_content_type(): part for part in mail.message.walk()}
    assert (mail.to, mail.subject) == ("layla@example.com", "Your ticket for Riyadh Fintech Summit")
    assert f"https://tarhab.example{ticket_path}" in mail.get_body("plain")
    assert f"cid:{parts['image/png']['Content-ID'].strip('<>')}" in mail.get_body("html")
    assert parts["image/png"].get_content() == app.test_client().get(f"{ticket_path}/qr.png").data
    assert parts["text/calendar"].get_param("method") == "PUBLISH"


def test_email_is_in_the_language_of_the_registration(app, event, mailbox):
    register_guest(app, f"{event['path']}?lang=ar")

    mail = deliver_mail(app, mailbox)

    assert mail.subject.startswith("تذكرتك")
    assert html.fromstring(mail.get_body("html")).get("dir") == "rtl"


def test_email_for_a_paid_ticket_says_how_to_pay(app, owner, event, mailbox):
    owner.patch("/workspace", {"paymentInstructions": "IBAN SA00"})
    update_default_ticket_type(owner, event["id"], price="100")
    register_guest(app, event["path"])

    assert "Payment due: SAR\u00a0115.00\nIBAN SA00" in deliver_mail(app, mailbox).get_body(
        "plain"
    ).replace("\r", "")


def test_ticket_cancelled_before_sending_is_not_emailed(app, event, mailbox):
    app.test_client().post(f"{register_guest(app, event['path'])}/cancel")

    run_job(app, send_queued_emails)

    assert mailbox.mails == []


def test_markup_and_template_syntax_stay_text_in_the_email(app, owner, mailbox):
    markup = "<a href=x>{{ 7*7 }}</a> %(url)s"
    register_guest(app, create_published_event(owner, name=markup)["path"], markup)

    mail = deliver_mail(app, mailbox)

    assert html.fromstring(mail.get_body("html")).body.text_content().count(markup) == 2
    assert mail.get_body("plain").count(markup) == 2


def test_line_breaks_in_the_event_name_add_no_header(app, owner, mailbox):
    name = "Gala\r\nBcc: x@example.com =?utf-8?q?=0D=0ACc:_y@example.com?="
    register_guest(app, create_published_event(owner, name=name)["path"])

    message = deliver_mail(app, mailbox).message

    assert (message["Bcc"], message["Cc"]) == (None, None)
    assert "Gala Bcc: x@example.com" in message["Subject"]
