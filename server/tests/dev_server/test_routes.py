from datetime import UTC, datetime, timedelta
from functools import partial

import httpx
import pytest

from dev.app import create_dev_app
from pipkin.market.ticks import store_ticks
from tests.support.api_user import read_error, read_json
from tests.support.stand_ins import START_PRICES, ConstantFeed

# Later than the system clock, so the dev clock starts exactly here.
NEWEST_TICK_TIME = datetime.fromisoformat("2100-01-01T00:00:00Z")


@pytest.fixture
def start_dev_app(app, database_url, engine, tmp_path, monkeypatch):
    monkeypatch.setattr("dev.app.MAIL_DIRECTORY", tmp_path)
    monkeypatch.setattr("pipkin.app.create_database_engine", lambda _: engine)
    return partial(
        create_dev_app, database_url=database_url, source_feed=ConstantFeed(), with_demo_data=False
    )


@pytest.fixture
async def dev_app(start_dev_app, session_factory):
    async with session_factory.begin() as session:
        await store_ticks(session, prices_by_minute={NEWEST_TICK_TIME: START_PRICES})
    return await start_dev_app()


def create_client(dev_app, client_host="127.0.0.1"):
    transport = httpx.ASGITransport(dev_app, client=(client_host, 50_000))
    return httpx.AsyncClient(transport=transport, base_url="http://localhost")


@pytest.fixture
def dev_client(dev_app):
    return create_client(dev_app)


@pytest.fixture
def list_new_ticks(execute_sql):
    """List (minute, price) for the ticks of a pair after `NEWEST_TICK_TIME`."""

    async def list_ticks(pair_code="USD/JPY"):
        rows = await execute_sql(
            "SELECT at, price FROM price_ticks WHERE pair_code = :code AND at > :start ORDER BY at",
            code=pair_code,
            start=NEWEST_TICK_TIME,
        )
        return [(f"{row.at:%H:%M}", str(row.price)) for row in rows]

    return list_ticks


async def test_login_code_route_returns_a_valid_code(dev_client):
    await dev_client.post("/auth/request", json={"email": "kumo+1@example.com"})

    response = await dev_client.get("/dev/login-code", params={"email": "Kumo+1@example.com"})

    verification = {"email": "kumo+1@example.com", "code": read_json(response)["code"]}
    assert (await dev_client.post("/auth/verify", json=verification)).status_code == 200


async def test_login_code_is_not_found_before_a_request(dev_client):
    assert (await dev_client.get("/dev/login-code?email=kumo@example.com")).status_code == 404


async def test_advancing_the_clock_generates_the_skipped_ticks(dev_client, list_new_ticks):
    response = await dev_client.post("/dev/clock/advance", json={"minutes": 2})

    assert read_json(response)["server_time"].startswith("2100-01-01T00:02:")
    assert await list_new_ticks() == [("00:01", "150.000"), ("00:02", "150.000")]


async def test_paused_minutes_stay_without_ticks(dev_client, list_new_ticks):
    await dev_client.put("/dev/price-feed", json={"paused": True})
    await dev_client.post("/dev/clock/advance", json={"minutes": 5})

    await dev_client.put("/dev/price-feed", json={"paused": False})
    await dev_client.post("/dev/clock/advance", json={"minutes": 1})

    assert await list_new_ticks() == [("00:06", "150.000")]


async def test_setting_a_price_ticks_every_pair_even_while_paused(dev_client, list_new_ticks):
    await dev_client.put("/dev/price-feed", json={"paused": True})

    await dev_client.post("/dev/ticks", json={"prices": {"USD/JPY": "151.5"}})

    assert await list_new_ticks("USD/JPY") == [("00:01", "151.500")]
    assert await list_new_ticks("EUR/USD") == [("00:01", "1.10000")]


async def test_price_of_an_unknown_pair_is_refused(dev_client):
    response = await dev_client.post("/dev/ticks", json={"prices": {"CHF/JPY": "170"}})

    assert read_error(response) == (404, "pair_not_found")


async def test_dev_routes_answer_on_loopback_only(dev_app):
    phone_client = create_client(dev_app, client_host="192.0.2.1")
    read_json(await phone_client.post("/auth/request", json={"email": "kumo@example.com"}))

    responses = [
        await phone_client.get("/dev/login-code?email=kumo@example.com"),
        await phone_client.put("/dev/price-feed", json={"paused": True}),
        await phone_client.post("/dev/clock/advance", json={"minutes": 1}),
        await phone_client.post("/dev/ticks", json={"prices": {}}),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404, 404]


async def test_production_app_has_no_dev_routes(client):
    assert (await client.post("/dev/clock/advance", json={"minutes": 1})).status_code == 404


async def test_clock_starts_no_earlier_than_the_newest_tick(dev_app):
    assert dev_app.state.clock.get_time() >= NEWEST_TICK_TIME


async def test_start_fills_in_the_past_hour(start_dev_app, execute_sql):
    await execute_sql("UPDATE price_ticks SET at = at - interval '20 years'")
    two_hours_ago = datetime.now(UTC) - timedelta(hours=2)

    await start_dev_app()

    [(minute_count,)] = await execute_sql(
        "SELECT count(DISTINCT at) FROM price_ticks WHERE at > :start", start=two_hours_ago
    )
    # 62 if a new minute begins on the system clock during the start.
    assert minute_count in (61, 62)
