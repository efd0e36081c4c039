"""Hashing of passwords, and generation and hashing of single-use codes and tokens."""

import hmac
import secrets

from passlib.context import CryptContext

from mitreline.config import get_settings

# Without 0, O, 1, I and L, which are confused when read aloud or typed.
_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789"
_CODE_LENGTH = 8

# OWASP's Argon2id parameters: 19 MiB, 2 iterations, 1 lane.
_password_context = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19456, argon2__rounds=2, argon2__parallelism=1
)


def hash_password(password: str) -> str:
    return _password_context.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Check password. For a password_hash of None, passlib verifies a dummy hash and fails."""
    return _password_context.verify(password, password_hash)


def generate_code() -> str:
    return "".join(secrets.choice(_CODE_ALPHABET) for _ in range(_CODE_LENGTH))


def hash_secret(secret: str) -> str:
    """Return a keyed hash, so that a database dump is not enough to brute-force a short code."""
    key = get_settings().jwt_secret.get_secret_value()
    return hmac.digest(key.encode(), secret.encode(), "sha256").hex()
