"""Settings, read from environment variables of the same names in upper case."""

from functools import cache
from pathlib import Path
from typing import Annotated, Literal

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


class Settings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "mitreline:"
    jwt_secret: SecretStr = Field(min_length=32)
    media_directory: Path
    cors_origins: Annotated[list[str], NoDecode] = []

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    mail_from: EmailStr

    @field_validator("cors_origins", mode="before")
    @classmethod
    def split_origins(cls, value: str | list[str]) -> list[str]:
        return value.replace(",", " ").split() if isinstance(value, str) else value


@cache
def get_settings() -> Settings:
    """Return the settings, or exit with one line that names each invalid variable."""
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit(f"Invalid settings. {'; '.join(problems)}") from None
