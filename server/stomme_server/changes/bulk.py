"""Reads and writes a batch of records with one statement each. The caller holds the home's lock.

Each column is one array parameter. The statements bypass SQLAlchemy's compiler to use psycopg's
binary placeholder `b`: escaping JSON for a text-format array is ten times slower than the insert.
"""

from collections.abc import Collection, Iterable, Sequence
from typing import Any, NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.changes.validation import ValidRecord
from stomme_server.homes.models import Home

# LIMIT makes PostgreSQL look up each key. As a plain join, it may scan all of the home's records.
SELECT_VERSIONS = """
    SELECT batch.type, batch.id, stored.*
    FROM unnest(%(type)b::text[], %(id)b::text[]) AS batch (type, id),
    LATERAL (
        SELECT updated_at, change_id, ctid::text, octet_length(body) FROM records
        WHERE home_id = %(home_id)s AND type = batch.type AND id = batch.id LIMIT 1
    ) AS stored
"""
# By key, PostgreSQL scans the whole home until it has statistics for it, and an upsert takes a
# tenth longer than DELETE and INSERT. Under the home's lock, a row keeps its ctid.
DELETE_RECORDS = "DELETE FROM records WHERE ctid = ANY(%(ctid)b::text[]::tid[])"
INSERT_RECORDS = """
    INSERT INTO records (home_id, type, id, updated_at, change_id, file_sha256, body, revision)
    SELECT %(home_id)s, type, id, updated_at, change_id, file_sha256, body, %(revision)s + number
    FROM unnest(
        %(type)b::text[], %(id)b::text[], %(updated_at)b::bigint[],
        %(change_id)b::text[], %(file_sha256)s::text[], %(body)b::text[]
    ) WITH ORDINALITY AS batch (type, id, updated_at, change_id, file_sha256, body, number)
"""

RecordKey = tuple[str, str]


class StoredVersion(NamedTuple):
    updated_at: int
    change_id: str
    ctid: str
    byte_count: int


async def read_versions(
    session: AsyncSession, home: Home, records: Collection[ValidRecord]
) -> dict[RecordKey, StoredVersion]:
    """Returns the stored versions of `records` by type and id."""
    connection = await session.connection()
    rows: Iterable[Sequence[Any]] = await connection.exec_driver_sql(
        SELECT_VERSIONS,
        {
            "home_id": home.id,
            "type": [record.type for record in records],
            "id": [record.id for record in records],
        },
    )
    return {(row[0], row[1]): StoredVersion(*row[2:]) for row in rows}


async def delete_versions(session: AsyncSession, versions: Collection[StoredVersion]) -> None:
    """`versions` must come from `read_versions` in the same transaction."""
    connection = await session.connection()
    await connection.exec_driver_sql(
        DELETE_RECORDS, {"ctid": [version.ctid for version in versions]}
    )


async def insert_records(
    session: AsyncSession, home: Home, records: Collection[ValidRecord]
) -> None:
    """Gives each of `records` the home's next revision."""
    columns = {name: [getattr(record, name) for record in records] for name in ValidRecord._fields}
    connection = await session.connection()
    await connection.exec_driver_sql(
        INSERT_RECORDS, {"home_id": home.id, "revision": home.revision, **columns}
    )
    home.revision += len(records)
