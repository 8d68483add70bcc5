from datetime import timedelta
from pathlib import Path
from uuid import UUID

import aiofiles.os
from fastapi import UploadFile
from sqlalchemy import delete, exists, func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.attachments.models import StoredFile
from stomme_server.attachments.storage import FileStorage
from stomme_server.changes.models import Record
from stomme_server.errors import ApiError, ErrorCode
from stomme_server.homes.models import Home
from stomme_server.homes.service import lock_home
from stomme_server.schemas import MAX_FILE_BYTES
from stomme_server.settings import Settings


async def store_file(
    session: AsyncSession, settings: Settings, home_id: UUID, sha256: str, upload: UploadFile
) -> None:
    if upload.size and upload.size > MAX_FILE_BYTES:
        raise ApiError(
            ErrorCode.PAYLOAD_TOO_LARGE,
            f"The file has {upload.size} bytes; the limit is {MAX_FILE_BYTES}.",
        )
    storage = FileStorage(settings.attachment_directory)
    async with storage.write_temporary(upload) as file:
        if file.sha256 != sha256:
            raise ApiError(
                ErrorCode.CHECKSUM_MISMATCH, f"Expected SHA-256 {sha256}, received {file.sha256}."
            )
        await lock_home(session, home_id)
        if stored_file := await session.get(StoredFile, (home_id, sha256)):
            stored_file.orphaned_at = None
        else:
            session.add(StoredFile(home_id=home_id, sha256=sha256, byte_count=file.byte_count))
            await check_file_quota(session, settings, home_id)
        # Also for a known file, so that a repeated upload repairs one that is missing on disk.
        await storage.publish(home_id, file)
        await session.commit()


async def check_file_quota(session: AsyncSession, settings: Settings, home_id: UUID) -> None:
    usage = await session.execute(
        select(func.count(), func.sum(StoredFile.byte_count)).where(StoredFile.home_id == home_id)
    )
    file_count, byte_count = usage.one()
    if file_count > settings.max_files_per_home or byte_count > settings.max_file_bytes_per_home:
        raise ApiError(
            ErrorCode.FILE_QUOTA_EXCEEDED,
            f"A home holds at most {settings.max_files_per_home} files "
            f"of {settings.max_file_bytes_per_home} bytes in total.",
        )


async def find_file(
    session: AsyncSession, storage: FileStorage, home_id: UUID, sha256: str
) -> Path:
    """A crash or a restore can leave a file without its row, which cleanup would never remove.

    Such a file counts as missing, so the app uploads it again, and that adds the row.
    """
    path = storage.get_path(home_id, sha256)
    has_row = await session.get(StoredFile, (home_id, sha256)) is not None
    if not has_row or not await aiofiles.os.path.isfile(path):
        raise ApiError(ErrorCode.NOT_FOUND, f"This home has no file with SHA-256 {sha256}.")
    return path


async def remove_orphaned_files(session: AsyncSession, settings: Settings, home_id: UUID) -> None:
    """Removes the files that have had no live attachment record for the retention period.

    The period covers a device that is offline with a record for a file that it knows is uploaded.
    """
    is_referenced = exists().where(
        Record.home_id == home_id, Record.file_sha256 == StoredFile.sha256
    )
    is_candidate = or_(~is_referenced, StoredFile.orphaned_at.is_not(None))
    if not await session.scalar(
        select(exists().where(StoredFile.home_id == home_id, is_candidate))
    ):
        return

    # The lock excludes a push that adds a reference, and an upload of the same file.
    await session.execute(select(Home.id).where(Home.id == home_id).with_for_update())
    update_files = update(StoredFile).where(StoredFile.home_id == home_id)
    await session.execute(
        update_files.where(StoredFile.orphaned_at.is_not(None), is_referenced).values(
            orphaned_at=None
        )
    )
    await session.execute(
        update_files.where(StoredFile.orphaned_at.is_(None), ~is_referenced).values(
            orphaned_at=func.now()
        )
    )
    retention = timedelta(days=settings.orphaned_file_retention_days)
    expired_hashes = await session.scalars(
        delete(StoredFile)
        .where(StoredFile.home_id == home_id, StoredFile.orphaned_at <= func.now() - retention)
        .returning(StoredFile.sha256)
    )
    storage = FileStorage(settings.attachment_directory)
    for sha256 in expired_hashes:
        await storage.remove_file(home_id, sha256)
    await session.commit()
