from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.goals import describe_goal
from pipkin.accounts.service import create_profile, get_profile, get_stamina
from pipkin.core.clock import get_jst_date, get_jst_midnight
from pipkin.profiles.account.schemas import AccountResponse
from pipkin.trading.records import create_trade_record
from pipkin.trading.resets import get_reset_status
from pipkin.trading.schemas import PredictionResponse
from pipkin.trading.service import get_balance, get_weekly_pnl


async def create_account(
    session: AsyncSession, *, user_id: UUID, nickname: str, now: datetime
) -> None:
    await create_profile(session, user_id=user_id, nickname=nickname, now=now)
    await create_trade_record(session, user_id=user_id)


async def get_account(session: AsyncSession, *, user_id: UUID, now: datetime) -> AccountResponse:
    profile = await get_profile(session, user_id=user_id)
    balance = await get_balance(session, user_id=user_id)
    stamina = get_stamina(profile, now)
    reset_status = await get_reset_status(session, profile=profile, balance=balance, now=now)
    next_midnight = get_jst_midnight(get_jst_date(now) + timedelta(days=1))
    return AccountResponse(
        id=profile.id,
        nickname=profile.nickname,
        level=profile.level,
        xp=profile.xp,
        stamina=stamina.points,
        next_stamina_at=stamina.next_point_at,
        cash_jpy=balance.cash_jpy,
        available_cash_jpy=balance.available_cash_jpy,
        total_assets_jpy=balance.total_assets_jpy,
        weekly_pnl_jpy=await get_weekly_pnl(session, user_id=user_id, now=now),
        goal=describe_goal(profile, total_assets_jpy=balance.total_assets_jpy, now=now),
        open_predictions=list(map(PredictionResponse.model_validate, balance.open_predictions)),
        reset_status=reset_status,
        next_reset_at=next_midnight if reset_status == "used_today" else None,
        server_time=now,
    )
