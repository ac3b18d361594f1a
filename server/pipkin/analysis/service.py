from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.analysis.rules import MAX_ANALYZED_TRADE_COUNT, SettledTrade, analyze_trades
from pipkin.analysis.schemas import AnalysisResponse
from pipkin.market.models import Pair
from pipkin.trading.models import Prediction, PredictionStatus


async def get_analysis(session: AsyncSession, *, profile: Profile) -> AnalysisResponse:
    rows = await session.execute(
        select(Prediction.pair_code, Prediction.lots, Prediction.pnl_jpy, Prediction.closed_early)
        .where(Prediction.user_id == profile.id, Prediction.status == PredictionStatus.SETTLED)
        .order_by(Prediction.record_index.desc())
        .limit(MAX_ANALYZED_TRADE_COUNT)
    )
    trades = [SettledTrade(**row) for row in rows.mappings()]
    tradable_pair_codes = await session.scalars(
        select(Pair.code).where(Pair.active, Pair.unlock_level <= profile.level)
    )
    return analyze_trades(trades, tradable_pair_codes=set(tradable_pair_codes))
