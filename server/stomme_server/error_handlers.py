"""Gives every failure the body `{code, message}`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stomme_server.errors import (
    STATUS_BY_CODE,
    ApiError,
    ErrorCode,
    ErrorResponse,
    format_validation_errors,
)

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {
    400: ErrorCode.MALFORMED_BODY,
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}
RETRY_HEADERS = {"Retry-After": "5"}


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), STATUS_BY_CODE[error.code], error.headers)


class BodyLimitErrorMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which bypasses exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_413(message):
                is_replaced = True
                error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, "The request body is too large.")
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)


def is_plain_text_413(message: Message) -> bool:
    if message.get("status") != 413:
        return False
    return Headers(raw=message["headers"])["content-type"].startswith("text/plain")


def install_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitErrorMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return create_error_response(error)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a full disk during form parsing as a 400, which no client would retry.
        if isinstance(error.__cause__, OSError):
            return await handle_storage_error(request, error.__cause__)
        code = CODE_BY_FRAMEWORK_STATUS[error.status_code]
        return create_error_response(ApiError(code, error.detail, error.headers))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        message = format_validation_errors(error.errors())
        return create_error_response(ApiError(ErrorCode.INVALID_REQUEST, message))

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.InterfaceError)
    @app.exception_handler(exc.InternalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_error(_: Request, error: exc.SQLAlchemyError) -> JSONResponse:
        logger.error("The database is unavailable: %s", error)
        return create_error_response(
            ApiError(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.", RETRY_HEADERS)
        )

    @app.exception_handler(OSError)
    async def handle_storage_error(_: Request, error: OSError) -> JSONResponse:
        logger.error("File storage is unavailable: %s", error)
        return create_error_response(
            ApiError(ErrorCode.STORAGE_UNAVAILABLE, "File storage is unavailable.", RETRY_HEADERS)
        )
