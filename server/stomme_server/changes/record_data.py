"""The `data` of each record type, as in src/ledger/records.ts in the app. Amounts are in öre."""

from typing import Annotated, Literal

from pydantic import Field

from stomme_server.changes.fields import (
    Amount,
    CalendarDate,
    Condition,
    Count,
    Description,
    Name,
    PartKind,
    Percentage,
    RecognizedText,
    RecordId,
    UnsignedAmount,
    Year,
)
from stomme_server.schemas import MAX_FILE_BYTES, SHA256_PATTERN, RequestModel, Timestamp

MAX_OWNER_COUNT = 20
MAX_DISTINCT_ENTRY_COUNT = 200


class Owner(RequestModel):
    id: RecordId
    name: Name
    share_pct: Percentage
    deferred_gain: UnsignedAmount


class HomeData(RequestModel):
    name: Name
    type: Literal["house", "cottage", "flat"]
    purchase_date: CalendarDate | None
    purchase_price: UnsignedAmount | None
    purchase_costs: UnsignedAmount | None
    was_new_at_purchase: bool
    is_unqualified_association: bool
    property_designation: Name
    owners: Annotated[list[Owner], Field(min_length=1, max_length=MAX_OWNER_COUNT)]
    created_at: Timestamp


class TaxOverrides(RequestModel):
    year_threshold: UnsignedAmount | None
    repair_window_years: Annotated[int, Field(ge=0, le=100)] | None
    taxable_numerator: Annotated[int, Field(ge=0, le=1000)] | None
    taxable_denominator: Annotated[int, Field(ge=1, le=1000)] | None
    tax_rate_pct: Percentage | None
    deductible_loss_pct: Percentage | None


class SaleScenarioData(RequestModel):
    year: Year | None
    price: UnsignedAmount | None
    selling_costs: UnsignedAmount | None
    capital_contribution: UnsignedAmount
    repair_fund_at_sale: UnsignedAmount
    repair_fund_at_purchase: UnsignedAmount
    tax_overrides: TaxOverrides


class Payment(RequestModel):
    owner_id: RecordId
    amount: Amount


class EntryData(RequestModel):
    amount: Amount | None
    date: CalendarDate | None
    date_precision: Literal["day", "month", "year"]
    company_id: RecordId | None
    rot_amount: UnsignedAmount
    other_reduction_amount: UnsignedAmount
    excluded_amount: UnsignedAmount
    description: Description
    room_id: RecordId | None
    project_id: RecordId | None
    part_id: PartKind | None
    is_maintenance_only: bool
    deduction_class: Literal["improvement", "repair", "none", "unset"]
    replacement_cost: UnsignedAmount | None
    condition_at_purchase: Condition | None
    condition_at_sale: Condition | None
    is_superseded: bool
    refund_of_entry_id: RecordId | None
    payments: Annotated[list[Payment], Field(max_length=MAX_OWNER_COUNT)]
    distinct_entry_ids: Annotated[list[RecordId], Field(max_length=MAX_DISTINCT_ENTRY_COUNT)]
    import_batch_id: RecordId | None
    import_key: Name | None
    imported_text: Description
    recognized_text: RecognizedText
    is_purged: bool
    created_at: Timestamp


class AttachmentData(RequestModel):
    purpose: Literal["entry", "purchaseCosts", "sellingCosts"]
    entry_id: RecordId | None
    kind: Literal["photo", "pdf"]
    sha256: Annotated[str, Field(pattern=SHA256_PATTERN)]
    byte_count: Annotated[int, Field(ge=0, le=MAX_FILE_BYTES)]
    original_name: Name
    sort_index: Count
    created_at: Timestamp


class CompanyData(RequestModel):
    name: Name
    phone: Name | None
    org_number: Name | None
    import_batch_id: RecordId | None


class RoomData(RequestModel):
    name: Name
    import_batch_id: RecordId | None


class ProjectData(RequestModel):
    name: Name
    budget: UnsignedAmount | None
    year: Year | None
    state: Literal["planned", "ongoing", "done"]
    import_batch_id: RecordId | None


class PaintRecordData(RequestModel):
    room_id: RecordId
    entry_id: RecordId | None
    colour_code: Name
    brand: Name
    gloss: Annotated[int, Field(ge=0, le=100)] | None
    surface: Name


class BuildingPartData(RequestModel):
    manual_done_year: Year | None
    typical_life_years: Annotated[int, Field(ge=1, le=500)]


class ImportBatchData(RequestModel):
    source: Literal["csv", "xlsx", "numbers", "pdf", "image"]
    file_name: Name
    added_count: Count
    skipped_count: Count
    flagged_count: Count
    created_at: Timestamp
    undone_at: Timestamp | None
