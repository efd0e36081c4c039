"""The WebSocket that tells a client when to pull."""

import asyncio

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from mitreline.auth.dependencies import find_caller
from mitreline.auth.schemas import Token
from mitreline.auth.tokens import TokenClaims, decode_token
from mitreline.schemas import Schema
from mitreline.sync.live import watch_company

router = APIRouter()

_AUTHENTICATION_TIMEOUT_SECONDS = 10
# Each signal causes a pull. Without a minimum, the load grows with writers times readers.
_MIN_SIGNAL_INTERVAL_SECONDS = 0.4
# Lets a burst of pushes commit before the pulls for its first change compete with it.
_SIGNAL_DELAY_SECONDS = 0.2
_UNAUTHORIZED_CLOSE_CODE = 4401


class _AuthenticationMessage(Schema):
    access_token: Token


@router.websocket("/sync/live")
async def stream_changes(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        claims = await _receive_claims(websocket)
        async with asyncio.TaskGroup() as tasks:
            sender = tasks.create_task(_send_signals(websocket, claims))
            while (await websocket.receive())["type"] != "websocket.disconnect":
                pass
            sender.cancel()
    except* WebSocketDisconnect:
        pass


async def _receive_claims(websocket: WebSocket) -> TokenClaims | None:
    """Return the claims of the access token in the first message, or None if it has none."""
    try:
        message = await asyncio.wait_for(websocket.receive(), _AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        body = _AuthenticationMessage.model_validate_json(message.get("text") or "")
    except (TimeoutError, ValidationError):
        return None
    return decode_token("access", body.access_token)


async def _send_signals(websocket: WebSocket, claims: TokenClaims | None) -> None:
    """Send a signal now and after each change, and close once the login is revoked."""
    try:
        if claims is not None:
            with watch_company(claims.company_id) as change:
                while await run_in_threadpool(find_caller, claims):
                    await websocket.send_json({"type": "changed"})
                    await asyncio.sleep(_MIN_SIGNAL_INTERVAL_SECONDS - _SIGNAL_DELAY_SECONDS)
                    await change.wait()
                    await asyncio.sleep(_SIGNAL_DELAY_SECONDS)
                    change.clear()
    except SQLAlchemyError:
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
    else:
        await websocket.close(_UNAUTHORIZED_CLOSE_CODE)
