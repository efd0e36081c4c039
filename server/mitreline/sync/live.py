"""Change signals, fanned out through Redis to the WebSockets of every API process."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterable, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

from redis import RedisError
from redis.asyncio import Redis

from mitreline.config import get_settings
from mitreline.redis_client import get_redis

logger = logging.getLogger(__name__)

_RECONNECT_DELAY_SECONDS = 1
_PING_INTERVAL_SECONDS = 30
_events_by_company: dict[UUID, set[asyncio.Event]] = {}


def publish_change(company_id: UUID) -> None:
    """Signal a committed change. Without Redis the signal is dropped, and the change stands."""
    with suppress(RedisError):
        get_redis().publish(_get_channel(), str(company_id))


@contextmanager
def watch_company(company_id: UUID) -> Iterator[asyncio.Event]:
    """Yield an event that is set after each change, so that a burst collapses into one signal."""
    event = asyncio.Event()
    events = _events_by_company.setdefault(company_id, set())
    events.add(event)
    try:
        yield event
    finally:
        events.remove(event)
        if not events:
            del _events_by_company[company_id]


@asynccontextmanager
async def run_subscriber() -> AsyncIterator[None]:
    task = asyncio.create_task(_relay_changes())
    try:
        yield
    finally:
        task.cancel()


async def _relay_changes() -> None:
    is_outage_logged = False
    while True:
        try:
            async for company_ids in _receive_changes():
                is_outage_logged = False
                _signal_companies(company_ids)
        except RedisError as error:
            if not is_outage_logged:
                logger.warning("Redis at REDIS_URL is unavailable; live updates pause: %s", error)
            is_outage_logged = True
        await asyncio.sleep(_RECONNECT_DELAY_SECONDS)


async def _receive_changes() -> AsyncIterator[list[UUID]]:
    client = Redis.from_url(get_settings().redis_url, health_check_interval=_PING_INTERVAL_SECONDS)
    async with client, client.pubsub() as subscription:
        await subscription.subscribe(_get_channel())
        while True:
            # The timeout lets the client ping, which detects a connection that died silently.
            match await subscription.get_message(timeout=_PING_INTERVAL_SECONDS):
                case {"type": "subscribe"}:
                    # Signals may have been dropped while there was no subscription.
                    yield list(_events_by_company)
                case {"type": "message", "data": company_id}:
                    yield [UUID(company_id.decode())]


def _signal_companies(company_ids: Iterable[UUID]) -> None:
    for company_id in company_ids:
        for event in _events_by_company.get(company_id, ()):
            event.set()


def _get_channel() -> str:
    return f"{get_settings().redis_key_prefix}changes"
