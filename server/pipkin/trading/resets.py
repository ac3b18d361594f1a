"""The daily reset of a user who can no longer trade."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.accounts.rules import STARTING_CASH_JPY
from pipkin.accounts.service import lock_profile
from pipkin.core.clock import get_jst_date, get_jst_midnight
from pipkin.market.service import list_latest_ticks
from pipkin.trading.errors import ResetBlockedError, ResetNotNeededError, ResetUsedTodayError
from pipkin.trading.models import BalanceReset, TradeRecord
from pipkin.trading.rules import BANKRUPTCY_THRESHOLD_JPY, calculate_margin
from pipkin.trading.schemas import ResetStatus
from pipkin.trading.service import Balance, get_balance


async def get_reset_status(
    session: AsyncSession, *, profile: Profile, balance: Balance, now: datetime
) -> ResetStatus:
    if not await _needs_reset(session, level=profile.level, balance=balance):
        return "not_needed"
    today_start = get_jst_midnight(get_jst_date(now))
    if await session.scalar(
        select(exists().where(BalanceReset.user_id == profile.id, BalanceReset.at >= today_start))
    ):
        return "used_today"
    return "blocked" if balance.open_predictions else "available"


async def _needs_reset(session: AsyncSession, *, level: int, balance: Balance) -> bool:
    if balance.total_assets_jpy < BANKRUPTCY_THRESHOLD_JPY:
        return True
    if balance.open_predictions:
        return False
    one_lot_margins = [
        calculate_margin(lots=1, price=tick.price, jpy_conversion_rate=tick.jpy_conversion_rate)
        for pair, tick in await list_latest_ticks(session)
        if pair.active and pair.unlock_level <= level
    ]
    return balance.cash_jpy < min(one_lot_margins, default=0)


async def reset_balance(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    profile = await lock_profile(session, user_id=user_id)
    balance = await get_balance(session, user_id=user_id)
    match await get_reset_status(session, profile=profile, balance=balance, now=now):
        case "not_needed":
            raise ResetNotNeededError
        case "blocked":
            raise ResetBlockedError
        case "used_today":
            raise ResetUsedTodayError

    record = await session.get_one(TradeRecord, user_id)
    record.entry_count += 1
    record.peak_cash_jpy = STARTING_CASH_JPY
    session.add(
        BalanceReset(
            user_id=user_id,
            record_index=record.entry_count,
            cash_before_jpy=profile.cash_jpy,
            cash_after_jpy=STARTING_CASH_JPY,
            at=now,
        )
    )
    profile.cash_jpy = STARTING_CASH_JPY
