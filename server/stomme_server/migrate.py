from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import URL, Engine, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError

from stomme_server.database import CONNECT_TIMEOUT_SECONDS
from stomme_server.settings import PROJECT_DIRECTORY


def create_admin_engine(url: URL) -> Engine:
    return create_engine(
        url, poolclass=NullPool, connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS}
    )


def execute_database_statement(url: URL, statement: sql.SQL) -> None:
    """Runs `statement` from the `postgres` database, with the name in `url` in place of `{}`."""
    engine = create_admin_engine(url.set(database="postgres"))
    with engine.execution_options(isolation_level="AUTOCOMMIT").connect() as connection:
        connection.exec_driver_sql(statement.format(sql.Identifier(url.database or "")).as_string())


def create_database_if_missing(url: URL) -> None:
    """Needs no access to the `postgres` database when the database at `url` exists."""
    try:
        create_admin_engine(url).connect().close()
    except OperationalError:
        with create_admin_engine(url.set(database="postgres")).connect() as connection:
            query = text("SELECT 1 FROM pg_database WHERE datname = :name")
            if connection.scalar(query, {"name": url.database}):
                raise
        execute_database_statement(url, sql.SQL("CREATE DATABASE {}"))


def get_alembic_config(url: URL) -> Config:
    return Config(toml_file=PROJECT_DIRECTORY / "pyproject.toml", attributes={"url": url})


def migrate_database(url: URL) -> None:
    create_database_if_missing(url)
    command.upgrade(get_alembic_config(url), "head")
