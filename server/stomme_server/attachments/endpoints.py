from typing import Annotated

from fastapi import APIRouter, Path, UploadFile
from fastapi.responses import FileResponse

from stomme_server.attachments import service
from stomme_server.attachments.storage import StorageDependency
from stomme_server.database import SessionDependency
from stomme_server.errors import ErrorCode, describe_errors
from stomme_server.schemas import MAX_FILE_BYTES, SHA256_PATTERN
from stomme_server.settings import SettingsDependency
from stomme_server.shares.auth import TOKEN_ROUTE_ERRORS, AuthenticateBeforeBodyRoute, Caller

MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
FILE_MEDIA_TYPE = "application/octet-stream"
# The content is a user's, so no browser or proxy may interpret or keep it.
FILE_HEADERS = {
    "Content-Disposition": "attachment",
    "X-Content-Type-Options": "nosniff",
    "Cache-Control": "no-store",
}

Sha256Parameter = Annotated[
    str, Path(alias="id", pattern=SHA256_PATTERN, description="The SHA-256 of the file's content.")
]

router = APIRouter(
    prefix="/attachments", tags=["attachments"], route_class=AuthenticateBeforeBodyRoute
)


@router.put(
    "/{id}",
    status_code=204,
    max_body_size=MAX_FILE_BYTES + MAX_MULTIPART_OVERHEAD_BYTES,
    form_limits={"max_files": 1, "max_fields": 0},
    responses=describe_errors(
        *TOKEN_ROUTE_ERRORS,
        ErrorCode.MALFORMED_BODY,
        ErrorCode.FILE_QUOTA_EXCEEDED,
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.CHECKSUM_MISMATCH,
        ErrorCode.STORAGE_UNAVAILABLE,
    ),
)
async def upload_file(
    sha256: Sha256Parameter,
    file: UploadFile,
    caller: Caller,
    session: SessionDependency,
    settings: SettingsDependency,
) -> None:
    """Stores a file in the token's home. Idempotent. The part needs a file name, of any value."""
    await service.store_file(session, settings, caller.home_id, sha256, file)


@router.get(
    "/{id}",
    response_class=FileResponse,
    responses={
        200: {"content": {FILE_MEDIA_TYPE: {"schema": {"type": "string", "format": "binary"}}}},
        **describe_errors(*TOKEN_ROUTE_ERRORS, ErrorCode.NOT_FOUND),
    },
)
async def download_file(
    sha256: Sha256Parameter, caller: Caller, session: SessionDependency, storage: StorageDependency
) -> FileResponse:
    """Returns a file of the token's home. A file arrives after its record, so retry on 404."""
    path = await service.find_file(session, storage, caller.home_id, sha256)
    return FileResponse(path, media_type=FILE_MEDIA_TYPE, headers=FILE_HEADERS)
