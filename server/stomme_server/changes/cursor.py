"""A cursor is `<epoch>.<revision>`. Clients treat it as opaque."""

from stomme_server.homes.models import Home

CURSOR_PATTERN = r"^([0-9a-f]{32}\.[0-9]{1,18})?$"


def format_cursor(home: Home, revision: int) -> str:
    return f"{home.epoch.hex}.{revision}"


def get_start_revision(home: Home, cursor: str) -> int:
    """Returns 0 for an empty cursor, and for one that is not from the home's current history."""
    epoch, _, revision = cursor.partition(".")
    if epoch != home.epoch.hex or int(revision) > home.revision:
        return 0
    return int(revision)
