"""One version of a record, as `LedgerRecord` in the app.

Fixed ids are patterns and not literals, so that the generated TypeScript type is `string`.
"""

from typing import Annotated, Literal, get_args

from pydantic import Field
from typing_extensions import TypeAliasType

from stomme_server.changes import record_data
from stomme_server.changes.fields import ChangeId, PartKind, RecordId
from stomme_server.schemas import RequestModel, Timestamp

SCHEMA_VERSION = 1


class RecordBase(RequestModel):
    id: RecordId
    updated_at: Timestamp
    change_id: ChangeId
    deleted_at: Timestamp | None
    schema_version: Annotated[int, Field(ge=1, le=SCHEMA_VERSION)]


class HomeRecord(RecordBase):
    type: Literal["home"]
    id: Annotated[str, Field(pattern=r"^home$")]
    data: record_data.HomeData


class SaleScenarioRecord(RecordBase):
    type: Literal["saleScenario"]
    id: Annotated[str, Field(pattern=r"^saleScenario$")]
    data: record_data.SaleScenarioData


class CompanyRecord(RecordBase):
    type: Literal["company"]
    data: record_data.CompanyData


class RoomRecord(RecordBase):
    type: Literal["room"]
    data: record_data.RoomData


class ProjectRecord(RecordBase):
    type: Literal["project"]
    data: record_data.ProjectData


class BuildingPartRecord(RecordBase):
    type: Literal["buildingPart"]
    id: Annotated[str, Field(pattern=f"^({'|'.join(get_args(PartKind))})$")]
    data: record_data.BuildingPartData


class ImportBatchRecord(RecordBase):
    type: Literal["importBatch"]
    data: record_data.ImportBatchData


class EntryRecord(RecordBase):
    type: Literal["entry"]
    data: record_data.EntryData


class AttachmentRecord(RecordBase):
    type: Literal["attachment"]
    data: record_data.AttachmentData


class PaintRecord(RecordBase):
    type: Literal["paintRecord"]
    data: record_data.PaintRecordData


LedgerRecord = TypeAliasType(
    "LedgerRecord",
    Annotated[
        HomeRecord
        | SaleScenarioRecord
        | CompanyRecord
        | RoomRecord
        | ProjectRecord
        | BuildingPartRecord
        | ImportBatchRecord
        | EntryRecord
        | AttachmentRecord
        | PaintRecord,
        Field(discriminator="type"),
    ],
)
