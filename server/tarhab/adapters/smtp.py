"""Sends one email to one recipient over SMTP."""

import smtplib
import ssl
from collections.abc import Mapping, Sequence
from contextlib import closing, suppress
from dataclasses import dataclass, field
from email import policy
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate
from uuid import UUID, uuid4

from tarhab.adapters.errors import (
    DeliveryError,
    PermanentDeliveryError,
    TemporaryDeliveryError,
    UnknownOutcomeError,
)
from tarhab.config import Settings

_TIMEOUT_SECONDS = 10
# Refolding would turn a long URL in a raw header into encoded words.
_POLICY = policy.SMTP.clone(refold_source="none")


@dataclass(frozen=True)
class Attachment:
    filename: str
    content_type: str
    content: bytes
    parameters: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True, kw_only=True)
class Email:
    to: str
    subject: str
    text: str
    html: str
    # PNG images by name; `html` shows one with `src="cid:<name>"`.
    inline_images: Mapping[str, bytes] = field(default_factory=dict)
    attachments: Sequence[Attachment] = ()
    unsubscribe_url: str | None = None


def send_email(settings: Settings, email: Email, message_id: UUID | None = None) -> None:
    """Hand `email` to the relay, or raise a `DeliveryError`. Reuse `message_id` on a retry."""
    message = _build_message(settings.mail_from, email, message_id or uuid4())
    try:
        connection = _open_connection(settings)
    except OSError as error:
        raise TemporaryDeliveryError("mail_server_unavailable") from error
    with closing(connection):
        _transmit_message(connection, settings.mail_from, email.to, message)
        with suppress(OSError):
            connection.quit()


def _open_connection(settings: Settings) -> smtplib.SMTP:
    host, port = settings.smtp_host, settings.smtp_port
    connection: smtplib.SMTP
    if settings.smtp_security == "tls":
        context = ssl.create_default_context()
        connection = smtplib.SMTP_SSL(host, port, timeout=_TIMEOUT_SECONDS, context=context)
    else:
        connection = smtplib.SMTP(host, port, timeout=_TIMEOUT_SECONDS)
    if settings.smtp_security == "starttls":
        connection.starttls(context=ssl.create_default_context())
    connection.ehlo_or_helo_if_needed()
    if settings.smtp_username:
        connection.login(settings.smtp_username, settings.smtp_password or "")
    return connection


def _transmit_message(
    connection: smtplib.SMTP, sender: str, recipient: str, message: EmailMessage
) -> None:
    try:
        connection.send_message(message, from_addr=sender, to_addrs=[recipient])
    except smtplib.SMTPRecipientsRefused as error:
        raise _classify_refusal(error.recipients[recipient][0], "recipient_refused") from None
    except smtplib.SMTPResponseException as error:
        raise _classify_refusal(error.smtp_code, "message_refused") from None
    except OSError as error:
        raise UnknownOutcomeError("no_answer") from error


def _classify_refusal(smtp_code: int, reason: str) -> DeliveryError:
    return PermanentDeliveryError(reason) if smtp_code >= 500 else TemporaryDeliveryError(reason)


def _build_message(sender: str, email: Email, message_id: UUID) -> EmailMessage:
    message = EmailMessage(policy=_POLICY)
    message["From"] = Address("Tarhab", addr_spec=sender)
    message["To"] = Address(addr_spec=email.to)
    message["Subject"] = _sanitize_header(email.subject)
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = f"<{message_id}@{sender.partition('@')[2]}>"
    if email.unsubscribe_url:
        message.set_raw("List-Unsubscribe", f"<{email.unsubscribe_url}>")
        message["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"

    message.set_content(email.text, cte="base64")
    message.add_alternative(email.html, subtype="html", cte="base64")
    _text_part, html_part = message.iter_parts()
    for name, png in email.inline_images.items():
        html_part.add_related(png, "image", "png", cid=f"<{name}>")
    for attachment in email.attachments:
        maintype, subtype = attachment.content_type.split("/")
        message.add_attachment(
            attachment.content,
            maintype,
            subtype,
            filename=attachment.filename,
            params=dict(attachment.parameters),
        )
    return message


def _sanitize_header(text: str) -> str:
    """Remove line breaks, and split `=?` because an encoded word can decode to a line break."""
    return " ".join(text.split()).replace("=?", "= ?")
