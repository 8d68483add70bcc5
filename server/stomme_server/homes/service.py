from uuid import UUID

from sqlalchemy import delete, func, update
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.attachments.storage import FileStorage
from stomme_server.changes.models import Record
from stomme_server.errors import InvalidTokenError
from stomme_server.homes.models import Home


async def lock_home(session: AsyncSession, home_id: UUID) -> Home:
    """Returns the home's current row, locked until the transaction ends."""
    home = await session.get(Home, home_id, with_for_update=True)
    if home is None:
        # The home was deleted, with its tokens, after the request was authenticated.
        raise InvalidTokenError
    return home


async def delete_home(session: AsyncSession, storage: FileStorage, home_id: UUID) -> None:
    await session.execute(delete(Home).where(Home.id == home_id))
    await session.execute(delete(Record).where(Record.home_id == home_id))
    # Files are removed before the commit. After a failure the token still works and the app
    # repeats the request; the opposite order could leave files that no request can delete.
    await storage.remove_home(home_id)
    await session.commit()


async def rotate_epochs(session: AsyncSession) -> None:
    await session.execute(update(Home).values(epoch=func.gen_random_uuid()))
    await session.commit()
