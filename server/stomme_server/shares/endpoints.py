from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Request

from stomme_server.cleanup import CleanupDependency
from stomme_server.database import SessionDependency, SessionFactoryDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.settings import SettingsDependency
from stomme_server.shares import service
from stomme_server.shares.auth import TOKEN_ROUTE_ERRORS, Caller, Credentials, authenticate
from stomme_server.shares.schemas import IssuedToken, Member, MemberList, ShareRequest

MAX_SHARE_REQUEST_BYTES = 4096

router = APIRouter(prefix="/shares", tags=["shares"])


@router.post(
    "",
    status_code=201,
    max_body_size=MAX_SHARE_REQUEST_BYTES,
    # The empty requirement is appended to the bearer scheme, and marks the token as optional.
    openapi_extra={"security": [{}]},
    responses=describe_errors(
        *TOKEN_ROUTE_ERRORS,
        ErrorCode.MALFORMED_BODY,
        ErrorCode.INVITER_REQUIRED,
        ErrorCode.MEMBER_LIMIT_REACHED,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.TOO_MANY_HOMES,
    ),
)
async def create_share(
    request: Request,
    credentials: Credentials,
    session: SessionDependency,
    session_factory: SessionFactoryDependency,
    settings: SettingsDependency,
    cleanup: CleanupDependency,
    body: ShareRequest | None = None,
) -> IssuedToken:
    """Issues a token. The Authorization header decides which kind.

    - No header: creates a home and returns its inviter's token.
    - The inviter's token: returns an invitation token, valid for seven days.
    - An invitation token: returns the member's token, whose first use ends the invitation.
    """
    label = body.label if body else ""
    cleanup.schedule_token_cleanup()
    if "Authorization" not in request.headers:
        client_address = request.client.host if request.client else ""
        return await service.create_home(session, settings, client_address, label)
    if credentials and (token := await service.redeem_invitation(session, credentials.credentials)):
        return token
    caller = await authenticate(session_factory, credentials)
    return await service.create_invitation(session, settings, caller, label)


@router.get("", responses=describe_errors(ErrorCode.INVALID_TOKEN, ErrorCode.DATABASE_UNAVAILABLE))
async def list_members(caller: Caller, session: SessionDependency) -> MemberList:
    """Lists the inviter, the members and the open invitations of the token's home."""
    shares = await service.list_shares(session, caller.home_id)
    return MemberList(members=[Member.from_share(share, caller) for share in shares])


@router.delete(
    "/{id}",
    status_code=204,
    responses=describe_errors(
        *TOKEN_ROUTE_ERRORS,
        ErrorCode.NOT_FOUND,
        ErrorCode.INVITER_REQUIRED,
        ErrorCode.INVITER_CANNOT_LEAVE,
    ),
)
async def revoke_share(
    share_id: Annotated[UUID, Path(alias="id")],
    caller: Caller,
    session: SessionDependency,
    cleanup: CleanupDependency,
) -> None:
    """Revokes a member or an invitation. A member can revoke only their own share."""
    await service.revoke_share(session, caller, share_id)
    cleanup.schedule_token_cleanup()
