"""The error codes of the API, and the handlers that give every failure the same body."""

import logging
from typing import Literal

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from mitreline.schemas import Schema

logger = logging.getLogger(__name__)

ErrorCode = Literal[
    "wrong_password",
    "invalid_invite_code",
    "invite_expired",
    "invite_used",
    "invalid_reset_code",
    "unauthorized",
    "invalid_credentials",
    "invalid_refresh_token",
    "forbidden",
    "not_found",
    "email_taken",
    "last_admin",
    "confirmation_required",
    "payload_too_large",
    "unsupported_media_type",
    "invalid_request",
    "invalid_reference",
    "rate_limited",
    "internal_error",
    "service_unavailable",
    "mail_unavailable",
]


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    fields: list[str] = Field(default=[], description="The inputs that are invalid.")


class ApiError(HTTPException):
    def __init__(
        self, status_code: int, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.code = code


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(_handle_http_error)
    app.exception_handler(RequestValidationError)(_handle_validation_error)
    app.exception_handler(OperationalError)(_handle_database_error)
    app.exception_handler(PoolTimeoutError)(_handle_database_error)
    app.exception_handler(Exception)(_handle_unexpected_error)


async def _handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    framework_code: ErrorCode = "not_found" if error.status_code == 404 else "invalid_request"
    code = error.code if isinstance(error, ApiError) else framework_code
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def _handle_validation_error(
    _request: Request, error: RequestValidationError
) -> JSONResponse:
    # The inputs are left out of the response, since they may hold a password.
    problems = {".".join(map(str, item["loc"][1:])): item["msg"] for item in error.errors()}
    message = "; ".join(f"{field or 'body'}: {problem}" for field, problem in problems.items())
    fields = [field for field in problems if field]
    body = ErrorResponse(code="invalid_request", message=message, fields=fields)
    return JSONResponse(body.model_dump(), 422)


async def _handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("PostgreSQL at DATABASE_URL is unavailable: %s", str(error).splitlines()[0])
    body = ErrorResponse(code="service_unavailable", message="The database is unavailable.")
    return JSONResponse(body.model_dump(), 503)


async def _handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorResponse(code="internal_error", message="Unexpected server error.")
    return JSONResponse(body.model_dump(), 500)
