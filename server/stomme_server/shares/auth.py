from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Path, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from stomme_server.database import SessionFactoryDependency, get_session_factory
from stomme_server.errors import ApiError, ErrorCode, InvalidTokenError
from stomme_server.shares.models import IS_VALID, Role, Share
from stomme_server.shares.tokens import hash_token

TOKEN_ROUTE_ERRORS = (
    ErrorCode.INVALID_TOKEN,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.DATABASE_UNAVAILABLE,
)
HOME_ROUTE_ERRORS = (*TOKEN_ROUTE_ERRORS, ErrorCode.WRONG_HOME)

SELECT_SHARE_BY_TOKEN = (
    select(Share)
    .options(joinedload(Share.home, innerjoin=True))
    .where(Share.token_hash == bindparam("token_hash"), IS_VALID)
)

bearer_scheme = HTTPBearer(auto_error=False)
Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]


async def authenticate(
    session_factory: SessionFactoryDependency, credentials: Credentials
) -> Share:
    """Returns the share of an inviter's or member's token, with its home, both detached."""
    if credentials is None:
        raise InvalidTokenError
    token_hash = hash_token(credentials.credentials)
    async with session_factory() as session:
        # An empty poll runs only this query, and a transaction would add two round trips to it.
        await session.connection(execution_options={"isolation_level": "AUTOCOMMIT"})
        share = await session.scalar(SELECT_SHARE_BY_TOKEN, {"token_hash": token_hash})
        if share is None:
            raise InvalidTokenError
        if share.joined_at is None:
            await end_invitation(session, token_hash)
    return share


async def end_invitation(session: AsyncSession, token_hash: bytes) -> None:
    share_id = await session.scalar(
        update(Share)
        .where(Share.token_hash == token_hash)
        .values(invitation_hash=None, expires_at=None, joined_at=func.now())
        .returning(Share.id)
    )
    if share_id is None:
        # A concurrent redemption of the same invitation replaced the token.
        raise InvalidTokenError


Caller = Annotated[Share, Depends(authenticate)]


async def authorize_home(caller: Caller, home_id: Annotated[UUID, Path(alias="id")]) -> Share:
    """Answers alike whether or not `home_id` exists, so a token reveals no other home."""
    if caller.home_id != home_id:
        raise ApiError(ErrorCode.WRONG_HOME, "The token does not belong to this home.")
    return caller


HomeCaller = Annotated[Share, Depends(authorize_home)]


def require_inviter(caller: Share) -> None:
    if caller.role is not Role.INVITER:
        raise ApiError(ErrorCode.INVITER_REQUIRED, "This request requires the inviter's token.")


class AuthenticateBeforeBodyRoute(APIRoute):
    """Refuses an invalid token before the body is read; FastAPI runs dependencies after that.

    The route's `Caller` dependency checks the token again, which also refuses a token that was
    revoked during a slow upload.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def authenticate_and_handle(request: Request) -> Response:
            await authenticate(await get_session_factory(request), await bearer_scheme(request))
            return await handle_request(request)

        return authenticate_and_handle if self.body_field else handle_request
