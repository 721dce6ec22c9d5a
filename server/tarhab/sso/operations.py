"""Carries a provider sign-in from the browser to the app through a one-time code.

The code travels in a URL, so it is useless without the verifier that only the app holds.
"""

import hashlib
import hmac
import secrets
from datetime import timedelta

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask_babel import gettext as _
from sqlalchemy import delete, select

from tarhab.accounts.email_codes import consume_code, send_sign_in_code
from tarhab.accounts.models import User
from tarhab.accounts.operations import get_or_create_user
from tarhab.accounts.sessions import start_session
from tarhab.adapters.oidc import OidcClaims
from tarhab.core.clock import get_now
from tarhab.core.database import db
from tarhab.core.errors import ApiError
from tarhab.core.fields import Email, Text
from tarhab.core.records import Values, insert_record
from tarhab.sso.models import SsoGrant, SsoIdentity

_GRANT_LIFETIME = timedelta(seconds=60)
_EMAIL_CONFIRMATION_LIFETIME = timedelta(minutes=10)
_MAX_NAME_LENGTH = 100


def create_grant(claims: OidcClaims, challenge: str) -> str:
    """Return the one-time code. Raises `ValidationError` when `claims` has no usable email."""
    code = secrets.token_urlsafe(32)
    insert_record(
        SsoGrant(
            code_hash=_hash_code(code),
            challenge=challenge,
            expires_at=get_now() + _GRANT_LIFETIME,
            issuer=claims.issuer,
            subject=claims.subject,
            email=Email().deserialize(claims.email),
            is_email_verified=claims.is_email_verified,
            name=Text(allow_none=True).deserialize(str(claims.name or "")[:_MAX_NAME_LENGTH]),
        )
    )
    return code


def exchange_grant(code: str, verifier: str, email_code: str | None) -> Values:
    """Return a session token, or none until an unverified email is confirmed by `email_code`."""
    grant = _lock_grant(code, verifier)
    user = _find_linked_user(grant)
    if user is None:
        if not grant.is_email_verified:
            if email_code is None:
                grant.expires_at = get_now() + _EMAIL_CONFIRMATION_LIFETIME
                send_sign_in_code(grant.email)
                return {"token": None, "email": grant.email}
            consume_code(grant.email, email_code)
        user = _link_identity(grant)
    db.session.delete(grant)
    return {"token": start_session(user), "email": user.email}


def delete_expired_grants() -> None:
    db.session.execute(delete(SsoGrant).where(SsoGrant.expires_at < get_now()))


def _lock_grant(code: str, verifier: str) -> SsoGrant:
    grant = db.session.scalar(
        select(SsoGrant)
        .where(SsoGrant.code_hash == _hash_code(code), SsoGrant.expires_at > get_now())
        .with_for_update()
    )
    if grant is None or not hmac.compare_digest(
        grant.challenge, create_s256_code_challenge(verifier)
    ):
        raise ApiError(422, "sso_expired", _("This sign-in took too long. Start it again."))
    return grant


def _find_linked_user(grant: SsoGrant) -> User | None:
    return db.session.scalar(
        select(User)
        .join(SsoIdentity, SsoIdentity.user_id == User.id)
        .where(SsoIdentity.issuer == grant.issuer, SsoIdentity.subject == grant.subject)
    )


def _link_identity(grant: SsoGrant) -> User:
    user = get_or_create_user(grant.email)
    user.name = user.name or grant.name
    insert_record(SsoIdentity(issuer=grant.issuer, subject=grant.subject, user_id=user.id))
    return user


def _hash_code(code: str) -> str:
    return hashlib.sha256(code.encode()).hexdigest()
