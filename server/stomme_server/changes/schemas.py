from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from stomme_server.changes.records import LedgerRecord
from stomme_server.schemas import RequestModel, ResponseModel
from stomme_server.settings import MEBIBYTE

# Both limits apply to a pushed batch and to a pulled page.
MAX_BATCH_RECORD_COUNT = 1000
MAX_BATCH_BYTES = 5 * MEBIBYTE

Epoch = Annotated[
    UUID,
    Field(
        description="Changes when the server is restored. The client then sends everything again."
    ),
]


class PushRequest(RequestModel):
    # Each record is validated separately, so that an invalid one does not fail the request.
    records: list[SkipValidation[LedgerRecord]] = Field(
        json_schema_extra={"maxItems": MAX_BATCH_RECORD_COUNT}
    )


class AcceptedRecord(ResponseModel):
    status: Literal["applied", "unchanged"] = Field(
        description="`unchanged` means that the server has this version or a newer one."
    )


class RejectionCode(StrEnum):
    INVALID_RECORD = "invalid_record"
    UNSUPPORTED_SCHEMA_VERSION = "unsupported_schema_version"
    HOME_TOMBSTONE = "home_tombstone"


class RejectedRecord(ResponseModel):
    status: Literal["rejected"]
    code: RejectionCode
    message: str


class PushResponse(ResponseModel):
    epoch: Epoch
    results: list[AcceptedRecord | RejectedRecord] = Field(
        description="One result for each record, in the order of the request."
    )


class PageMetadata(ResponseModel):
    epoch: Epoch
    cursor: str = Field(description="The `since` of the next request. Opaque.")
    has_more: bool


class ChangePage(PageMetadata):
    records: list[LedgerRecord]
