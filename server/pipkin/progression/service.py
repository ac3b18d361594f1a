from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import build_bulk_insert, build_membership_condition
from pipkin.progression.models import UserTitle
from pipkin.progression.titles import Metrics, list_qualified_title_codes


async def grant_titles(
    session: AsyncSession, *, user_metrics: Sequence[tuple[UUID, Metrics]], now: datetime
) -> list[list[str]]:
    """Grant each title once, and return the newly granted codes for each of `user_metrics`.

    When a user appears more than once, a title belongs to the first entry that qualifies.
    The caller holds the users' profile locks.
    """
    earned_codes = await _get_earned_codes(session, {user_id for user_id, _ in user_metrics})
    granted_codes = []
    rows = []
    for user_id, metrics in user_metrics:
        new_codes = [
            code
            for code in list_qualified_title_codes(metrics)
            if code not in earned_codes[user_id]
        ]
        earned_codes[user_id] += new_codes
        granted_codes.append(new_codes)
        rows += [{"user_id": user_id, "title_code": code, "earned_at": now} for code in new_codes]
    if rows:
        await session.execute(build_bulk_insert(UserTitle, rows))
    return granted_codes


async def _get_earned_codes(
    session: AsyncSession, user_ids: set[UUID]
) -> defaultdict[UUID, list[str]]:
    rows = await session.execute(
        select(UserTitle.user_id, func.array_agg(UserTitle.title_code))
        .where(build_membership_condition(UserTitle.user_id, user_ids))
        .group_by(UserTitle.user_id)
    )
    return defaultdict(list, {user_id: list(title_codes) for user_id, title_codes in rows})
