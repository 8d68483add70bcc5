from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# JavaScript's Number.MAX_SAFE_INTEGER.
MAX_SAFE_INTEGER = 2**53 - 1
MAX_FILE_BYTES = 25 * 1024 * 1024
SHA256_PATTERN = r"^[0-9a-f]{64}$"

Timestamp = Annotated[
    int, Field(ge=0, le=MAX_SAFE_INTEGER, description="Milliseconds since the Unix epoch.")
]


class RequestModel(BaseModel):
    """Accepts camelCase keys only, converts no types and refuses unknown keys."""

    model_config = ConfigDict(alias_generator=to_camel, strict=True, extra="forbid")


class ResponseModel(BaseModel):
    """Is constructed with snake_case names and serialized with camelCase keys."""

    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, serialize_by_alias=True
    )
