"""Renders every failure as an `ErrorResponse`."""

import logging
from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import SQLAlchemyError
from starlette.exceptions import HTTPException

from pipkin.core.database import is_connection_failure
from pipkin.core.errors import ApiError, ErrorResponse, InvalidFieldError

logger = logging.getLogger(__name__)


def render_api_error(error: ApiError) -> JSONResponse:
    retry_after_seconds = error.response.retry_after_seconds
    headers = {"Retry-After": str(retry_after_seconds)} if retry_after_seconds else None
    return _render_error(error.status_code, error.response, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return render_api_error(error)

    # FastAPI's own handler echoes the input, and fails on NaN and lone surrogates.
    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_names = [part for part in first_error["loc"] if isinstance(part, str)]
        reason = first_error["msg"].removeprefix("Value error, ")
        return render_api_error(InvalidFieldError(field_names[-1], reason))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        body = ErrorResponse(code=HTTPStatus(error.status_code).name.lower(), message=error.detail)
        return _render_error(error.status_code, body, error.headers)

    @app.exception_handler(OSError)
    @app.exception_handler(SQLAlchemyError)
    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        if not is_connection_failure(error):
            raise error
        logger.warning("The database is unavailable: %r", error)
        body = ErrorResponse(code="service_unavailable", message="The database is unavailable.")
        return _render_error(503, body)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> JSONResponse:
        body = ErrorResponse(code="internal_error", message="The request failed on the server.")
        return _render_error(500, body)


def _render_error(
    status_code: int, body: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", exclude_none=True), status_code, headers)
