from datetime import datetime, timedelta

import pytest

from dev.demo.economic_events import load_sample_events


@pytest.fixture
def load_calendar(user, session_factory, clock):
    """Load the sample events, and return the events that the API lists."""

    async def load_and_list_events():
        async with session_factory.begin() as session:
            await load_sample_events(session, now=clock.time)
        return (await user.get_json("/economic-events"))["items"]

    return load_and_list_events


async def test_first_load_has_an_important_event_on_the_next_hour(load_calendar):
    events = await load_calendar()

    assert [event["importance"] for event in events if event["at"] == "2027-01-06T01:00:00Z"] == [3]


async def test_second_load_on_the_same_day_adds_nothing(load_calendar, clock):
    first_events = await load_calendar()
    clock.time += timedelta(hours=1)

    assert await load_calendar() == first_events


async def test_load_on_a_later_day_fills_the_calendar(load_calendar, clock):
    await load_calendar()
    clock.time += timedelta(days=28)

    events = await load_calendar()

    assert (events[0]["at"], events[-1]["at"]) == ("2027-02-01T10:00:00Z", "2027-02-10T00:30:00Z")


async def test_reload_sets_the_actual_values_of_past_events_only(load_calendar, clock):
    await load_calendar()
    clock.time += timedelta(days=1)

    releases = [event for event in await load_calendar() if event["forecast"]]

    past_releases = [
        event for event in releases if datetime.fromisoformat(event["at"]) < clock.time
    ]
    assert len(past_releases) == 8
    assert [event for event in releases if event["actual"]] == past_releases
