"""Authentication of a request. Membership and role are read from the database every time."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, select

from mitreline.auth.models import Login
from mitreline.auth.tokens import TokenClaims, decode_token
from mitreline.database import get_engine
from mitreline.errors import ApiError
from mitreline.team.models import Member
from mitreline.team.schemas import Role

_bearer_scheme = HTTPBearer(auto_error=False)

# Built once and run outside a transaction, since it precedes every request and WebSocket signal.
_MEMBER_QUERY = (
    select(Member.role, Member.email)
    .join(Login, Login.user_id == Member.id)
    .where(Login.id == bindparam("login_id"), Member.company_id == bindparam("company_id"))
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID
    company_id: UUID
    login_id: UUID
    role: Role
    email: str


def find_caller(claims: TokenClaims) -> Caller | None:
    """Return the member behind claims, or None after a sign-out or a removal."""
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        row = connection.execute(_MEMBER_QUERY, claims._asdict()).first()
    return Caller(*claims, role=row.role, email=row.email) if row else None


def _authenticate_request(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Caller:
    claims = decode_token("access", credentials.credentials) if credentials else None
    caller = find_caller(claims) if claims else None
    if caller is None:
        message = "The access token is missing, expired or revoked."
        raise ApiError(401, "unauthorized", message, {"WWW-Authenticate": "Bearer"})
    return caller


AnyMember = Annotated[Caller, Depends(_authenticate_request)]


def _require_admin(caller: AnyMember) -> Caller:
    if caller.role != "admin":
        raise ApiError(403, "forbidden", f"The role admin is required, not {caller.role}.")
    return caller


Admin = Annotated[Caller, Depends(_require_admin)]
