import pytest

from tests.guests.factories import create_guest
from tests.microsites.factories import save_microsite, submit_registration
from tests.registration.factories import build_form_field, create_form_field


def list_field_ids(owner, event_id, key="items"):
    return [field["id"] for field in owner.get(f"/events/{event_id}/form-fields")[key]]


def test_reordering_keeps_unlisted_fields_after_the_listed_ones(owner, event_id):
    first, second, third = (create_form_field(owner, event_id)["id"] for _index in range(3))

    owner.put(f"/events/{event_id}/form-fields/order", {"ids": [second, first]})

    assert list_field_ids(owner, event_id) == [second, first, third]


def test_removing_a_field_keeps_its_answers_and_label(owner, event_id):
    field_id = create_form_field(owner, event_id)["id"]
    guest = create_guest(owner, event_id, answers={field_id: "Najm"})

    owner.delete(f"/form-fields/{field_id}")

    assert list_field_ids(owner, event_id) == []
    assert list_field_ids(owner, event_id, "removedItems") == [field_id]
    assert owner.get(f"/guests/{guest['id']}")["answers"] == {field_id: "Najm"}


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [({"label": {"en": " ", "ar": ""}}, "label.en"), ({"kind": "select"}, "options")],
)
def test_incomplete_field_is_refused(owner, event_id, overrides, expected_field):
    response = owner.send("POST", f"/events/{event_id}/form-fields", build_form_field(**overrides))

    assert list(response.json["fieldErrors"]) == [expected_field]


def test_form_takes_at_most_fifty_fields(owner, event_id):
    for _index in range(50):
        create_form_field(owner, event_id)

    response = owner.send("POST", f"/events/{event_id}/form-fields", build_form_field())

    assert (response.status_code, response.json["code"]) == (409, "too_many_form_fields")


@pytest.mark.parametrize(
    ("kind", "answer", "expected_status"),
    [
        ("text", "Najm", 303),
        ("text", "  ", 422),
        ("text", "x" * 501, 422),
        ("email", "pa@example.com", 303),
        ("email", "pa@", 422),
        ("phone", "055 000 0123", 303),
        ("phone", "055", 422),
        ("select", "Fish", 303),
        ("select", "Beef", 422),
        ("checkbox", "true", 303),
        ("checkbox", "false", 422),
        ("checkbox", "", 422),
    ],
)
def test_required_answer_is_validated_by_kind(app, owner, event_id, kind, answer, expected_status):
    field = create_form_field(owner, event_id, kind=kind, required=True, options=["Fish"])
    path = f"/e/{save_microsite(owner, event_id)['slug']}"

    response = submit_registration(app, path, **{f"answers.{field['id']}": answer})

    assert response.status_code == expected_status
