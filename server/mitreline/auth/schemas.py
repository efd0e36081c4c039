from typing import Annotated, Self

from pydantic import StringConstraints, model_validator

from mitreline.schemas import EmailAddress, Language, Schema, SingleUseCode, TrimmedName
from mitreline.team.schemas import MemberResponse

NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=200)]
Password = Annotated[str, StringConstraints(max_length=200)]
Token = Annotated[str, StringConstraints(max_length=1000)]


class SignupRequest(Schema):
    email: EmailAddress
    password: NewPassword
    display_name: TrimmedName
    company_name: TrimmedName | None = None
    invite_code: SingleUseCode | None = None

    @model_validator(mode="after")
    def check_company_source(self) -> Self:
        if (self.company_name is None) == (self.invite_code is None):
            raise ValueError("Exactly one of company_name and invite_code is required.")
        return self


class LoginRequest(Schema):
    email: EmailAddress
    password: Password


class RefreshRequest(Schema):
    refresh_token: Token


class AuthResponse(Schema):
    access_token: str
    refresh_token: str
    member: MemberResponse


class PasswordResetRequest(Schema):
    email: EmailAddress
    language: Language = "en"


class PasswordResetConfirmation(Schema):
    email: EmailAddress
    code: SingleUseCode
    new_password: NewPassword


class PasswordChangeRequest(Schema):
    current_password: Password
    new_password: NewPassword
