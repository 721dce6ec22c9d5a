"""Six-digit codes that prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from flask_babel import gettext as _
from sqlalchemy import delete, func, select

from tarhab.accounts.models import SignInCode
from tarhab.adapters.errors import DeliveryError
from tarhab.adapters.smtp import send_email
from tarhab.config import get_settings
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import ApiError, RateLimitError
from tarhab.mail.rendering import render_email

_CODE_LIFETIME = timedelta(minutes=10)
_MAX_FAILED_ATTEMPTS = 5
_MAX_UNUSED_CODES = 5
_UNUSED_CODE_WINDOW = timedelta(minutes=15)


def send_sign_in_code(email: str) -> None:
    send_code(email, _("Enter this code in the app to sign in:"))


def send_code(email: str, instruction: str) -> None:
    """Send the code within the request, because a queued email would have to store it."""
    code = _issue_code(email)
    subject = _("%(code)s is your Tarhab code", code=code)
    content = render_email("accounts/code", email, subject, code=code, instruction=instruction)
    try:
        send_email(get_settings(), content)
    except DeliveryError as error:
        message = _("We couldn’t send the code. Check the address, or try again in a moment.")
        raise ApiError(503, "email_not_sent", message) from error


def _issue_code(email: str) -> str:
    _lock_email(email)
    is_recent = SignInCode.created_at > get_now() - _UNUSED_CODE_WINDOW
    unused_count = db.session.execute(
        select(func.count()).where(SignInCode.email == email, is_recent)
    ).scalar_one()
    if unused_count >= _MAX_UNUSED_CODES:
        raise RateLimitError(_("We sent 5 codes already. Use the last one, or wait 15 minutes."))
    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.add(SignInCode(email=email, code_hash=_hash_code(email, code)))
    return code


def consume_code(email: str, code: str) -> None:
    """Accept the newest code of `email` once, or raise. A failed attempt is committed."""
    _lock_email(email)
    newest = db.session.scalar(
        select(SignInCode).filter_by(email=email).order_by(SignInCode.created_at.desc()).limit(1)
    )
    if newest is None or not _is_usable(newest):
        raise _build_code_error("code_expired", _("This code no longer works. Ask for a new one."))
    if not hmac.compare_digest(newest.code_hash, _hash_code(email, code)):
        newest.failed_attempt_count += 1
        db.session.commit()
        raise _build_code_error("code_incorrect", _("That code isn’t right. Check the last email."))
    db.session.execute(delete(SignInCode).where(SignInCode.email == email))


def delete_expired_codes() -> None:
    expired = SignInCode.created_at < get_now() - _UNUSED_CODE_WINDOW
    db.session.execute(delete(SignInCode).where(expired))


def _lock_email(email: str) -> None:
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(email, 0))))


def _is_usable(code: SignInCode) -> bool:
    is_fresh = get_now() - code.created_at < _CODE_LIFETIME
    return is_fresh and code.failed_attempt_count < _MAX_FAILED_ATTEMPTS


def _hash_code(email: str, code: str) -> str:
    key = get_settings().secret_key.encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()


def _build_code_error(error_code: str, message: str) -> ApiError:
    return ApiError(422, error_code, message, {"code": message})
