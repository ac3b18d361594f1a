"""The development entry point: `python -m dev --help`."""

import argparse
import asyncio
import csv
import sys
from contextlib import suppress
from pathlib import Path

import asyncpg
from sqlalchemy import make_url

from dev.app import create_dev_app
from dev.database import drop_database, get_database_url, prepare_database
from dev.price_feeds import FixtureFeed
from pipkin.app import create_server
from pipkin.market.price_feed import PriceFeed, RandomWalkFeed

PRICE_SEED = "development"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description="Run the dev server.")
    parser.add_argument(
        "--host", default="0.0.0.0", help="default: every interface, so that a phone can connect"
    )
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--no-demo-data", action="store_true")
    parser.add_argument(
        "--tick-fixture",
        type=Path,
        metavar="FILE",
        help="replay prices from a CSV file such as dev/sample_ticks.csv",
    )
    parser.add_argument(
        "--test-database",
        action="store_true",
        help="recreate and use the database pipkin_test_PORT on the server of DATABASE_URL",
    )
    return parser.parse_args()


def create_price_feed(fixture_path: Path | None) -> PriceFeed:
    if fixture_path is None:
        return RandomWalkFeed(PRICE_SEED)
    try:
        return FixtureFeed(fixture_path)
    except (OSError, ValueError, csv.Error) as error:
        sys.exit(f"Cannot read --tick-fixture {fixture_path}: {error}")


async def run_dev_server(arguments: argparse.Namespace) -> None:
    source_feed = create_price_feed(arguments.tick_fixture)
    database_url = get_database_url()
    if not database_url.startswith(("postgresql://", "postgres://")):
        sys.exit("DATABASE_URL must have the form postgresql://HOST/DATABASE.")
    try:
        if arguments.test_database:
            database_url = get_database_url(f"pipkin_test_{arguments.port}")
            await drop_database(database_url)
        await prepare_database(database_url)
    except (OSError, asyncpg.PostgresError) as error:
        sys.exit(f"Cannot use PostgreSQL at {make_url(database_url)} (set DATABASE_URL): {error}")

    app = await create_dev_app(
        database_url=database_url,
        source_feed=source_feed,
        with_demo_data=not arguments.no_demo_data,
    )
    await create_server(app, host=arguments.host, port=arguments.port).serve()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(run_dev_server(parse_arguments()))
