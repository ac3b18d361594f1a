"""A user's cash over time, sampled from the trade record."""

from sqlalchemy import select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.accounts.rules import STARTING_CASH_JPY
from pipkin.profiles.public.schemas import AssetPoint
from pipkin.trading.models import BalanceReset, Prediction
from pipkin.trading.records import get_trade_record

MAX_POINT_COUNT = 60


async def list_asset_points(session: AsyncSession, *, profile: Profile) -> list[AssetPoint]:
    record = await get_trade_record(session, user_id=profile.id)
    indexes = _sample_record_indexes(record.entry_count, max_count=MAX_POINT_COUNT - 1)
    entries = union_all(
        select(Prediction.record_index, Prediction.exit_at, Prediction.cash_after_jpy).where(
            Prediction.user_id == profile.id, Prediction.record_index.in_(indexes)
        ),
        select(BalanceReset.record_index, BalanceReset.at, BalanceReset.cash_after_jpy).where(
            BalanceReset.user_id == profile.id, BalanceReset.record_index.in_(indexes)
        ),
    ).subquery()
    rows = await session.execute(select(entries).order_by(entries.c.record_index))
    return [
        AssetPoint(at=profile.created_at, amount_jpy=STARTING_CASH_JPY),
        *(AssetPoint(at=at, amount_jpy=cash_jpy) for _, at, cash_jpy in rows),
    ]


def _sample_record_indexes(entry_count: int, *, max_count: int) -> list[int]:
    """Return evenly spaced indexes from 1 to `entry_count`, which is always the last."""
    sample_count = min(entry_count, max_count)
    return [step * entry_count // sample_count for step in range(1, sample_count + 1)]
