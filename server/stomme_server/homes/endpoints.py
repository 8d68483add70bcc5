from fastapi import APIRouter

from stomme_server.attachments.storage import StorageDependency
from stomme_server.database import SessionDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.homes import service
from stomme_server.shares.auth import HOME_ROUTE_ERRORS, HomeCaller, require_inviter

router = APIRouter(tags=["homes"])


@router.delete(
    "/homes/{id}",
    status_code=204,
    responses=describe_errors(
        *HOME_ROUTE_ERRORS, ErrorCode.INVITER_REQUIRED, ErrorCode.STORAGE_UNAVAILABLE
    ),
)
async def delete_home(
    caller: HomeCaller, session: SessionDependency, storage: StorageDependency
) -> None:
    """Removes the home's records, files and tokens. A repeated request gets 401."""
    require_inviter(caller)
    await service.delete_home(session, storage, caller.home_id)
