"""Reads the ranking snapshots."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.auth.models import User
from pipkin.community.visibility import (
    VIEWER_ID,
    build_follow_condition,
    build_user_visibility_condition,
)
from pipkin.core.clock import get_week_start
from pipkin.rankings.models import RankingEntry, RankingKind, RankingSnapshot
from pipkin.rankings.schemas import RankingEntryResponse, RankingResponse

SUGGESTION_COUNT = 10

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
    .where(RankingEntry.rank.is_not(None))
    .order_by(RankingEntry.rank, RankingEntry.user_id)
)
SUGGESTIONS_QUERY = ENTRIES_QUERY.where(
    RankingEntry.kind == RankingKind.WEEKLY,
    RankingEntry.is_listed,
    RankingEntry.user_id != VIEWER_ID,
    ~build_follow_condition(follower_id=VIEWER_ID, followee_id=RankingEntry.user_id),
    build_user_visibility_condition(RankingEntry.user_id),
).limit(SUGGESTION_COUNT)


async def get_ranking(
    session: AsyncSession, *, kind: RankingKind, viewer_id: UUID, now: datetime
) -> RankingResponse:
    # One statement, so that a refresh cannot commit between the list and the viewer's entry.
    result = await session.execute(
        ENTRIES_QUERY.join(User).where(
            RankingEntry.kind == kind,
            RankingEntry.is_listed | (RankingEntry.user_id == viewer_id),
            ~User.suspended,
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


async def list_follow_suggestions(
    session: AsyncSession, *, viewer_id: UUID
) -> list[RankingEntryResponse]:
    rows = await session.execute(SUGGESTIONS_QUERY, {"viewer_id": viewer_id})
    return [RankingEntryResponse.model_validate(row) for row in rows]
