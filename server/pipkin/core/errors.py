"""The base of the errors that the API reports as `{code, message}`."""

from decimal import Decimal
from typing import ClassVar

from pydantic import BaseModel


class ErrorResponse(BaseModel):
    """`code` is stable and `message` is for developers. Other fields depend on `code`."""

    code: str
    message: str
    field: str | None = None
    retry_after_seconds: int | None = None
    remaining_attempt_count: int | None = None
    price: Decimal | None = None


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, **details: str | int | Decimal) -> None:
        """`details` holds optional fields of `ErrorResponse`."""
        super().__init__(message)
        self.response = ErrorResponse.model_validate(
            {"code": self.code, "message": message, **details}
        )


class InvalidFieldError(ApiError):
    status_code = 422
    code = "invalid_field"

    def __init__(self, field: str, reason: str) -> None:
        super().__init__(f"{field}: {reason}", field=field)
