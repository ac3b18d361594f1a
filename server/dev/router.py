from datetime import datetime
from ipaddress import ip_address
from typing import Annotated

from fastapi import APIRouter, Depends, HTTPException, Request
from pydantic import Field

from dev.controls import MarketControls
from dev.mailer import FileMailer
from dev.price_feeds import PausableFeed, Price
from pipkin.auth.schemas import Email
from pipkin.core.schemas import Schema
from pipkin.market.schemas import PairCode

MAX_ADVANCE_MINUTES = 366 * 24 * 60


class PriceFeedState(Schema):
    paused: bool


class ClockAdvanceRequest(Schema):
    minutes: Annotated[int, Field(ge=0, le=MAX_ADVANCE_MINUTES)]


class TicksRequest(Schema):
    prices: dict[PairCode, Price]


class ClockResponse(Schema):
    server_time: datetime


async def require_loopback(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise HTTPException(404)


def create_dev_router(
    *, mailer: FileMailer, price_feed: PausableFeed, controls: MarketControls
) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback)])

    @router.get("/login-code")
    async def get_login_code(email: Email) -> dict[str, str]:
        code = await mailer.read_login_code(email)
        if code is None:
            raise HTTPException(404, "No code was sent to this e-mail address.")
        return {"code": code}

    @router.put("/price-feed")
    async def set_price_feed_state(body: PriceFeedState) -> PriceFeedState:
        price_feed.paused = body.paused
        return body

    @router.post("/clock/advance")
    async def advance_clock(body: ClockAdvanceRequest) -> ClockResponse:
        await controls.advance_clock(minutes=body.minutes)
        return ClockResponse(server_time=controls.clock.get_time())

    @router.post("/ticks")
    async def set_prices(body: TicksRequest) -> ClockResponse:
        await controls.set_prices(body.prices)
        return ClockResponse(server_time=controls.clock.get_time())

    return router
