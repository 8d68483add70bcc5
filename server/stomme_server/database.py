from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import datetime
from typing import Annotated, Any, ClassVar

from fastapi import Depends, Request
from sqlalchemy import BigInteger, DateTime, MetaData, Text
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from stomme_server.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
QUERY_TIMEOUT_MS = 20_000
IDLE_TRANSACTION_TIMEOUT_MS = 60_000

SessionFactory = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[type, Any]] = {
        datetime: DateTime(timezone=True),
        int: BigInteger,
        str: Text,
    }


@asynccontextmanager
async def open_database(settings: Settings) -> AsyncIterator[SessionFactory]:
    """Connects lazily, so the server starts while the database is down."""
    engine = create_async_engine(
        settings.sqlalchemy_url,
        # Keeps token hashes and ledger content out of exception messages, and so out of logs.
        hide_parameters=True,
        pool_pre_ping=True,
        pool_size=10,
        max_overflow=0,
        pool_timeout=10,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "tcp_user_timeout": QUERY_TIMEOUT_MS,
            "client_encoding": "utf8",
            # The idle timeout releases a home's lock when the worker that holds it is unreachable.
            "options": f"-c statement_timeout={QUERY_TIMEOUT_MS} "
            f"-c idle_in_transaction_session_timeout={IDLE_TRANSACTION_TIMEOUT_MS}",
        },
    )
    try:
        yield async_sessionmaker(engine, expire_on_commit=False)
    finally:
        await engine.dispose()


async def get_session_factory(request: Request) -> SessionFactory:
    session_factory: SessionFactory = request.state.session_factory
    return session_factory


SessionFactoryDependency = Annotated[SessionFactory, Depends(get_session_factory)]


async def open_session(session_factory: SessionFactoryDependency) -> AsyncIterator[AsyncSession]:
    """Never commits: a service commits its own work, so that a response implies durability."""
    async with session_factory() as session:
        yield session


# The function scope releases the connection before the response is sent to a slow client.
SessionDependency = Annotated[AsyncSession, Depends(open_session, scope="function")]
