import logging


def test_health_reports_ok(anonymous):
    assert anonymous.get("/health") == {"status": "ok"}


def test_the_request_log_holds_neither_the_query_nor_the_token(owner, caplog):
    with caplog.at_level(logging.INFO):
        owner.get("/contacts", search="noura")

    assert "GET /contacts 200" in caplog.text
    assert "noura" not in caplog.text
    assert owner.token not in caplog.text
