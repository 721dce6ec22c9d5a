"""Sends bad paths, queries, forms and headers to every route that `openapi.json` omits."""

import re
from urllib.parse import quote

import pytest

from tarhab.registration.models import FormFieldKind
from tests.messaging.factories import connect_whatsapp
from tests.microsites.factories import create_published_event, register_guest
from tests.registration.factories import create_form_field

BAD_TEXTS = {
    "empty": "",
    "nul": "a\x00b",
    "line-break": "a\r\nX-Injected: 1",
    "overlong": "x" * 5000,
    "arabic": "٠١٢ ليلى \u202e",
    "expanding": "İß\ufdfa" * 40,
    "template": "{{ 7 * 7 }} %s %(name)s {0}",
    "traversal": "../../pyproject.toml",
    "huge-number": "9" * 400,
}
QUERY_NAMES = ["lang", "state", "code", "error", "hub.mode", "hub.verify_token", "hub.challenge"]
HEADER_NAMES = ["Accept-Language", "Authorization", "Cookie", "Range", "X-Hub-Signature-256"]
FORM = {
    "name": "Omar Saleh",
    "email": "omar@example.com",
    "phone": "",
    "ticketTypeId": "",
    "submissionId": "",
    "code": "123456",
    "proof": "",
    "confirmation": "",
}
PATH_PARAMETER = re.compile(r"<(?:\w+:)?(\w+)>")

pytestmark = pytest.mark.parametrize("text", BAD_TEXTS.values(), ids=BAD_TEXTS)


@pytest.fixture
def event(owner):
    return create_published_event(owner)


@pytest.fixture
def routes(app):
    """The method and the path pattern of each route outside the API."""
    return [
        (method, rule.rule)
        for rule in app.url_map.iter_rules()
        if not hasattr(app.view_functions[rule.endpoint], "_apidoc")
        for method in sorted(rule.methods & {"GET", "POST"})
    ]


@pytest.fixture
def real_paths(app, owner, event, routes):
    values = {
        "slug": event["path"].rpartition("/")[2],
        "token": register_guest(app, event["path"]).rpartition("/")[2],
        "account_id": connect_whatsapp(owner)["webhookUrl"].rpartition("/")[2],
        "filename": "pages.css",
    }
    return [
        (method, PATH_PARAMETER.sub(lambda match: values[match[1]], pattern))
        for method, pattern in routes
    ]


def assert_no_server_error(api, method, path, **options):
    assert api.send(method, path, **options).status_code < 500, f"{method} {path}"


def test_a_bad_path_gets_no_500(anonymous, routes, text):
    for method, pattern in routes:
        assert_no_server_error(anonymous, method, PATH_PARAMETER.sub(quote(text), pattern))


def test_a_bad_query_gets_no_500(anonymous, real_paths, text):
    query = dict.fromkeys(QUERY_NAMES, text)
    for method, path in real_paths:
        assert_no_server_error(anonymous, method, path, query_string=query)


def test_bad_headers_get_no_500(anonymous, real_paths, text):
    # A WSGI server passes a header's bytes as Latin-1, and never a line break.
    headers = dict.fromkeys(HEADER_NAMES, text.replace("\r\n", "").encode().decode("latin-1"))
    for method, path in real_paths:
        assert_no_server_error(anonymous, method, path, headers=headers)


def test_one_bad_form_input_gets_no_500(anonymous, real_paths, text):
    for path in (path for method, path in real_paths if method == "POST"):
        for name in FORM:
            assert_no_server_error(anonymous, "POST", path, data={**FORM, name: text})


@pytest.mark.parametrize("content_type", ["application/json", "multipart/form-data; boundary=a"])
def test_a_body_that_is_no_form_gets_no_500(anonymous, real_paths, text, content_type):
    for method, path in real_paths:
        assert_no_server_error(anonymous, method, path, data=text, content_type=content_type)


def test_a_bad_answer_gets_no_500(anonymous, owner, event, text):
    for kind in FormFieldKind:
        field_id = create_form_field(owner, event["id"], kind=kind, options=["Fish"])["id"]

        form = {**FORM, "email": f"{kind}@example.com", f"answers.{field_id}": text}
        assert_no_server_error(anonymous, "POST", event["path"], data=form)
