"""The templates of every account on the WhatsApp stub, in the shape of Meta's listing."""

from typing import Any

JsonObject = dict[str, Any]


def build_templates(public_url: str) -> list[JsonObject]:
    ticket_button = {"type": "URL", "text": "تذكرتي", "url": f"{public_url}/t/{{{{1}}}}"}
    return [
        _build_template(
            "ticket_reminder",
            "ar",
            "مرحبًا {{guest_name}}،\nنتطلع لاستقبالك في {{event_name}}. اعرض تذكرتك عند البوابة:\n"
            "{{qr_link}}\nأهلًا بك.",
        ),
        _build_template(
            "ticket_reminder",
            "en_US",
            "Hello {{guest_name}},\nWe look forward to seeing you at {{event_name}}. "
            "Show your ticket at the door:\n{{qr_link}}\nSee you there.",
        ),
        _build_template(
            "wedding_invitation",
            "ar",
            "يسعدنا دعوتكم {{guest_name}} لحضور {{event_name}}، وبحضوركم تكتمل فرحتنا.",
            {"type": "HEADER", "format": "IMAGE"},
            {"type": "FOOTER", "text": "الدعوة شخصية"},
            {
                "type": "BUTTONS",
                "buttons": [{"type": "QUICK_REPLY", "text": "إيقاف"}, ticket_button],
            },
            category="MARKETING",
        ),
        _build_template(
            "wedding_invitation",
            "en",
            "Dear {{guest_name}},\nWe would be delighted to have you with us at {{event_name}}. "
            "Please accept or decline on your personal page:\n{{qr_link}}\nThank you.",
            category="MARKETING",
        ),
        _build_template(
            "thank_you",
            "en",
            "Thank you for joining {{2}}, {{1}}. We hope to see you again.",
            {"type": "HEADER", "format": "TEXT", "text": "News from {{1}}"},
            parameter_format="POSITIONAL",
        ),
        _build_template("venue_change", "en", "We moved {{event_name}}.", status="PENDING"),
        _build_template("early_bird", "en", "Save on {{event_name}} today.", status="REJECTED"),
        _build_template(
            "event_brochure",
            "en",
            "Here is the programme of {{event_name}}.",
            {"type": "HEADER", "format": "DOCUMENT"},
        ),
        _build_template("ticket_reminder", "fr", "Bonjour {{guest_name}}, à bientôt."),
    ]


def _build_template(
    name: str, language: str, body: str, *components: JsonObject, **overrides: str
) -> JsonObject:
    return {
        "name": name,
        "language": language,
        "status": "APPROVED",
        "category": "UTILITY",
        "parameter_format": "NAMED",
        "components": [{"type": "BODY", "text": body}, *components],
        **overrides,
    }
