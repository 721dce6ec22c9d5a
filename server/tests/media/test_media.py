from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.media.factories import build_image, build_upload, create_media

ROTATE_90_CLOCKWISE = 6


def download_image(api, media):
    return Image.open(BytesIO(api.send("GET", media["url"]).data))


def build_photo(tag, value):
    exif = Image.Exif()
    exif[tag] = value
    return build_image((40, 20), exif=exif)


def test_orientation_is_applied(owner):
    media = create_media(owner, build_photo(ExifTags.Base.Orientation, ROTATE_90_CLOCKWISE))

    assert download_image(owner, media).size == (20, 40)


@pytest.mark.parametrize("purpose", ["receipt", "logo"])
def test_metadata_is_removed(owner, purpose):
    media = create_media(owner, build_photo(ExifTags.Base.Artist, "Noura"), purpose)

    assert b"Noura" not in owner.send("GET", media["url"]).data


def test_a_large_image_is_scaled_down(owner):
    media = create_media(owner, build_image((4000, 2000)), "cover")

    assert download_image(owner, media).size == (1600, 800)


def test_a_logo_keeps_its_transparency(owner):
    media = create_media(owner, build_image(image_format="PNG", mode="RGBA"), "logo")

    assert download_image(owner, media).getpixel((0, 0))[3] == 0


def test_a_logo_needs_no_session(owner, anonymous):
    assert anonymous.send("GET", create_media(owner, purpose="logo")["url"]).status_code == 200


def test_a_receipt_needs_a_session(owner, anonymous):
    assert anonymous.send("GET", create_media(owner)["url"]).status_code == 401


def test_staff_cannot_see_the_receipt_of_another_member(owner, staff):
    assert staff.send("GET", create_media(owner)["url"]).status_code == 404


def test_staff_cannot_publish_an_image(staff):
    assert staff.send("POST", "/media", data=build_upload(purpose="cover")).status_code == 403


@pytest.mark.parametrize("content", [b"<svg onload='x'/>", build_image((400, 400))[:700]])
def test_a_file_that_is_not_a_complete_image_is_refused(owner, content):
    response = owner.send("POST", "/media", data=build_upload(content))

    assert response.json["fieldErrors"] == {
        "file": "This file isn’t a complete JPEG, PNG or WebP image."
    }


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 20_000)])
def test_an_image_above_50_megapixels_is_refused(owner, size):
    response = owner.send("POST", "/media", data=build_upload(build_image(size, "PNG", "1")))

    assert response.json["message"] == "The limit is 50 megapixels."


def test_a_file_above_15_megabytes_is_refused(owner):
    response = owner.send("POST", "/media", data=build_upload(bytes(16 * 1024 * 1024)))

    assert (response.status_code, response.json["message"]) == (413, "The limit is 15 MB.")


def test_a_repeated_upload_with_one_key_is_stored_once(owner):
    headers = {"Idempotency-Key": "upload-1"}

    first, second = (owner.post("/media", data=build_upload(), headers=headers) for _ in range(2))

    assert first == second
