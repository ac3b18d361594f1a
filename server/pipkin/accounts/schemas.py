import re
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, BeforeValidator, Field

from pipkin.accounts.rules import MAX_GOAL_JPY, STARTING_CASH_JPY, parse_nickname
from pipkin.core.schemas import Schema
from pipkin.core.text import NormalizedText, normalize_typed_text

GoalStatus = Literal["active", "reached", "expired"]


def strip_yen_formatting(value: object) -> object:
    """Turn a typed amount such as `¥１，２００，０００` into its digits."""
    return re.sub(r"[¥円,\s]", "", normalize_typed_text(value)) if isinstance(value, str) else value


class AccountRequest(Schema):
    nickname: Annotated[NormalizedText, AfterValidator(parse_nickname)]


class GoalRequest(Schema):
    amount_jpy: Annotated[
        int, Field(gt=STARTING_CASH_JPY, le=MAX_GOAL_JPY), BeforeValidator(strip_yen_formatting)
    ]
    target_date: date
    """A date after today in JST."""


class GoalResponse(Schema):
    amount_jpy: int
    target_date: date
    progress_percent: int
    status: GoalStatus
    reached_at: datetime | None
    """When cash first reached `amount_jpy`, if that was by `target_date`."""
