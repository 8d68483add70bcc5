"""Limits new homes per client address. The count is in the database, so all workers share it."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.errors import ApiError, ErrorCode
from stomme_server.homes.models import HomeCreation

WINDOW = timedelta(days=1)


def get_client_key(client_address: str) -> str:
    """Groups IPv6 addresses by their /64 network, because one subscriber controls all of it."""
    try:
        address = IPv6Address(client_address)
    except ValueError:
        return client_address
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_home_creation(session: AsyncSession, client_address: str, limit: int) -> None:
    """Adds one creation to the open transaction, or raises if the client has reached `limit`."""
    client_key = get_client_key(client_address)
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(client_key, 0))))
    creation_count = await session.execute(
        select(func.count()).where(
            HomeCreation.client_key == client_key, HomeCreation.created_at > func.now() - WINDOW
        )
    )
    if creation_count.scalar_one() >= limit:
        raise ApiError(
            ErrorCode.TOO_MANY_HOMES,
            f"A client address can create at most {limit} homes in 24 hours.",
            {"Retry-After": "3600"},
        )
    session.add(HomeCreation(client_key=client_key))


async def delete_expired_creations(session: AsyncSession) -> None:
    await session.execute(
        delete(HomeCreation).where(HomeCreation.created_at <= func.now() - WINDOW)
    )
    await session.commit()
