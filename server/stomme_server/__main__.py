"""Administration commands. Uvicorn runs the server itself."""

import argparse
import asyncio
import sys

from sqlalchemy.exc import DBAPIError

from stomme_server.cleanup import clean_up_all
from stomme_server.database import open_database
from stomme_server.homes.service import rotate_epochs
from stomme_server.migrate import migrate_database
from stomme_server.openapi import OPENAPI_PATH, render_openapi
from stomme_server.settings import Settings

HELP_BY_COMMAND = {
    "migrate": "create the database at DATABASE_URL if it is missing, and migrate it",
    "clean-up": "remove invalid tokens, orphaned files and abandoned uploads",
    "rotate-epochs": "make all apps send their data again; run after a restore",
    "write-openapi": "write openapi.json",
}


async def run_maintenance(command: str, settings: Settings) -> None:
    async with open_database(settings) as session_factory, session_factory() as session:
        if command == "clean-up":
            await clean_up_all(session, settings)
        else:
            await rotate_epochs(session)


def main(arguments: list[str]) -> None:
    parser = argparse.ArgumentParser(prog="python -m stomme_server", description=__doc__)
    commands = parser.add_subparsers(dest="command", required=True)
    for name, help_text in HELP_BY_COMMAND.items():
        commands.add_parser(name, help=help_text)
    command = parser.parse_args(arguments).command
    settings = Settings()

    try:
        if command == "write-openapi":
            OPENAPI_PATH.write_text(render_openapi(), encoding="utf-8")
        elif command == "migrate":
            migrate_database(settings.sqlalchemy_url)
        else:
            asyncio.run(run_maintenance(command, settings))
    except DBAPIError as error:
        # Formatting a URL hides its password.
        url = settings.sqlalchemy_url.set(drivername="postgresql", query={})
        sys.exit(f"Cannot use PostgreSQL at {url}. Start it or set DATABASE_URL.\n{error.orig}")


if __name__ == "__main__":
    main(sys.argv[1:])
