from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.errors import ApiError, ErrorCode
from stomme_server.homes.models import Home
from stomme_server.homes.rate_limit import count_home_creation
from stomme_server.homes.service import lock_home
from stomme_server.settings import Settings
from stomme_server.shares.auth import require_inviter
from stomme_server.shares.models import IS_VALID, Role, Share
from stomme_server.shares.schemas import IssuedToken, to_timestamp
from stomme_server.shares.tokens import generate_token, hash_token

INVITATION_LIFETIME = timedelta(days=7)


async def create_home(
    session: AsyncSession, settings: Settings, client_address: str, label: str
) -> IssuedToken:
    await count_home_creation(session, client_address, settings.max_new_homes_per_address_per_day)
    token = generate_token()
    share = Share(
        home=Home(),
        role=Role.INVITER,
        label=label,
        token_hash=hash_token(token),
        joined_at=func.now(),
    )
    session.add(share)
    await session.commit()
    return IssuedToken(home_id=share.home_id, share_id=share.id, token=token, expires_at=None)


async def create_invitation(
    session: AsyncSession, settings: Settings, caller: Share, label: str
) -> IssuedToken:
    require_inviter(caller)
    await lock_home(session, caller.home_id)
    if len(await list_shares(session, caller.home_id)) >= settings.max_members_per_home:
        raise ApiError(
            ErrorCode.MEMBER_LIMIT_REACHED,
            f"A home has at most {settings.max_members_per_home} members, "
            "including the inviter and open invitations.",
        )
    token = generate_token()
    expires_at = datetime.now(UTC) + INVITATION_LIFETIME
    share = Share(
        home_id=caller.home_id,
        role=Role.MEMBER,
        label=label,
        invitation_hash=hash_token(token),
        expires_at=expires_at,
    )
    session.add(share)
    await session.commit()
    return IssuedToken(
        home_id=share.home_id, share_id=share.id, token=token, expires_at=to_timestamp(expires_at)
    )


async def redeem_invitation(session: AsyncSession, invitation_token: str) -> IssuedToken | None:
    """Returns None unless `invitation_token` is an open invitation.

    A repeated call replaces the previous, unused member token. So a lost response can be
    retried, and one invitation still admits only one member.
    """
    token = generate_token()
    share = await session.scalar(
        update(Share)
        .where(Share.invitation_hash == hash_token(invitation_token), IS_VALID)
        .values(token_hash=hash_token(token))
        .returning(Share)
    )
    # Also without a match, so that a request never holds two pooled connections.
    await session.commit()
    if share is None:
        return None
    return IssuedToken(home_id=share.home_id, share_id=share.id, token=token, expires_at=None)


async def list_shares(session: AsyncSession, home_id: UUID) -> Sequence[Share]:
    shares = await session.scalars(
        select(Share).where(Share.home_id == home_id, IS_VALID).order_by(Share.created_at)
    )
    return shares.all()


async def revoke_share(session: AsyncSession, caller: Share, share_id: UUID) -> None:
    if share_id != caller.id:
        require_inviter(caller)
    elif caller.role is Role.INVITER:
        raise ApiError(
            ErrorCode.INVITER_CANNOT_LEAVE, "The inviter ends sharing with DELETE /homes/{id}."
        )
    revoked_id = await session.scalar(
        update(Share)
        .where(Share.id == share_id, Share.home_id == caller.home_id, IS_VALID)
        .values(revoked_at=func.now())
        .returning(Share.id)
    )
    if revoked_id is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"This home has no share with id {share_id}.")
    await session.commit()


async def delete_invalid_shares(session: AsyncSession) -> None:
    """Deletes revoked shares and expired invitations, with their labels and token hashes."""
    await session.execute(delete(Share).where(~IS_VALID))
    await session.commit()
