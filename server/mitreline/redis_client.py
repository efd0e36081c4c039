"""The Redis client of an API process. Every caller must tolerate a RedisError."""

from functools import cache

from redis import Redis, RedisError

from mitreline.config import get_settings

# An unresponsive Redis delays a request by this much per command.
REDIS_TIMEOUT_SECONDS = 1.0


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def is_redis_available() -> bool:
    try:
        return bool(get_redis().ping())
    except RedisError:
        return False
