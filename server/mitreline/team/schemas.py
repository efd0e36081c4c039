from typing import Literal
from uuid import UUID

from pydantic import Field

from mitreline.schemas import EmailAddress, Language, Name, Schema, ShortText, Timestamp

Role = Literal["admin", "surveyor", "workshop"]
Side = Literal["internal", "external"]


class CompanyData(Schema):
    name: Name
    triangle_points_to: Literal["handle", "hinge"] = "handle"
    default_view_side: Side = "internal"


class MemberData(Schema):
    """A member of the company. The record's id is the member's user_id."""

    role: Role
    display_name: ShortText = Field(description="Empty after the member deleted their account.")
    email: str


class MemberResponse(Schema):
    user_id: UUID
    company_id: UUID
    role: Role
    display_name: str
    email: str


class RoleChangeRequest(Schema):
    role: Role


class InviteRequest(Schema):
    role: Role
    email: EmailAddress | None = Field(default=None, description="Where to mail the code.")
    language: Language = "en"


class InviteMailRequest(Schema):
    email: EmailAddress
    language: Language = "en"


class InviteResponse(Schema):
    code: str
    role: Role
    email: str | None = Field(description="The address that the code was last mailed to.")
    created_at: Timestamp
    expires_at: Timestamp
