"""A user's progress toward each title."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from pipkin.accounts.models import Profile
from pipkin.profiles.public.schemas import TitleProgress
from pipkin.progression.models import UserTitle
from pipkin.progression.titles import TITLES
from pipkin.school.service import get_lesson_metrics
from pipkin.trading.outcomes import get_title_metrics
from pipkin.trading.records import get_trade_record


async def list_title_progress(session: AsyncSession, *, profile: Profile) -> list[TitleProgress]:
    record = await get_trade_record(session, user_id=profile.id)
    lesson_metrics = await get_lesson_metrics(session, user_id=profile.id)
    metrics = {**get_title_metrics(record, level=profile.level), **lesson_metrics}
    earned_titles = await session.execute(
        select(UserTitle.title_code, UserTitle.earned_at).where(UserTitle.user_id == profile.id)
    )
    earned_at_by_code = dict(earned_titles.all())
    return [
        TitleProgress(
            code=title.code,
            value=min(metrics[title.metric], title.get_target(metrics)),
            target=title.get_target(metrics),
            earned_at=earned_at_by_code.get(title.code),
        )
        for title in TITLES
    ]
