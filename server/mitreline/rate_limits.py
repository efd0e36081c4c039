"""Rate limits, counted in Redis, or in the process's memory while Redis is down."""

import math
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from functools import cache
from typing import Annotated, NamedTuple, TypeVar

from fastapi import Depends, Request
from limits import parse
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import FixedWindowRateLimiter, RateLimiter
from redis import RedisError

from mitreline.config import get_settings
from mitreline.errors import ApiError
from mitreline.redis_client import get_redis

_Result = TypeVar("_Result")
_memory_limiter = FixedWindowRateLimiter(MemoryStorage())


class Quota(NamedTuple):
    name: str
    rate: str
    subject: str


def _get_client_address(request: Request) -> str:
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(_get_client_address)]


def build_password_quotas(email: str, client_address: str) -> list[Quota]:
    # The lowest limit is per address too, so that one stranger cannot lock an account.
    return [
        Quota("password", "10 per 15 minutes", f"{email} {client_address}"),
        Quota("password-by-email", "100 per hour", email),
        Quota("password-by-address", "100 per 15 minutes", client_address),
    ]


def build_code_quotas(client_address: str) -> list[Quota]:
    return [Quota("code", "20 per 15 minutes", client_address)]


def build_mail_quotas(kind: str, recipient: str, sender: str) -> list[Quota]:
    return [
        Quota(f"{kind}-by-recipient", "5 per hour", recipient),
        Quota(f"{kind}-by-sender", "50 per hour", sender),
    ]


@contextmanager
def limit_failures(quotas: list[Quota]) -> Iterator[None]:
    """Refuse to run the block once a quota is exhausted. Only an ApiError counts against them."""
    _check_quotas(quotas)
    try:
        yield
    except ApiError:
        _count_use(quotas)
        raise


@contextmanager
def limit_successes(quotas: list[Quota]) -> Iterator[None]:
    """Refuse to run the block once a quota is exhausted. Only a completed block counts."""
    _check_quotas(quotas)
    yield
    _count_use(quotas)


def _check_quotas(quotas: list[Quota]) -> None:
    def check(limiter: RateLimiter) -> None:
        for name, rate, subject in quotas:
            if not limiter.test(parse(rate), name, subject):
                reset_time = limiter.get_window_stats(parse(rate), name, subject).reset_time
                headers = {"Retry-After": str(math.ceil(reset_time - time.time()))}
                raise ApiError(429, "rate_limited", f"The limit of {rate} is reached.", headers)

    _call_limiter(check)


def _count_use(quotas: list[Quota]) -> None:
    _call_limiter(
        lambda limiter: [limiter.hit(parse(rate), name, subject) for name, rate, subject in quotas]
    )


def _call_limiter(operation: Callable[[RateLimiter], _Result]) -> _Result:
    try:
        return operation(_get_redis_limiter())
    except RedisError:
        return operation(_memory_limiter)


@cache
def _get_redis_limiter() -> RateLimiter:
    settings = get_settings()
    storage = RedisStorage(
        settings.redis_url,
        connection_pool=get_redis().connection_pool,
        key_prefix=f"{settings.redis_key_prefix}limits",
    )
    return FixedWindowRateLimiter(storage)
