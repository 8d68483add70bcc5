from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.changes.cursor import format_cursor, get_start_revision
from stomme_server.changes.models import Record
from stomme_server.changes.schemas import MAX_BATCH_BYTES, MAX_BATCH_RECORD_COUNT, PageMetadata
from stomme_server.homes.models import Home

CANDIDATES = (
    select(
        Record.revision,
        Record.body,
        func.sum(func.octet_length(Record.body))
        .over(order_by=Record.revision)
        .label("total_bytes"),
    )
    .where(Record.home_id == bindparam("home_id"), Record.revision > bindparam("revision"))
    .order_by(Record.revision)
    .limit(MAX_BATCH_RECORD_COUNT)
    .subquery()
)
# The field limits keep one record far below MAX_BATCH_BYTES, so a page always makes progress.
SELECT_PAGE = (
    select(CANDIDATES.c.revision, CANDIDATES.c.body)
    .where(CANDIDATES.c.total_bytes <= MAX_BATCH_BYTES)
    .order_by(CANDIDATES.c.revision)
)


async def read_page(session: AsyncSession, home: Home, cursor: str) -> str:
    """Returns the JSON of the `ChangePage` after `cursor`."""
    revision = get_start_revision(home, cursor)
    bodies: list[str] = []
    if revision < home.revision:
        result = await session.execute(SELECT_PAGE, {"home_id": home.id, "revision": revision})
        rows = result.all()
        bodies = [body for _, body in rows]
        revision = rows[-1].revision if rows else revision
    metadata = PageMetadata(
        epoch=home.epoch, cursor=format_cursor(home, revision), has_more=revision < home.revision
    )
    return serialize_page(metadata, bodies)


def serialize_page(metadata: PageMetadata, bodies: list[str]) -> str:
    """Inserts the stored JSON as it is: it was validated when it was pushed."""
    return f'{metadata.model_dump_json().removesuffix("}")},"records":[{",".join(bodies)}]}}'
