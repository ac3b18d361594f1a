"""A user's trade record: ended predictions and resets."""

from operator import attrgetter
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.errors import ProfileNotFoundError
from pipkin.core.pagination import PAGE_QUERY_LIMIT, Page, build_page
from pipkin.trading.models import BalanceReset, Prediction, TradeRecord
from pipkin.trading.schemas import PredictionResponse, RecordEntry, ResetResponse


async def create_trade_record(session: AsyncSession, *, user_id: UUID) -> None:
    await session.execute(insert(TradeRecord).values(user_id=user_id).on_conflict_do_nothing())


async def get_trade_record(session: AsyncSession, *, user_id: UUID) -> TradeRecord:
    record = await session.get(TradeRecord, user_id)
    if record is None:
        raise ProfileNotFoundError
    return record


async def list_record_entries(
    session: AsyncSession, *, user_id: UUID, cursor: int | None
) -> Page[RecordEntry]:
    """Return a page of the record, newest first."""
    record = await get_trade_record(session, user_id=user_id)
    last_index = record.entry_count if cursor is None else min(record.entry_count, cursor - 1)
    first_index = last_index - PAGE_QUERY_LIMIT + 1
    predictions = await session.scalars(
        select(Prediction).where(
            Prediction.user_id == user_id, Prediction.record_index.between(first_index, last_index)
        )
    )
    resets = await session.scalars(
        select(BalanceReset).where(
            BalanceReset.user_id == user_id,
            BalanceReset.record_index.between(first_index, last_index),
        )
    )
    entries: list[RecordEntry] = [
        *map(PredictionResponse.model_validate, predictions),
        *map(ResetResponse.model_validate, resets),
    ]
    entries.sort(key=attrgetter("record_index"), reverse=True)
    return build_page(entries, attrgetter("record_index"))
