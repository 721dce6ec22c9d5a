def test_the_policy_names_the_privacy_contact(anonymous, override_settings):
    override_settings(privacy_email="privacy@example.com")

    assert "mailto:privacy@example.com" in anonymous.send("GET", "/privacy").text


def test_the_policy_is_available_in_arabic(anonymous):
    assert "سياسة الخصوصية" in anonymous.send("GET", "/privacy?lang=ar").text
