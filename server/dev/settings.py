"""Development settings, which point the real adapters at the local stubs."""

import os
from pathlib import Path
from urllib.parse import urlsplit

from sqlalchemy import make_url

from tarhab.config import Settings
from tarhab.core.database import parse_database_url

SERVER_DIRECTORY = Path(__file__).parent.parent

DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///tarhab_dev")
# Every interface by default, so that a phone on the same network reaches the API and the inbox.
HOST = os.environ.get("DEV_HOST", "0.0.0.0")
API_PORT = int(os.environ.get("API_PORT", "8000"))
STUB_PORT = int(os.environ.get("STUB_PORT", "8025"))
SMTP_PORT = STUB_PORT + 1
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "8081"))
PUBLIC_URL = os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}")

OIDC_CLIENT_ID = "tarhab-dev"
OIDC_CLIENT_SECRET = "development-client-secret"


def build_dev_settings(
    database_url: str = DATABASE_URL, stub_port: int = STUB_PORT, smtp_port: int = SMTP_PORT
) -> Settings:
    stub_url = f"http://127.0.0.1:{stub_port}"
    public_host = urlsplit(PUBLIC_URL).hostname
    broker_url = parse_database_url(database_url).render_as_string(hide_password=False)
    return Settings(
        database_url=database_url,
        broker_url=f"sqla+{broker_url}",
        secret_key="development-secret-key-for-local-use-only",
        encryption_key="development-encryption-key-for-local-use-only",
        public_url=PUBLIC_URL,
        media_directory=SERVER_DIRECTORY / "instance" / str(make_url(database_url).database),
        mail_from="hello@tarhab.example",
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        cors_origins=("*",),
        # Every browser test signs in a new user from the same address.
        sign_in_codes_per_hour=100_000,
        whatsapp_api_url=f"{stub_url}/whatsapp/v26.0",
        zatca_environment="sandbox",
        zatca_api_url=f"{stub_url}/zatca",
        # The phone's browser opens the provider too, so it is not at the loopback address.
        oidc_issuer=f"http://{public_host}:{stub_port}/oidc",
        oidc_client_id=OIDC_CLIENT_ID,
        oidc_client_secret=OIDC_CLIENT_SECRET,
        oidc_return_uris=(
            *Settings.oidc_return_uris,
            f"http://localhost:{PREVIEW_PORT}/sso",
            f"exp://{public_host}:{PREVIEW_PORT}/--/sso",
        ),
    )
