"""An OpenID Connect provider. Its form picks the user, and a way for the sign-in to go wrong."""

import secrets
import time
from typing import Any
from urllib.parse import urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from flask import Blueprint, abort, redirect, render_template, request
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey
from werkzeug import Response

from dev.settings import OIDC_CLIENT_ID, OIDC_CLIENT_SECRET

blueprint = Blueprint("oidc", __name__, url_prefix="/oidc", template_folder="templates")

# Scenario name to the claims that it changes; a claim set to None is left out.
_CLAIM_CHANGES: dict[str, dict[str, Any]] = {
    "success": {},
    "unverified_email": {"email_verified": False},
    "no_verification_claim": {"email_verified": None},
    "missing_email": {"email": None},
    "wrong_nonce": {"nonce": "another-nonce"},
    "wrong_audience": {"aud": "another-client", "azp": OIDC_CLIENT_ID},
    "wrong_issuer": {"iss": "https://another-issuer.example"},
    "expired_token": {"iat": 1_000, "exp": 2_000},
    "rotated_key": {},
    "unpublished_key": {},
    "no_id_token": {},
    "access_denied": {},
}

_published_keys: list[RSAKey] = []
_authorizations: dict[str, dict[str, str]] = {}


@blueprint.get("/.well-known/openid-configuration")
def get_configuration() -> dict[str, Any]:
    issuer = _get_issuer()
    return {
        "issuer": issuer,
        "authorization_endpoint": f"{issuer}/authorize",
        "token_endpoint": f"{issuer}/token",
        "jwks_uri": f"{issuer}/jwks",
        "id_token_signing_alg_values_supported": ["RS256"],
    }


@blueprint.get("/jwks")
def list_keys() -> Any:
    return KeySet(list(_published_keys)).as_dict(private=False)


@blueprint.get("/authorize")
def show_form() -> str:
    return render_template("oidc_form.html", scenarios=_CLAIM_CHANGES)


@blueprint.post("/authorize")
def authorize_user() -> Response:
    if request.args.get("code_challenge_method") != "S256":
        abort(400)
    code = secrets.token_urlsafe()
    _authorizations[code] = {**request.args.to_dict(), **request.form.to_dict()}
    is_denied = request.form["scenario"] == "access_denied"
    outcome = {"error": "access_denied"} if is_denied else {"code": code}
    query = urlencode({"state": request.args["state"], **outcome})
    return redirect(f"{request.args['redirect_uri']}?{query}")


@blueprint.post("/token")
def issue_token() -> tuple[dict[str, Any], int]:
    client = request.authorization
    if not client or (client.username, client.password) != (OIDC_CLIENT_ID, OIDC_CLIENT_SECRET):
        return {"error": "invalid_client"}, 401
    authorization = _authorizations.pop(request.form["code"], None)
    challenge = create_s256_code_challenge(request.form["code_verifier"])
    if authorization is None or authorization["code_challenge"] != challenge:
        return {"error": "invalid_grant"}, 400
    token = {"access_token": secrets.token_urlsafe(), "token_type": "Bearer"}
    if authorization["scenario"] != "no_id_token":
        token["id_token"] = _build_id_token(authorization)
    return token, 200


def _build_id_token(authorization: dict[str, str]) -> str:
    now = int(time.time())
    claims = {
        "iss": _get_issuer(),
        "aud": OIDC_CLIENT_ID,
        "sub": authorization.get("subject") or authorization["email"],
        "iat": now,
        "exp": now + 300,
        "nonce": authorization["nonce"],
        "name": authorization.get("name"),
        "email": authorization["email"],
        "email_verified": True,
        **_CLAIM_CHANGES[authorization["scenario"]],
    }
    key = _select_signing_key(authorization["scenario"])
    present_claims = {name: value for name, value in claims.items() if value is not None}
    return jwt.encode({"alg": "RS256", "kid": key.kid}, present_claims, key)


def _select_signing_key(scenario: str) -> RSAKey:
    if scenario == "rotated_key" or not _published_keys:
        _published_keys[:] = [RSAKey.generate_key(auto_kid=True)]
    if scenario == "unpublished_key":
        return RSAKey.generate_key(parameters={"kid": str(_published_keys[0].kid)})
    return _published_keys[0]


def _get_issuer() -> str:
    return f"{request.host_url}oidc"
