from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from stomme_server.changes.bulk import (
    RecordKey,
    StoredVersion,
    delete_versions,
    insert_records,
    read_versions,
)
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

APPLIED = AcceptedRecord(status="applied")
UNCHANGED = AcceptedRecord(status="unchanged")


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
        if not isinstance(record, ValidRecord):
            results.append(record)
            continue
        key = (record.type, record.id)
        if is_newer(record, winners.get(key) or stored.get(key)):
            winners[key] = record
            results.append(APPLIED)
        else:
            results.append(UNCHANGED)

    replaced = [stored[key] for key in winners if key in stored]
    update_usage(home, settings, winners.values(), replaced)
    if replaced:
        await delete_versions(session, replaced)
    if winners:
        await insert_records(session, home, winners.values())
    await session.commit()
    return PushResponse(epoch=home.epoch, results=results)


def update_usage(
    home: Home,
    settings: Settings,
    written: Collection[ValidRecord],
    replaced: Collection[StoredVersion],
) -> None:
    """Raises if the write grows the home past a quota. A full home can still shrink."""
    added_count = len(written) - len(replaced)
    added_bytes = sum(len(record.body.encode()) for record in written) - sum(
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
