from datetime import datetime
from uuid import UUID

from pipkin.accounts.schemas import GoalResponse
from pipkin.core.schemas import Schema
from pipkin.trading.schemas import PredictionResponse, ResetStatus


class AccountResponse(Schema):
    """The signed-in user's own state, at `server_time`."""

    id: UUID
    nickname: str
    level: int
    xp: int
    """The XP earned within `level`."""
    stamina: int
    next_stamina_at: datetime | None
    """Null while stamina is full."""
    cash_jpy: int
    available_cash_jpy: int
    total_assets_jpy: int
    weekly_pnl_jpy: int
    goal: GoalResponse | None
    open_predictions: list[PredictionResponse]
    reset_status: ResetStatus
    next_reset_at: datetime | None
    """Set while `reset_status` is `used_today`."""
    server_time: datetime
