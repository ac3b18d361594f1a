"""Reads the ranking snapshots."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.auth.models import User
from pipkin.core.clock import get_week_start
from pipkin.rankings.models import RankingEntry, RankingKind, RankingSnapshot
from pipkin.rankings.schemas import RankingEntryResponse, RankingResponse

ENTRIES_QUERY = (
    select(
        RankingEntry.rank,
        RankingEntry.user_id,
        RankingEntry.amount_jpy,
        RankingEntry.is_listed,
        Profile.nickname,
        Profile.level,
    )
    .join_from(RankingEntry, Profile)
    .join(User)
    .where(RankingEntry.rank.is_not(None), ~User.suspended)
    .order_by(RankingEntry.rank, RankingEntry.user_id)
)


async def get_ranking(
    session: AsyncSession, *, kind: RankingKind, viewer_id: UUID, now: datetime
) -> RankingResponse:
    # One statement, so that a refresh cannot commit between the list and the viewer's entry.
    result = await session.execute(
        ENTRIES_QUERY.where(
            RankingEntry.kind == kind, RankingEntry.is_listed | (RankingEntry.user_id == viewer_id)
        )
    )
    items = []
    current_user_entry = None
    for row in result:
        entry = RankingEntryResponse.model_validate(row)
        if row.is_listed:
            items.append(entry)
        if row.user_id == viewer_id:
            current_user_entry = entry

    snapshot = await session.get(RankingSnapshot, kind)
    refreshed_at = snapshot.refreshed_at if snapshot else None
    return RankingResponse(
        items=items,
        current_user_entry=current_user_entry,
        ranked_user_count=snapshot.ranked_user_count if snapshot else 0,
        refreshed_at=refreshed_at,
        week_ends_at=get_week_start(refreshed_at or now) + timedelta(weeks=1),
    )
