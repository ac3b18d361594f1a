"""The application with development stand-ins and routes."""

from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.clock import OffsetClock
from dev.controls import MarketControls
from dev.demo.loader import load_demo_data
from dev.mailer import FileMailer
from dev.price_feeds import PausableFeed
from dev.router import create_dev_router
from pipkin.app import create_app
from pipkin.core.settings import Settings
from pipkin.market.price_feed import PriceFeed
from pipkin.market.rules import HISTORY_DURATION
from pipkin.market.ticks import get_latest_tick_time

MAIL_DIRECTORY = Path(__file__).parent / "mail"
# Only the browser preview needs CORS; a phone does not.
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_dev_settings(database_url: str) -> Settings:
    return Settings(
        database_url=database_url,
        partner_broker_url="https://example.com/partner-broker",
        contact_email="support@example.com",
    )


async def create_dev_app(
    *, database_url: str, source_feed: PriceFeed, with_demo_data: bool
) -> FastAPI:
    clock = OffsetClock()
    mailer = FileMailer(MAIL_DIRECTORY)
    price_feed = PausableFeed(source_feed)
    app = create_app(create_dev_settings(database_url), clock, mailer, price_feed)
    controls = MarketControls(clock, app.state.session_factory, app.state.minute_job)
    app.include_router(create_dev_router(mailer=mailer, price_feed=price_feed, controls=controls))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )

    async with controls.minute_job.hold_lock():
        async with controls.session_factory.begin() as session:
            if latest_tick_time := await get_latest_tick_time(session):
                clock.advance_to(latest_tick_time)
            if with_demo_data:
                await load_demo_data(session, now=clock.get_time())
        await controls.minute_job.run_steps(ticks_since=clock.get_time() - HISTORY_DURATION)
    return app
