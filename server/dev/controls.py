"""Moves the clock and sets prices, for the dev routes and the tests."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from pipkin.core.clock import ONE_MINUTE, Clock, floor_to_minute
from pipkin.core.database import SessionFactory
from pipkin.core.events import Envelope, publish_events
from pipkin.jobs import MinuteJob
from pipkin.market.errors import PairNotFoundError
from pipkin.market.rules import Prices, round_price
from pipkin.market.ticks import get_latest_prices, store_ticks
from pipkin.realtime.listener import serialize_heartbeat


class AdjustableClock(Clock, Protocol):
    def advance_to(self, target_time: datetime) -> None: ...


@dataclass(frozen=True)
class MarketControls:
    clock: AdjustableClock
    session_factory: SessionFactory
    minute_job: MinuteJob

    async def advance_clock(self, *, minutes: int) -> None:
        """Move the clock, generate the skipped ticks unless the feed is paused, and run the job."""
        async with self.minute_job.hold_lock():
            start = self.clock.get_time()
            await self._move_clock(start + minutes * ONE_MINUTE)
            await self.minute_job.run_steps(ticks_since=start + min(minutes, 1) * ONE_MINUTE)

    async def set_prices(self, prices: Prices) -> None:
        """Move to the next minute, tick every pair, with `prices` changed, and run the job."""
        async with self.minute_job.hold_lock():
            async with self.session_factory.begin() as session:
                next_prices = dict(await get_latest_prices(session))
                for pair_code, price in prices.items():
                    if pair_code not in next_prices:
                        raise PairNotFoundError(pair_code)
                    next_prices[pair_code] = round_price(pair_code, price)
                minute = floor_to_minute(self.clock.get_time()) + ONE_MINUTE
                await self._move_clock(minute)
                await store_ticks(session, prices_by_minute={minute: next_prices})
            await self.minute_job.run_steps()

    async def _move_clock(self, target_time: datetime) -> None:
        """Move the clock, and tell the scheduler and the connected apps."""
        self.clock.advance_to(target_time)
        self.minute_job.schedule_runs()
        async with self.session_factory.begin() as session:
            await publish_events(session, [Envelope(event_json=serialize_heartbeat(self.clock))])
