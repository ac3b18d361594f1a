from tests.support.api_user import read_json


async def test_unreachable_database_is_reported_in_one_line(start_server_process, closed_port):
    address = f"127.0.0.1:{closed_port}/pipkin"

    server = await start_server_process("dev", DATABASE_URL=f"postgresql://kumo:secret@{address}")

    assert await server.wait_for_exit_code() == 1
    [line] = server.read_log().splitlines()
    assert line.startswith(
        f"Cannot use PostgreSQL at postgresql://kumo:***@{address} (set DATABASE_URL): "
    )


async def test_malformed_database_url_is_reported_in_one_line(start_server_process):
    server = await start_server_process("dev", DATABASE_URL="not a URL")

    assert await server.wait_for_exit_code() == 1
    assert server.read_log() == "DATABASE_URL must have the form postgresql://HOST/DATABASE.\n"


async def test_missing_tick_fixture_is_reported_in_one_line(start_server_process):
    server = await start_server_process("dev", "--tick-fixture=missing.csv")

    assert await server.wait_for_exit_code() == 1
    [line] = server.read_log().splitlines()
    assert line.startswith("Cannot read --tick-fixture missing.csv")


async def test_tick_fixture_replaces_the_random_walk(start_server_process, execute_sql):
    await execute_sql("DELETE FROM price_ticks")

    server = await start_server_process(
        "dev", "--no-demo-data", "--tick-fixture=dev/sample_ticks.csv"
    )
    await server.wait_until_listening()

    assert read_json(await server.send_request("GET", "/health")) == {"status": "ok"}
    prices = await execute_sql(
        "SELECT price::text FROM price_ticks WHERE pair_code = 'USD/JPY' ORDER BY at LIMIT 3"
    )
    assert prices == [("150.000",), ("150.020",), ("150.045",)]
