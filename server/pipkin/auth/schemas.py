import re
from typing import Annotated
from uuid import UUID

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator

from pipkin.auth.rules import CODE_LENGTH
from pipkin.core.schemas import Schema
from pipkin.core.text import NormalizedText

MAX_EMAIL_LENGTH = 254


def parse_email(text: str) -> str:
    if len(text) > MAX_EMAIL_LENGTH:
        raise ValueError(f"must have at most {MAX_EMAIL_LENGTH} characters")
    try:
        address = validate_email(text, check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        raise ValueError("must be an e-mail address") from None
    return f"{address.ascii_local_part}@{address.ascii_domain}".lower()


def parse_login_code(text: str) -> str:
    digits = re.sub(r"[\s-]", "", text)
    if not (len(digits) == CODE_LENGTH and digits.isascii() and digits.isdigit()):
        raise ValueError(f"must have {CODE_LENGTH} digits")
    return digits


Email = Annotated[NormalizedText, AfterValidator(parse_email)]


class LoginCodeRequest(Schema):
    email: Email


class LoginCodeResponse(Schema):
    resend_after_seconds: int


class VerificationRequest(Schema):
    email: Email
    code: Annotated[NormalizedText, AfterValidator(parse_login_code)]


class SessionResponse(Schema):
    token: str
    user_id: UUID
    has_profile: bool
