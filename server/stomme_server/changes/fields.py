"""The field types of src/ledger/records.ts in the app."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, GetPydanticSchema
from pydantic_core import core_schema

from stomme_server.schemas import MAX_SAFE_INTEGER

MAX_AMOUNT = 100_000_000_000


def define_text(max_length: int) -> GetPydanticSchema:
    """Limits the length like `Field(max_length=...)`, but accepts unpaired surrogates.

    JavaScript produces one when it truncates a string in the middle of an emoji.
    """

    def validate_text(value: object) -> str:
        if not isinstance(value, str) or len(value) > max_length:
            raise ValueError(f"Expected a string of at most {max_length} characters")
        return value

    return GetPydanticSchema(
        lambda _type, _handler: core_schema.no_info_plain_validator_function(validate_text),
        lambda _schema, _handler: {"type": "string", "maxLength": max_length},
    )


def check_day_exists(text: str) -> str:
    date.fromisoformat(text)
    return text


RecordId = Annotated[str, Field(pattern=r"^[A-Za-z0-9_-]{1,64}$")]
ChangeId = Annotated[str, Field(pattern=r"^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$")]
Name = Annotated[str, define_text(200)]
Description = Annotated[str, define_text(2_000)]
RecognizedText = Annotated[str, define_text(20_000)]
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
