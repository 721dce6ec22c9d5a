import pytest

from tests.events.factories import build_event


@pytest.mark.parametrize(
    ("field", "value"),
    [
        pytest.param("name", 5, id="wrong type"),
        pytest.param("name", "x" * 151, id="overlong string"),
        pytest.param("name", "a\x00b", id="NUL byte"),
        pytest.param("name", "   ", id="blank string"),
        pytest.param("name", None, id="null"),
        pytest.param("type", ["party"], id="unknown choice"),
        pytest.param("capacity", 1.5, id="fraction"),
        pytest.param("capacity", 10**30, id="huge integer"),
        pytest.param("timezone", "../etc/passwd", id="unknown time zone"),
        pytest.param("startAt", "2027-03-01T09:00:00", id="time without an offset"),
        pytest.param("startAt", "0001-01-01T00:00:00+14:00", id="year out of range"),
        pytest.param("endAt", "2001-01-01T00:00:00Z", id="end before the start"),
        pytest.param("clientId", "17", id="malformed id"),
        pytest.param("colour", "red", id="unknown field"),
    ],
)
def test_invalid_input_gets_422_that_names_the_field(owner, field, value):
    response = owner.send("POST", "/events", build_event(**{field: value}))

    assert (response.status_code, list(response.json["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize(
    "body",
    [b'{"name": ', b"\xff\xfe\x00", b"[" * 100_000, b'{"name": ' + b"9" * 5000 + b"}"],
    ids=["truncated", "not UTF-8", "deeply nested", "endless number"],
)
def test_malformed_json_gets_400(owner, body):
    response = owner.send("POST", "/events", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "malformed_request")


@pytest.mark.parametrize(
    "body", [rb'{"name": "\ud800"}', rb'{"\ud800": 1}', b"[]", b"null"], ids=bytes.decode
)
def test_json_of_an_unusable_shape_gets_422(owner, body):
    response = owner.send("POST", "/events", data=body, content_type="application/json")

    assert response.status_code == 422


def test_a_body_above_one_megabyte_is_refused_with_the_limit(owner):
    response = owner.send("POST", "/events", {"name": "x" * 1024 * 1024})

    assert (response.status_code, response.json["message"]) == (413, "The limit is 1 MB.")


def test_a_body_that_is_not_declared_as_json_is_not_ignored(owner):
    response = owner.send("PATCH", "/workspace", data='{"name": "New"}', content_type="text/plain")

    assert response.status_code == 400


def test_messages_follow_accept_language(owner):
    response = owner.send("POST", "/events", {}, headers={"Accept-Language": "ar"})

    assert response.json["fieldErrors"]["name"] == "هذا الحقل مطلوب."


def test_a_wrong_method_gets_the_error_shape_and_the_allowed_methods(anonymous):
    response = anonymous.send("DELETE", "/health")

    assert response.json["code"] == "method_not_allowed"
    assert "GET" in response.headers["Allow"]
