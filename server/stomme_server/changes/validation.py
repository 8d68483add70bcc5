from typing import NamedTuple

import orjson
from pydantic import TypeAdapter, ValidationError

from stomme_server.changes.records import SCHEMA_VERSION, LedgerRecord
from stomme_server.changes.schemas import RejectedRecord, RejectionCode
from stomme_server.errors import format_validation_errors

RECORD_ADAPTER: TypeAdapter[LedgerRecord] = TypeAdapter(LedgerRecord)


class ValidRecord(NamedTuple):
    """The fields are columns of `Record`."""

    type: str
    id: str
    updated_at: int
    change_id: str
    file_sha256: str | None
    body: str


def reject_record(code: RejectionCode, message: str) -> RejectedRecord:
    return RejectedRecord(status="rejected", code=code, message=message)


def has_newer_schema(value: object) -> bool:
    schema_version = value.get("schemaVersion") if isinstance(value, dict) else None
    return isinstance(schema_version, int) and schema_version > SCHEMA_VERSION


def validate_record(value: object) -> ValidRecord | RejectedRecord:
    """`value` is any parsed JSON. A valid record's `body` is `value` itself, not a conversion."""
    if has_newer_schema(value):
        return reject_record(
            RejectionCode.UNSUPPORTED_SCHEMA_VERSION,
            f"The highest supported schemaVersion is {SCHEMA_VERSION}.",
        )
    try:
        record = RECORD_ADAPTER.validate_python(value)
    except ValidationError as error:
        return reject_record(RejectionCode.INVALID_RECORD, format_validation_errors(error.errors()))

    is_live = record.deleted_at is None
    if record.type == "home" and not is_live:
        return reject_record(
            RejectionCode.HOME_TOMBSTONE, "Only DELETE /homes/{id} deletes a home."
        )
    return ValidRecord(
        type=record.type,
        id=record.id,
        updated_at=record.updated_at,
        change_id=record.change_id,
        file_sha256=record.data.sha256 if record.type == "attachment" and is_live else None,
        body=orjson.dumps(value).decode(),
    )
