"""Each size limit, at its value and far above it, on web workers whose memory is capped."""

import json
import struct
import zlib
from http.client import HTTPConnection
from io import BytesIO
from urllib.parse import urlsplit
from uuid import uuid4
from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.checkin.factories import build_scan
from tests.contacts.factories import build_contact
from tests.events.factories import build_event
from tests.guest_import.factories import build_workbook
from tests.invoices.factories import build_line
from tests.media.factories import build_image
from tests.support.api import SAUDI_LEGAL_DETAILS
from tests.support.concurrency import run_concurrently
from tests.support.deployment import REQUEST_TIMEOUT_SECONDS

pytestmark = pytest.mark.production

MEGABYTE = 1024 * 1024
# For work at a limit, on a machine that may be busy. A refusal gets the app's own timeout.
LONG_TIMEOUT_SECONDS = 120


@pytest.fixture
def event_id(owner):
    return owner.post("/events", json=build_event(capacity=100_000)).json()["id"]


def import_file(owner, event_id, content, **options):
    return owner.post(f"/events/{event_id}/guests/import", files={"file": content}, **options)


def upload_image(owner, content, **options):
    return owner.post("/media", data={"purpose": "receipt"}, files={"file": content}, **options)


def build_workbook_bomb(part_name, element, megabytes):
    """Return an .xlsx file whose part `part_name` expands to `megabytes` of `element`."""
    source, buffer = ZipFile(BytesIO(build_workbook(Guests=[["Name"]]))), BytesIO()
    with ZipFile(buffer, "w", ZIP_DEFLATED) as archive:
        for name in set(source.namelist()) - {part_name}:
            archive.writestr(name, source.read(name))
        with archive.open(part_name, "w") as part:
            for _index in range(megabytes):
                part.write(element * (MEGABYTE // len(element)))
    return buffer.getvalue()


def build_pixel_bomb(size):
    """Return a small PNG file whose header declares the width and height in `size`."""
    png = build_image(image_format="PNG")
    header = b"IHDR" + struct.pack(">II", *size) + png[24:29]
    return png[:12] + header + struct.pack(">I", zlib.crc32(header)) + png[33:]


def test_100_000_rows_in_almost_20_megabytes_fill_an_event(owner, event_id):
    rows = (
        f"ضيف {index} {'س' * 30},guest{index}@example.com,+96655{index:07},{'c' * 90}\n"
        for index in range(100_000)
    )
    content = f"Name,Email,Phone,Company\n{''.join(rows)}".encode()
    assert 19 * MEGABYTE < len(content) < 20 * MEGABYTE

    import_file(owner, event_id, content, timeout=LONG_TIMEOUT_SECONDS).raise_for_status()

    assert owner.get(f"/events/{event_id}/live").json()["registeredCount"] == 100_000
    assert owner.post(f"/events/{event_id}/guests", json={"name": "Omar"}).status_code == 409


@pytest.mark.parametrize("capacity", [100_001, 10**30])
def test_a_capacity_above_100_000_is_refused(owner, capacity):
    response = owner.post("/events", json=build_event(capacity=capacity))

    assert "100,000" in response.json()["fieldErrors"]["capacity"]


@pytest.mark.parametrize(
    ("row", "expected_limit"), [(b"a\n", "100,000 rows"), (b",a", "200 columns")]
)
def test_20_megabytes_of_tiny_cells_are_refused(owner, event_id, row, expected_limit):
    response = import_file(owner, event_id, b"Name,Email\n" + row * (10 * MEGABYTE - 10))

    assert expected_limit in response.json()["message"]


@pytest.mark.parametrize("part_name", ["xl/worksheets/sheet1.xml", "xl/sharedStrings.xml"])
@pytest.mark.parametrize("megabytes", [90, 500])
def test_a_zip_bomb_is_refused(owner, event_id, part_name, megabytes):
    response = import_file(owner, event_id, build_workbook_bomb(part_name, b"<a/>", megabytes))

    assert response.json()["code"] == "too_large"


@pytest.mark.parametrize(
    ("image_format", "mode"), [("JPEG", "RGB"), ("PNG", "RGBA"), ("PNG", "P"), ("WEBP", "RGBA")]
)
def test_an_image_of_50_megapixels_is_accepted(owner, image_format, mode):
    content = build_image((10_000, 5_000), image_format, mode, method=0)

    assert upload_image(owner, content, timeout=LONG_TIMEOUT_SECONDS).status_code == 201


def test_concurrent_images_of_50_megapixels_are_accepted(deployment, owner):
    content = build_image((10_000, 5_000), "PNG", "RGBA")

    def upload_copy():
        client = deployment.create_client(owner.token)
        return upload_image(client, content, timeout=LONG_TIMEOUT_SECONDS).status_code

    assert run_concurrently([upload_copy] * 6) == [201] * 6


def test_an_image_of_15_megabytes_is_accepted(owner):
    assert upload_image(owner, build_image().ljust(15 * MEGABYTE, b"\0")).status_code == 201


@pytest.mark.parametrize("size", [(7_072, 7_072), (1, 50_000_000), (2**31 - 1, 2**31 - 1)])
def test_a_pixel_bomb_is_refused(owner, size):
    response = upload_image(owner, build_pixel_bomb(size))

    assert response.json()["message"] == "The limit is 50 megapixels."


def test_500_scans_are_accepted(owner, event_id):
    scans = [build_scan({"eventId": event_id, "qrToken": uuid4().hex}) for _index in range(500)]

    assert len(owner.post("/scans/sync", json={"scans": scans}).json()["results"]) == 500


def test_200_000_scans_are_refused(owner):
    response = owner.post("/scans/sync", json={"scans": [{}] * 200_000})

    assert response.json()["fieldErrors"] == {"scans": "The limit is 500 items."}


@pytest.mark.parametrize("path", ["/quotations", "/invoices"])
class TestDocumentLines:
    @pytest.fixture
    def document(self, owner, event_id):
        owner.patch("/workspace", json=SAUDI_LEGAL_DETAILS)
        client_id = owner.post("/contacts", json=build_contact()).json()["id"]
        return {"clientId": client_id, "eventId": event_id}

    def test_200_lines_are_accepted(self, owner, document, path):
        response = owner.post(path, json={**document, "lines": [build_line()] * 200})

        assert len(response.json()["lines"]) == 200

    @pytest.mark.parametrize("line_count", [201, 200_000])
    def test_more_lines_are_refused(self, owner, document, path, line_count):
        response = owner.post(path, json={**document, "lines": [{}] * line_count})

        assert response.json()["fieldErrors"] == {"lines": "The limit is 200 items."}


def test_a_json_body_of_1_megabyte_is_accepted(owner):
    body = json.dumps(build_contact()).ljust(MEGABYTE)

    response = owner.post("/contacts", data=body, headers={"Content-Type": "application/json"})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("path", "content_type", "expected_message"),
    [
        ("/contacts", "application/json", "The limit is 1 MB."),
        ("/media", "multipart/form-data; boundary=a", "The limit is 15 MB."),
        ("/events/{}/guests/import", "multipart/form-data; boundary=a", "The limit is 20 MB."),
    ],
)
def test_a_body_of_10_gigabytes_is_refused_before_it_is_sent(
    owner, event_id, path, content_type, expected_message
):
    connection = HTTPConnection(urlsplit(owner.base_url).netloc, timeout=REQUEST_TIMEOUT_SECONDS)
    headers = {**owner.headers, "Content-Type": content_type, "Content-Length": 10 * 1024**3}

    connection.request("POST", path.format(event_id), headers=headers)

    assert json.load(connection.getresponse())["message"] == expected_message


@pytest.mark.parametrize(
    ("path", "limit", "address"),
    [("/e/missing", 300, "192.0.2.1"), ("/account/delete", 200, "192.0.2.2")],
    ids=["registrations", "sign-in-codes"],
)
def test_the_web_workers_share_the_rate_limit_of_an_address(client, path, limit, address):
    headers = {"X-Forwarded-For": address}

    statuses = [client.post(path, headers=headers).status_code for _index in range(limit + 100)]

    assert [status == 429 for status in statuses] == [False] * limit + [True] * 100
