import pytest

from tarhab.config import ConfigurationError, load_settings

ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///tarhab",
    "REDIS_URL": "redis://localhost",
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEY": "e" * 32,
    "PUBLIC_URL": "https://events.example.com/",
    "MEDIA_DIRECTORY": "/var/lib/tarhab",
    "MAIL_FROM": "tickets@example.com",
    "SMTP_HOST": "smtp.example.com",
}


@pytest.mark.parametrize("name", ENVIRONMENT)
def test_a_missing_variable_is_named(name):
    with pytest.raises(ConfigurationError, match=name):
        load_settings({**ENVIRONMENT, name: ""})


@pytest.mark.parametrize(
    ("name", "value"), [("SECRET_KEY", "short"), ("PUBLIC_URL", "http://events.example.com")]
)
def test_an_unsafe_value_is_refused(name, value):
    with pytest.raises(ConfigurationError, match=name):
        load_settings({**ENVIRONMENT, name: value})


def test_the_defaults_are_closed_cors_and_encrypted_mail():
    settings = load_settings(ENVIRONMENT)

    assert (settings.cors_origins, settings.smtp_security) == ((), "starttls")
