from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool

from mitreline.auth.dependencies import AnyMember
from mitreline.database import begin_snapshot
from mitreline.schemas import Timestamp
from mitreline.sync.group_commit import submit_push
from mitreline.sync.parsing import parse_record
from mitreline.sync.pull import read_page
from mitreline.sync.push import Push
from mitreline.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
async def push_records(request: Request, body: PushRequest, caller: AnyMember) -> PushResponse:
    """Apply records by last write wins, and return the stored version of each."""
    items = await run_in_threadpool(list, map(parse_record, body.records))
    results = await submit_push(Push(caller, items), size_bytes=len(await request.body()))
    return PushResponse(results=results)


@router.get("/pull", response_model=PullResponse)
def pull_records(caller: AnyMember, since: Timestamp | None = None) -> Response:
    """Return a page of the records that changed after since, the cursor of the previous page."""
    with begin_snapshot() as session:
        page = read_page(session, caller.company_id, since)
    return Response(page, media_type="application/json")
