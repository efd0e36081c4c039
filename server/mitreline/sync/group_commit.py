"""Group commit: the pushes that wait for one company's lock share the next transaction.

A company's writes commit one at a time. Waiting here, and not in PostgreSQL, also keeps a busy
company from occupying every connection and worker thread of the process.
"""

import asyncio
from collections import deque
from typing import NamedTuple
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from mitreline.database import begin_transaction
from mitreline.sync.live import publish_change
from mitreline.sync.push import Push, apply_pushes
from mitreline.sync.schemas import PushResult

# A pull page never splits a transaction, so a group must stay small. A larger push goes alone.
_MAX_GROUP_BYTES = 256 * 1024


class _QueuedPush(NamedTuple):
    push: Push
    size_bytes: int
    results: asyncio.Future[list[PushResult]]


class _PushQueue:
    """One company's waiting pushes, and the task that commits them."""

    def __init__(self, company_id: UUID) -> None:
        self.company_id = company_id
        self.entries: deque[_QueuedPush] = deque()
        self.task = asyncio.create_task(self._commit_entries())

    async def _commit_entries(self) -> None:
        while self.entries:
            group = self._take_group()
            pushes = [entry.push for entry in group]
            try:
                results_by_push = await run_in_threadpool(_commit_pushes, self.company_id, pushes)
            except Exception as error:
                for entry in group:
                    entry.results.set_exception(error)
            else:
                for entry, results in zip(group, results_by_push, strict=True):
                    entry.results.set_result(results)
        del _queues_by_company[self.company_id]

    def _take_group(self) -> list[_QueuedPush]:
        group = [self.entries.popleft()]
        free_bytes = _MAX_GROUP_BYTES - group[0].size_bytes
        while self.entries and self.entries[0].size_bytes <= free_bytes:
            group.append(self.entries.popleft())
            free_bytes -= group[-1].size_bytes
        return group


_queues_by_company: dict[UUID, _PushQueue] = {}


async def submit_push(push: Push, size_bytes: int) -> list[PushResult]:
    """Return the results of push once its transaction has committed."""
    company_id = push.caller.company_id
    if company_id not in _queues_by_company:
        _queues_by_company[company_id] = _PushQueue(company_id)
    entry = _QueuedPush(push, size_bytes, asyncio.Future())
    _queues_by_company[company_id].entries.append(entry)
    # Shielded, so that a cancelled request leaves a future that the queue can still resolve.
    return await asyncio.shield(entry.results)


def _commit_pushes(company_id: UUID, pushes: list[Push]) -> list[list[PushResult]]:
    with begin_transaction() as session:
        outcome = apply_pushes(session, company_id, pushes)
    if outcome.has_changes:
        publish_change(company_id)
    return outcome.results_by_push
