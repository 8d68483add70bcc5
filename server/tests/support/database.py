from contextlib import contextmanager
from uuid import uuid4

from psycopg import sql

from stomme_server.migrate import execute_database_statement, migrate_database
from stomme_server.settings import Settings


@contextmanager
def create_temporary_database():
    """Yields the URL of a new, migrated database on the PostgreSQL server of DATABASE_URL."""
    url = Settings().sqlalchemy_url.set(database=f"stomme_test_{uuid4().hex}")
    migrate_database(url)
    try:
        yield url
    finally:
        execute_database_statement(url, sql.SQL("DROP DATABASE {} WITH (FORCE)"))


def format_url(url):
    return url.render_as_string(hide_password=False)
