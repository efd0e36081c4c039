"""Signing in and out, and rotation of refresh tokens."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from mitreline.auth.credentials import hash_secret, verify_password
from mitreline.auth.models import Login, RefreshToken, User
from mitreline.auth.schemas import AuthResponse
from mitreline.auth.tokens import TOKEN_LIFETIMES, TokenClaims, decode_token, encode_token
from mitreline.errors import ApiError
from mitreline.team.members import describe_member
from mitreline.team.models import Member


def find_user(session: Session, email: str) -> User | None:
    """Return the user, locked so that a sign-in cannot overlap a password change."""
    return session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))


def authenticate_user(session: Session, email: str, password: str) -> User:
    user = find_user(session, email)
    is_password_valid = verify_password(password, user.password_hash if user else None)
    if user is None or not is_password_valid:
        raise ApiError(401, "invalid_credentials", "The email or the password is wrong.")
    return user


def create_login(session: Session, company_id: UUID, user_id: UUID) -> AuthResponse:
    login = Login(user_id=user_id, expires_at=_get_login_expiry())
    session.add(login)
    session.flush()
    return _issue_tokens(session, TokenClaims(user_id, company_id, login.id))


def refresh_login(session: Session, refresh_token: str) -> AuthResponse:
    """Exchange refresh_token for new tokens.

    A refresh token stays valid until one of its successors is used, so a client whose response
    was lost can repeat the request.
    """
    claims = decode_token("refresh", refresh_token)
    login = session.get(Login, claims.login_id, with_for_update=True) if claims else None
    token = session.get(RefreshToken, hash_secret(refresh_token))
    if claims is None or login is None or token is None:
        raise ApiError(401, "invalid_refresh_token", "The refresh_token is expired or revoked.")

    session.execute(
        delete(RefreshToken).where(
            RefreshToken.login_id == login.id,
            RefreshToken.token_hash != token.token_hash,
            RefreshToken.generation <= token.generation,
        )
    )
    login.expires_at = _get_login_expiry()
    return _issue_tokens(session, claims, token.generation + 1)


def delete_login(session: Session, refresh_token: str) -> None:
    if claims := decode_token("refresh", refresh_token):
        session.execute(delete(Login).where(Login.id == claims.login_id))


def _issue_tokens(session: Session, claims: TokenClaims, generation: int = 0) -> AuthResponse:
    refresh_token = encode_token("refresh", claims)
    token_hash = hash_secret(refresh_token)
    session.add(
        RefreshToken(token_hash=token_hash, login_id=claims.login_id, generation=generation)
    )
    member = session.get_one(Member, {"company_id": claims.company_id, "id": claims.user_id})
    return AuthResponse(
        access_token=encode_token("access", claims),
        refresh_token=refresh_token,
        member=describe_member(member),
    )


def _get_login_expiry() -> datetime:
    return datetime.now(UTC) + TOKEN_LIFETIMES["refresh"]
