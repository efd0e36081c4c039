from fastapi import APIRouter

from mitreline.auth.dependencies import AnyMember
from mitreline.database import begin_snapshot, begin_transaction
from mitreline.schemas import Timestamp
from mitreline.sync.live import publish_change
from mitreline.sync.parsing import parse_record
from mitreline.sync.pull import read_page
from mitreline.sync.push import apply_push
from mitreline.sync.schemas import PullResponse, PushRequest, PushResponse

router = APIRouter(prefix="/sync", tags=["sync"])


@router.post("/push")
def push_records(body: PushRequest, caller: AnyMember) -> PushResponse:
    """Apply records by last write wins, and return the stored version of each."""
    items = [parse_record(item) for item in body.records]
    with begin_transaction() as session:
        outcome = apply_push(session, caller, items)
    if outcome.has_changes:
        publish_change(caller.company_id)
    return PushResponse(results=outcome.results)


@router.get("/pull")
def pull_records(caller: AnyMember, since: Timestamp | None = None) -> PullResponse:
    """Return a page of the records that changed after since, the cursor of the previous page."""
    with begin_snapshot() as session:
        return read_page(session, caller.company_id, since)
