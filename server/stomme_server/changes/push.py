from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.changes.schemas import (
    MAX_BATCH_RECORD_COUNT,
    AcceptedRecord,
    PushResponse,
    RejectedRecord,
)
from stomme_server.changes.validation import ValidRecord, validate_record
from stomme_server.errors import ApiError, ErrorCode
from stomme_server.homes.models import Home
from stomme_server.homes.service import lock_home
from stomme_server.settings import Settings

RecordKey = tuple[str, str]

APPLIED = AcceptedRecord(status="applied")
UNCHANGED = AcceptedRecord(status="unchanged")

# Both statements take one array per column, so their text is the same for every batch size.
SELECT_VERSIONS = text("""
    SELECT type, id, updated_at, change_id, octet_length(body)
    FROM unnest(CAST(:type AS text[]), CAST(:id AS text[])) AS batch (type, id)
    JOIN records USING (type, id)
    WHERE home_id = :home_id
""")
UPSERT_RECORDS = text("""
    INSERT INTO records (home_id, type, id, updated_at, change_id, file_sha256, body, revision)
    SELECT :home_id, type, id, updated_at, change_id, file_sha256, body, :revision + position
    FROM unnest(
        CAST(:type AS text[]), CAST(:id AS text[]), CAST(:updated_at AS bigint[]),
        CAST(:change_id AS text[]), CAST(:file_sha256 AS text[]), CAST(:body AS text[])
    ) WITH ORDINALITY AS batch (type, id, updated_at, change_id, file_sha256, body, position)
    ON CONFLICT (home_id, type, id) DO UPDATE SET
        updated_at = excluded.updated_at, change_id = excluded.change_id,
        file_sha256 = excluded.file_sha256, body = excluded.body, revision = excluded.revision
""")


class StoredVersion(NamedTuple):
    updated_at: int
    change_id: str
    byte_count: int


def is_newer(record: ValidRecord, other: ValidRecord | StoredVersion | None) -> bool:
    """Last writer wins. Python compares by code point, as the app does; a collation might not."""
    if other is None:
        return True
    return (record.updated_at, record.change_id) > (other.updated_at, other.change_id)


async def push_records(
    session: AsyncSession, settings: Settings, home_id: UUID, values: Sequence[object]
) -> PushResponse:
    if len(values) > MAX_BATCH_RECORD_COUNT:
        raise ApiError(
            ErrorCode.TOO_MANY_RECORDS,
            f"The batch has {len(values)} records; the limit is {MAX_BATCH_RECORD_COUNT}.",
        )
    records = [validate_record(value) for value in values]

    # Revisions are assigned and committed under this lock, so they become visible in order and
    # a reader's cursor never passes a record that commits later.
    home = await lock_home(session, home_id)
    stored = await read_versions(
        session, home, [record for record in records if isinstance(record, ValidRecord)]
    )
    winners: dict[RecordKey, ValidRecord] = {}
    results: list[AcceptedRecord | RejectedRecord] = []
    for record in records:
        if isinstance(record, RejectedRecord):
            results.append(record)
            continue
        key = (record.type, record.id)
        if is_newer(record, winners.get(key) or stored.get(key)):
            winners[key] = record
            results.append(APPLIED)
        else:
            results.append(UNCHANGED)

    if winners:
        replaced = [stored[key] for key in winners if key in stored]
        update_usage(home, settings, winners.values(), replaced)
        await write_records(session, home, winners.values())
    await session.commit()
    return PushResponse(epoch=home.epoch, results=results)


async def read_versions(
    session: AsyncSession, home: Home, records: Sequence[ValidRecord]
) -> dict[RecordKey, StoredVersion]:
    rows = await session.execute(
        SELECT_VERSIONS,
        {
            "home_id": home.id,
            "type": [record.type for record in records],
            "id": [record.id for record in records],
        },
    )
    return {
        (record_type, record_id): StoredVersion(*version)
        for record_type, record_id, *version in rows
    }


def update_usage(
    home: Home,
    settings: Settings,
    written: Collection[ValidRecord],
    replaced: Collection[StoredVersion],
) -> None:
    """Raises if the write grows the home past a quota. A full home can still shrink."""
    added_count = len(written) - len(replaced)
    added_bytes = sum(len(record.body) for record in written) - sum(
        version.byte_count for version in replaced
    )
    home.record_count += added_count
    home.record_byte_count += added_bytes
    if (added_count > 0 and home.record_count > settings.max_records_per_home) or (
        added_bytes > 0 and home.record_byte_count > settings.max_record_bytes_per_home
    ):
        raise ApiError(
            ErrorCode.RECORD_QUOTA_EXCEEDED,
            f"A home holds at most {settings.max_records_per_home} records "
            f"of {settings.max_record_bytes_per_home} bytes in total.",
        )


async def write_records(
    session: AsyncSession, home: Home, records: Collection[ValidRecord]
) -> None:
    columns = dict(zip(ValidRecord._fields, map(list, zip(*records, strict=True)), strict=True))
    parameters = {"home_id": home.id, "revision": home.revision, **columns}
    home.revision += len(records)
    await session.execute(UPSERT_RECORDS, parameters)
