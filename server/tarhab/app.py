"""The application factory."""

from datetime import timedelta
from pathlib import Path

from flask import Blueprint as FlaskBlueprint
from flask import Flask
from flask.json.provider import DefaultJSONProvider
from flask_compress import Compress
from flask_cors import CORS
from flask_migrate import Migrate
from flask_smorest import Blueprint
from werkzeug.middleware.proxy_fix import ProxyFix

from tarhab.config import Settings
from tarhab.core.api import create_api
from tarhab.core.background import create_celery
from tarhab.core.database import db, memoize_uuid_parsing, parse_database_url
from tarhab.core.discovery import import_matching_modules
from tarhab.core.error_handlers import register_error_handlers
from tarhab.core.i18n import register_translations
from tarhab.core.rate_limits import limiter
from tarhab.core.request_hooks import register_request_hooks

_MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
_MAX_BODY_BYTES = 1024 * 1024


class _JsonProvider(DefaultJSONProvider):
    ensure_ascii = False
    sort_keys = False


def create_app(settings: Settings) -> Flask:
    app = Flask("tarhab")
    _configure_app(app, settings)
    import_matching_modules("tarhab", "*/*models.py")
    import_matching_modules("tarhab", "*/jobs.py")

    db.init_app(app)
    with app.app_context():
        memoize_uuid_parsing(db.engine)
    Migrate(app, db, directory=str(_MIGRATIONS_DIRECTORY))
    create_celery(app, settings.broker_url)
    Compress(app)
    CORS(app, origins=list(settings.cors_origins), expose_headers=["Content-Disposition", "Date"])
    register_translations(app)
    register_request_hooks(app)
    limiter.init_app(app)
    _register_blueprints(app)
    register_error_handlers(app)
    return app


def _configure_app(app: Flask, settings: Settings) -> None:
    app.config.update(
        SETTINGS=settings,
        SECRET_KEY=settings.secret_key,
        # The cookie holds only the state of a single sign-on attempt.
        SESSION_COOKIE_PATH="/auth/sso",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.public_url.startswith("https://"),
        # The stylesheet's URL holds a hash of its content.
        SEND_FILE_MAX_AGE_DEFAULT=timedelta(days=365),
        MAX_CONTENT_LENGTH=_MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=parse_database_url(settings.database_url),
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            # Keeps guests' personal data out of logged database errors.
            "hide_parameters": True,
            # Compiling a statement to machine code takes longer than any of ours runs. The default
            # page cost is that of a spinning disk, and makes a page of 50 rows scan whole tables.
            "connect_args": {"options": "-c timezone=UTC -c jit=off -c random_page_cost=1.1"},
        },
        RATELIMIT_STORAGE_URI=settings.rate_limit_storage_url,
        RATELIMIT_STORAGE_OPTIONS={"socket_connect_timeout": 0.5, "socket_timeout": 0.5},
        COMPRESS_ALGORITHM="gzip",
        COMPRESS_LEVEL=4,
        COMPRESS_STREAMS=False,
    )
    app.json = _JsonProvider(app)
    if settings.proxy_count:
        app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
            app.wsgi_app, x_for=settings.proxy_count, x_proto=settings.proxy_count
        )


def _register_blueprints(app: Flask) -> None:
    """Register the `blueprint` of each `*routes.py`. HTML pages stay out of the OpenAPI file."""
    api = create_api(app)
    for module in import_matching_modules("tarhab", "*/*routes.py"):
        blueprint: FlaskBlueprint = module.blueprint
        if isinstance(blueprint, Blueprint):
            api.register_blueprint(blueprint)
        else:
            app.register_blueprint(blueprint)
