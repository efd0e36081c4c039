"""Request size limits. FastAPI's max_body_size answers in plain text, without an error code."""

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mitreline.errors import ApiError

MAX_MEDIA_BYTES = 25 * 1024 * 1024
_MAX_PUSH_BYTES = 10 * 1024 * 1024
_MAX_DEFAULT_BYTES = 64 * 1024
_MAX_BYTES_BY_PATH = {
    "/sync/push": _MAX_PUSH_BYTES,
    "/media": MAX_MEDIA_BYTES + _MAX_DEFAULT_BYTES,
}


def check_size(byte_count: int, max_bytes: int) -> None:
    if byte_count > max_bytes:
        raise ApiError(413, "payload_too_large", f"The content exceeds {max_bytes} bytes.")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        max_bytes = _MAX_BYTES_BY_PATH.get(scope["path"], _MAX_DEFAULT_BYTES)
        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(declared_bytes, max_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes, max_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
