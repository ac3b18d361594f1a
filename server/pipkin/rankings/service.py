"""Refreshes the ranking snapshots.

Every row lock is taken with SKIP LOCKED. Only an account deletion holds a conflicting one, so a
refresh never waits for a deletion and the two cannot deadlock.
"""

from datetime import datetime

from sqlalchemy import Subquery, func, insert, literal, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.auth.models import User
from pipkin.rankings.amounts import select_total_assets, select_weekly_pnl
from pipkin.rankings.models import RankingEntry, RankingKind, RankingSnapshot

LISTED_USER_COUNT = 100


async def refresh_rankings(session: AsyncSession, *, now: datetime) -> None:
    amounts_by_kind = {
        RankingKind.ASSETS: await select_total_assets(session),
        RankingKind.WEEKLY: select_weekly_pnl(now),
    }
    for kind, amounts in amounts_by_kind.items():
        await _insert_missing_entries(session, kind)
        await _update_changed_entries(session, kind, _select_ranks(amounts))
        ranked_user_count = await session.scalar(
            select(func.count(RankingEntry.rank)).where(RankingEntry.kind == kind)
        )
        await session.merge(
            RankingSnapshot(kind=kind, refreshed_at=now, ranked_user_count=ranked_user_count)
        )


def _select_ranks(amounts: Subquery) -> Subquery:
    highest_first = amounts.c.amount_jpy.desc()
    return (
        select(
            amounts,
            func.rank().over(order_by=highest_first).label("rank"),
            func.row_number().over(order_by=(highest_first, amounts.c.user_id)).label("row_number"),
        )
        .where(amounts.c.user_id.not_in(select(User.id).where(User.suspended)))
        .subquery()
    )


async def _insert_missing_entries(session: AsyncSession, kind: RankingKind) -> None:
    # NOT EXISTS would get a quadratic plan while the table's statistics say that it is empty.
    missing_ids = select(Profile.id).except_(select(RankingEntry.user_id).filter_by(kind=kind))
    await session.execute(
        insert(RankingEntry).from_select(
            ["user_id", "kind"],
            select(Profile.id, literal(kind, RankingEntry.kind.type))
            .where(Profile.id.in_(missing_ids))
            .with_for_update(read=True, key_share=True, skip_locked=True),
        )
    )


async def _update_changed_entries(
    session: AsyncSession, kind: RankingKind, ranks: Subquery
) -> None:
    is_listed = (ranks.c.row_number <= LISTED_USER_COUNT).is_(True).label("is_listed")
    old_values = (RankingEntry.rank, RankingEntry.amount_jpy, RankingEntry.is_listed)
    new_values = (ranks.c.rank, ranks.c.amount_jpy, is_listed)
    changes = (
        select(RankingEntry.user_id, *new_values)
        .outerjoin(ranks, ranks.c.user_id == RankingEntry.user_id)
        .where(RankingEntry.kind == kind, tuple_(*old_values).is_distinct_from(tuple_(*new_values)))
        .with_for_update(of=RankingEntry, key_share=True, skip_locked=True)
        .cte("changes")
    )
    await session.execute(
        update(RankingEntry)
        .where(RankingEntry.kind == kind, RankingEntry.user_id == changes.c.user_id)
        .values(rank=changes.c.rank, amount_jpy=changes.c.amount_jpy, is_listed=changes.c.is_listed)
        .execution_options(synchronize_session=False)
    )
