from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pipkin.accounts.schemas import GoalResponse
from pipkin.core.schemas import Schema


class TradeRecordResponse(Schema):
    """The totals of settled predictions. Zero P/L is neither a win nor a loss."""

    trade_count: int
    win_count: int
    loss_count: int
    total_pnl_jpy: int


class ProfileResponse(Schema):
    id: UUID
    nickname: str
    level: int
    xp: int
    """The XP earned within `level`."""
    total_assets_jpy: int
    goal: GoalResponse | None
    record: TradeRecordResponse
    created_at: datetime
    follower_count: int
    following_count: int
    is_following: bool
    """Whether the viewer follows this profile."""
    is_blocked: bool
    """Whether the viewer blocks this profile."""


class AssetPoint(Schema):
    at: datetime
    amount_jpy: int


class TitleProgress(Schema):
    code: str
    value: int
    """The user's value of the title's metric, at most `target`."""
    target: int
    earned_at: datetime | None


class RealCostEstimate(Schema):
    trade_count: int
    total_pnl_jpy: int
    example_spread_pips: Decimal
    spread_cost_jpy: int
    """What `example_spread_pips` would have cost over all the trades, as a positive amount."""
    pnl_after_spread_jpy: int
    max_drawdown_percent: float
    """The largest fall of cash from a peak, as a positive percentage with one decimal."""
