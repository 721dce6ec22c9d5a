from collections import Counter

import pytest

from tests.guests.factories import create_guest
from tests.messaging.factories import (
    build_message,
    build_template,
    create_template,
    find_whatsapp_template,
    run_worker,
    send_message,
)

THANK_YOU_MAPPING = [
    {"key": "header.1", "variable": "event_name"},
    {"key": "body.1", "variable": "guest_name"},
    {"key": "body.2", "variable": "event_name"},
]


def map_thank_you(owner, parameters=THANK_YOU_MAPPING):
    path = f"/message-templates/{find_whatsapp_template(owner, 'thank_you')['id']}/mapping"
    return owner.send("PUT", path, {"name": "Thanks", "parameters": parameters})


def test_a_new_workspace_has_four_email_templates_in_each_language(owner):
    templates = owner.get("/message-templates")["items"]

    assert Counter(template["language"] for template in templates) == {"en": 4, "ar": 4}
    assert {"Reminder", "تذكير"} <= {template["name"] for template in templates}


@pytest.mark.parametrize("field", ["subject", "body"])
def test_an_unknown_variable_is_refused_by_name(owner, field):
    response = owner.send("POST", "/message-templates", build_template(**{field: "Hi {{name}}"}))

    assert response.status_code == 422
    assert "{{name}}" in response.json["fieldErrors"][field]


def test_editing_a_template_does_not_change_a_queued_message(owner, event_id, mailbox):
    create_guest(owner, event_id, email="layla@example.com")
    template = create_template(owner, subject="Original")
    send_message(owner, event_id, template["id"])

    owner.patch(f"/message-templates/{template['id']}", {"subject": "Edited"})
    run_worker(owner)

    assert [mail.subject for mail in mailbox.list_mails()] == ["Original"]


def test_deleting_a_template_keeps_its_messages(owner, event_id):
    create_guest(owner, event_id, email="layla@example.com")
    template = create_template(owner)
    message = send_message(owner, event_id, template["id"])

    owner.delete(f"/message-templates/{template['id']}")

    assert owner.get(f"/messages/{message['id']}")["content"]["name"] == "Directions"


def test_a_whatsapp_template_cannot_be_edited(owner, template_id):
    response = owner.send("PATCH", f"/message-templates/{template_id}", {"body": "Hi"})

    assert response.json["code"] == "managed_by_whatsapp"


def test_every_page_of_whatsapp_templates_is_listed_with_its_status(owner, account):
    templates = owner.get("/message-templates")["items"]

    assert {
        (template["providerTemplateName"], template["language"]): template["status"]
        for template in templates
        if template["channel"] == "whatsapp"
    } == {
        ("ticket_reminder", "ar"): "ready",
        ("ticket_reminder", "en"): "ready",
        ("wedding_invitation", "ar"): "ready",
        ("wedding_invitation", "en"): "ready",
        ("thank_you", "en"): "needs_mapping",
        ("venue_change", "en"): "pending",
        ("early_bird", "en"): "rejected",
        ("event_brochure", "en"): "unsupported",
    }


@pytest.mark.parametrize("name", ["thank_you", "venue_change", "early_bird", "event_brochure"])
def test_a_template_that_is_not_ready_cannot_be_sent(owner, event_id, account, name):
    create_guest(owner, event_id, phone="+966550000001")
    body = build_message(find_whatsapp_template(owner, name)["id"])

    response = owner.send("POST", f"/events/{event_id}/messages", body)

    assert response.json["code"] == "template_not_ready"


def test_mapping_the_parameters_rewrites_the_body_with_variables(owner, account):
    template = map_thank_you(owner).json

    assert template["status"] == "ready"
    assert template["body"].startswith("Thank you for joining {{event_name}}, {{guest_name}}.")


def test_a_mapping_must_cover_every_parameter(owner, account):
    assert map_thank_you(owner, THANK_YOU_MAPPING[:2]).status_code == 422


def test_positional_parameters_are_sent_in_numeric_order(owner, event_id, account, whatsapp):
    create_guest(owner, event_id, phone="+966550000001")
    send_message(owner, event_id, map_thank_you(owner).json["id"])

    run_worker(owner)

    _header, body = whatsapp.messages[0]["template"]["components"]
    assert body["parameters"] == [
        {"type": "text", "text": "Layla Nasser"},
        {"type": "text", "text": "Riyadh Fintech Summit"},
    ]


def test_a_refresh_keeps_the_name_and_mapping(owner, account):
    mapped = map_thank_you(owner).json

    owner.post("/whatsapp/templates/refresh")

    assert find_whatsapp_template(owner, "thank_you") == mapped


def test_a_reworded_template_must_be_mapped_again(owner, account, whatsapp):
    map_thank_you(owner)
    listed = next(item for item in whatsapp.templates if item["name"] == "thank_you")
    listed["components"][0]["text"] = "The event {{1}} thanks {{2}} warmly."

    owner.post("/whatsapp/templates/refresh")

    assert find_whatsapp_template(owner, "thank_you")["status"] == "needs_mapping"


def test_a_refresh_removes_a_template_that_meta_deleted(owner, template_id, whatsapp):
    whatsapp.templates = [item for item in whatsapp.templates if item["language"] != "en_US"]

    owner.post("/whatsapp/templates/refresh")

    assert template_id not in [item["id"] for item in owner.get("/message-templates")["items"]]
