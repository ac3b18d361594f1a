from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.core.bulk import build_bulk_insert
from pipkin.progression.models import UserTitle
from pipkin.progression.titles import Metrics, list_qualified_title_codes


async def grant_titles(
    session: AsyncSession, *, user_metrics: Sequence[tuple[UUID, Metrics]], now: datetime
) -> list[list[str]]:
    """Grant each title once, and return the newly granted codes for each of `user_metrics`.

    When a user appears more than once, a title belongs to the first entry that qualifies.
    """
    first_qualifying_indexes: dict[tuple[UUID, str], int] = {}
    for index, (user_id, metrics) in enumerate(user_metrics):
        for title_code in list_qualified_title_codes(metrics):
            first_qualifying_indexes.setdefault((user_id, title_code), index)

    granted_codes: list[list[str]] = [[] for _ in user_metrics]
    if not first_qualifying_indexes:
        return granted_codes
    rows = [
        {"user_id": user_id, "title_code": title_code, "earned_at": now}
        for user_id, title_code in first_qualifying_indexes
    ]
    inserted_rows = await session.execute(
        build_bulk_insert(UserTitle, rows)
        .on_conflict_do_nothing()
        .returning(UserTitle.user_id, UserTitle.title_code)
    )
    for user_id, title_code in inserted_rows:
        granted_codes[first_qualifying_indexes[user_id, title_code]].append(title_code)
    return granted_codes
