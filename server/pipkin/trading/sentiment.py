"""The share of each pair's open predictions that are Up."""

from collections.abc import Sequence

from sqlalchemy import delete, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.market.models import Pair
from pipkin.trading.models import IS_OPEN, PairSentiment, Prediction
from pipkin.trading.rules import MIN_SENTIMENT_USER_COUNT, Direction


async def refresh_sentiments(session: AsyncSession) -> None:
    """Pairs with few users are left out, because their share would reveal open predictions."""
    user_count = func.count(Prediction.user_id.distinct())
    up_count = func.count().filter(Prediction.direction == Direction.UP)
    await session.execute(delete(PairSentiment))
    await session.execute(
        insert(PairSentiment).from_select(
            ["pair_code", "user_count", "up_percent"],
            select(Prediction.pair_code, user_count, func.round(100 * up_count / func.count()))
            .where(IS_OPEN)
            .group_by(Prediction.pair_code)
            .having(user_count >= MIN_SENTIMENT_USER_COUNT),
        )
    )


async def list_sentiments(session: AsyncSession) -> Sequence[PairSentiment]:
    return (await session.scalars(select(PairSentiment).join(Pair).where(Pair.active))).all()
