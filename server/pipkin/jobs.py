"""The work of each minute: generate ticks, settle, refresh snapshots, notify and clean up."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from pipkin.auth.login_codes import delete_expired_login_codes
from pipkin.auth.service import delete_expired_user_sessions
from pipkin.core.clock import ONE_MINUTE, Clock, floor_to_minute, list_minutes
from pipkin.core.database import SessionFactory
from pipkin.core.rate_limits import delete_expired_hits
from pipkin.market.price_feed import PriceFeed
from pipkin.market.rules import HISTORY_DURATION
from pipkin.market.ticks import generate_ticks, get_latest_tick_time
from pipkin.news.articles import load_shipped_articles
from pipkin.news.economic_events import get_event_multipliers_by_minute, send_event_notifications
from pipkin.notifications.service import delete_expired_notifications
from pipkin.rankings.service import refresh_rankings
from pipkin.school.service import load_shipped_lessons
from pipkin.trading.sentiment import refresh_sentiments
from pipkin.trading.settlement import settle_due_predictions

ADVISORY_LOCK_KEY = 1


async def load_shipped_content(session_factory: SessionFactory, *, now: datetime) -> None:
    """Insert the lessons and guides that this database has never had. Safe to run concurrently."""
    async with session_factory.begin() as session:
        await load_shipped_lessons(session)
        await load_shipped_articles(session, now=now)


class MinuteJob:
    """Every step is safe to repeat, and an advisory lock keeps processes from overlapping."""

    def __init__(
        self, *, session_factory: SessionFactory, clock: Clock, price_feed: PriceFeed
    ) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._price_feed = price_feed
        self.scheduler = AsyncIOScheduler(timezone=UTC)

    def schedule_runs(self) -> None:
        """Run at the start of each of the clock's minutes, replacing any earlier schedule."""
        now = self._clock.get_time()
        self.scheduler.add_job(
            self.run_unless_locked,
            "interval",
            minutes=1,
            next_run_time=datetime.now(UTC) + (floor_to_minute(now) + ONE_MINUTE - now),
            id="minute_job",
            replace_existing=True,
            # The default of one second skips a run after a short stall of the event loop.
            misfire_grace_time=None,
        )

    async def run_unless_locked(self) -> None:
        """Run the steps, unless another process is running them."""
        async with self._session_factory.begin() as session:
            if await session.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
                await self.run_steps()

    @asynccontextmanager
    async def hold_lock(self) -> AsyncIterator[None]:
        """Wait for the job's lock and hold it."""
        async with self._session_factory.begin() as session:
            await session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
            yield

    async def run_steps(self, *, ticks_since: datetime | None = None) -> None:
        """Run the steps once. The caller holds the lock.

        `ticks_since` also generates the missing ticks from that time on.
        """
        now = self._clock.get_time()
        await self._generate_ticks(now, ticks_since)
        await settle_due_predictions(self._session_factory, now=now)
        async with self._session_factory.begin() as session:
            await refresh_sentiments(session)
            await refresh_rankings(session, now=now)
        await send_event_notifications(self._session_factory, now=now)
        await self._delete_expired_rows(now)

    async def _generate_ticks(self, now: datetime, ticks_since: datetime | None) -> None:
        async with self._session_factory.begin() as session:
            start = floor_to_minute(ticks_since or now)
            if await get_latest_tick_time(session) is None:
                start = min(start, floor_to_minute(now) - HISTORY_DURATION)
            await generate_ticks(
                session,
                price_feed=self._price_feed,
                minutes=list_minutes(start, now),
                event_multipliers_by_minute=await get_event_multipliers_by_minute(
                    session, start=start, end=now
                ),
            )

    async def _delete_expired_rows(self, now: datetime) -> None:
        async with self._session_factory.begin() as session:
            await delete_expired_login_codes(session, now=now)
            await delete_expired_user_sessions(session, now=now)
            await delete_expired_hits(session, now=now)
            await delete_expired_notifications(session, now=now)
