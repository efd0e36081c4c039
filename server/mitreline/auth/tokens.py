"""Encoding and verification of the JSON Web Tokens."""

import secrets
from datetime import UTC, datetime, timedelta
from typing import Literal, NamedTuple
from uuid import UUID

import jwt

from mitreline.config import get_settings

TokenKind = Literal["access", "refresh"]

TOKEN_LIFETIMES: dict[TokenKind, timedelta] = {
    "access": timedelta(minutes=15),
    "refresh": timedelta(days=90),
}


class TokenClaims(NamedTuple):
    user_id: UUID
    company_id: UUID
    login_id: UUID


def encode_token(kind: TokenKind, claims: TokenClaims) -> str:
    payload = {
        "aud": kind,
        "exp": datetime.now(UTC) + TOKEN_LIFETIMES[kind],
        "jti": secrets.token_urlsafe(16),
        "sub": str(claims.user_id),
        "company_id": str(claims.company_id),
        "login_id": str(claims.login_id),
    }
    return jwt.encode(payload, _get_signing_key())


def decode_token(kind: TokenKind, token: str) -> TokenClaims | None:
    """Return the claims, or None if token is malformed, expired or of another kind."""
    try:
        payload = jwt.decode(token, _get_signing_key(), audience=kind)
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(UUID(payload["sub"]), UUID(payload["company_id"]), UUID(payload["login_id"]))


def _get_signing_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().jwt_secret.get_secret_value(), "HS256")
