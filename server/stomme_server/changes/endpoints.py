from typing import Annotated

from fastapi import APIRouter, Query, Response

from stomme_server.changes.cursor import CURSOR_PATTERN
from stomme_server.changes.pull import read_page
from stomme_server.changes.push import push_records
from stomme_server.changes.routing import OrjsonRoute
from stomme_server.changes.schemas import MAX_BATCH_BYTES, ChangePage, PushRequest, PushResponse
from stomme_server.cleanup import CleanupDependency
from stomme_server.database import SessionDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.settings import SettingsDependency
from stomme_server.shares.auth import HOME_ROUTE_ERRORS, HomeCaller

router = APIRouter(prefix="/homes/{id}/changes", tags=["changes"], route_class=OrjsonRoute)


@router.get("", response_model=ChangePage, responses=describe_errors(*HOME_ROUTE_ERRORS))
async def pull_changes(
    caller: HomeCaller,
    session: SessionDependency,
    since: Annotated[str, Query(pattern=CURSOR_PATTERN)] = "",
) -> Response:
    """Returns the records that changed after the cursor `since`: at most 1,000 and 5 MiB.

    Without a cursor, or with one of another epoch, the page starts at the first record.
    """
    page = await read_page(session, caller.home, since)
    return Response(page, media_type="application/json", headers={"Cache-Control": "no-store"})


@router.post(
    "",
    max_body_size=MAX_BATCH_BYTES,
    responses=describe_errors(
        *HOME_ROUTE_ERRORS,
        ErrorCode.MALFORMED_BODY,
        ErrorCode.RECORD_QUOTA_EXCEEDED,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.TOO_MANY_RECORDS,
    ),
)
async def push_changes(
    body: PushRequest,
    caller: HomeCaller,
    session: SessionDependency,
    settings: SettingsDependency,
    cleanup: CleanupDependency,
) -> PushResponse:
    """Stores each valid record that is newer than the server's: at most 1,000 and 5 MiB.

    Idempotent. On an error response, nothing is stored.
    """
    response = await push_records(session, settings, caller.home_id, body.records)
    cleanup.schedule_file_cleanup(caller.home_id)
    return response
