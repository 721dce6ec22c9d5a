"""The email templates that a new workspace starts with."""

from flask_babel import force_locale
from flask_babel import gettext as _

from tarhab.core.database import db
from tarhab.core.i18n import Language
from tarhab.messaging.models import Channel, MessageTemplate


def add_default_templates() -> None:
    for language in Language:
        with force_locale(language):
            db.session.add_all(
                MessageTemplate(
                    channel=Channel.EMAIL,
                    language=language,
                    name=name,
                    subject=subject,
                    body="\n\n".join([_("Hello {{guest_name}},"), *paragraphs]),
                )
                for name, subject, paragraphs in _translate_templates()
            )


def _translate_templates() -> list[tuple[str, str, list[str]]]:
    """Return the name, subject and paragraphs of each template."""
    ticket_link = _("Show your ticket at the door:") + "\n{{qr_link}}"
    return [
        (
            _("Your invitation"),
            _("You’re invited to {{event_name}}"),
            [
                _("We would be delighted to have you with us at {{event_name}}."),
                _("Please accept or decline on your personal page:") + "\n{{qr_link}}",
            ],
        ),
        (
            _("Your ticket"),
            _("Your ticket for {{event_name}}"),
            [_("Your place at {{event_name}} is confirmed."), ticket_link],
        ),
        (
            _("Reminder"),
            _("See you soon at {{event_name}}"),
            [_("{{event_name}} is almost here, and we look forward to seeing you."), ticket_link],
        ),
        (
            _("Thank you"),
            _("Thank you for joining {{event_name}}"),
            [_("It was a pleasure to have you at {{event_name}}. We hope to see you again soon.")],
        ),
    ]
