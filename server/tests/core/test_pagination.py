from tests.contacts.factories import create_contact


def test_pages_cover_equal_sort_values_once(owner):
    expected_ids = sorted(create_contact(owner)["id"] for _ in range(5))

    page = owner.get("/contacts", limit=2)
    items = page["items"]
    while page["nextCursor"]:
        page = owner.get("/contacts", limit=2, cursor=page["nextCursor"])
        items += page["items"]

    assert [item["id"] for item in items] == expected_ids


def test_an_exactly_full_last_page_has_no_cursor(owner):
    create_contact(owner)

    assert owner.get("/contacts", limit=1)["nextCursor"] is None


def test_an_invented_cursor_is_refused(owner):
    assert list(owner.send("GET", "/contacts?cursor=abc").json["fieldErrors"]) == ["cursor"]
