"""The field types of src/ledger/records.ts in the app."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from stomme_server.schemas import MAX_SAFE_INTEGER

MAX_AMOUNT = 100_000_000_000


def check_day_exists(text: str) -> str:
    date.fromisoformat(text)
    return text


RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
ChangeId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Name = Annotated[str, Field(max_length=200)]
Description = Annotated[str, Field(max_length=2_000)]
RecognizedText = Annotated[str, Field(max_length=20_000)]
Amount = Annotated[int, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT)]
UnsignedAmount = Annotated[int, Field(ge=0, le=MAX_AMOUNT)]
Count = Annotated[int, Field(ge=0, le=MAX_SAFE_INTEGER)]
Year = Annotated[int, Field(ge=1000, le=9999)]
Condition = Annotated[int, Field(ge=0, le=5)]
Percentage = Annotated[float, Field(ge=0, le=100, allow_inf_nan=False)]
CalendarDate = Annotated[
    str, Field(pattern=r"^[1-9][0-9]{3}-[0-9]{2}-[0-9]{2}$"), AfterValidator(check_day_exists)
]
PartKind = Literal["roof", "facade", "windows", "drainage", "heating", "electrics"]
