"""Removes data that nothing can use any more. A skipped run is made up for by the next one."""

import logging
from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends
from sqlalchemy import select
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.attachments.service import remove_orphaned_files
from stomme_server.attachments.storage import FileStorage
from stomme_server.database import SessionFactory, SessionFactoryDependency
from stomme_server.homes.models import Home
from stomme_server.homes.rate_limit import delete_expired_creations
from stomme_server.settings import Settings, SettingsDependency
from stomme_server.shares.service import delete_invalid_shares

logger = logging.getLogger(__name__)


async def clean_up_tokens(session: AsyncSession) -> None:
    await delete_invalid_shares(session)
    await delete_expired_creations(session)


async def clean_up_all(session: AsyncSession, settings: Settings) -> None:
    """Also covers the homes that get no requests, and so no background tasks."""
    await clean_up_tokens(session)
    for home_id in (await session.scalars(select(Home.id))).all():
        await remove_orphaned_files(session, settings, home_id)
    await FileStorage(settings.attachment_directory).remove_abandoned_uploads()


@dataclass
class CleanupScheduler:
    """Schedules cleanup to run after the response, in a session of its own."""

    tasks: BackgroundTasks
    session_factory: SessionFactory
    settings: Settings

    def schedule_token_cleanup(self) -> None:
        self.tasks.add_task(self._run_job, clean_up_tokens)

    def schedule_file_cleanup(self, home_id: UUID) -> None:
        self.tasks.add_task(
            self._run_job, lambda session: remove_orphaned_files(session, self.settings, home_id)
        )

    async def _run_job(self, job: Callable[[AsyncSession], Awaitable[None]]) -> None:
        try:
            async with self.session_factory() as session:
                await job(session)
        except (SQLAlchemyError, OSError) as error:
            logger.error("Cleanup failed: %s", error)


async def get_cleanup_scheduler(
    tasks: BackgroundTasks, session_factory: SessionFactoryDependency, settings: SettingsDependency
) -> CleanupScheduler:
    return CleanupScheduler(tasks, session_factory, settings)


CleanupDependency = Annotated[CleanupScheduler, Depends(get_cleanup_scheduler)]
