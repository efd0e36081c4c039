from typing import Literal

from mitreline.schemas import Name, Schema

Role = Literal["admin", "surveyor", "workshop"]
Side = Literal["internal", "external"]


class CompanyData(Schema):
    name: Name
    triangle_points_to: Literal["handle", "hinge"] = "handle"
    default_view_side: Side = "internal"


class MemberData(Schema):
    """A member of the company. The record's id is the member's user_id."""

    role: Role
    display_name: Name
    email: str
