from datetime import datetime

from tests.support.waiting import wait_until

NEXT_MINUTE = datetime.fromisoformat("2027-01-06T00:42:00Z")


async def test_minute_that_begins_during_startup_gets_its_tick(app, clock, execute_sql):
    minute_job = app.state.minute_job
    run_steps = minute_job.run_steps

    async def run_steps_into_the_next_minute():
        await run_steps()
        clock.time = NEXT_MINUTE

    minute_job.run_steps = run_steps_into_the_next_minute
    clock.time = datetime.fromisoformat("2027-01-06T00:41:59.99Z")

    async with app.router.lifespan_context(app):
        query = "SELECT pair_code FROM price_ticks WHERE at = :at"
        ticks = await wait_until(lambda: execute_sql(query, at=NEXT_MINUTE))

    assert len(ticks) == 6
