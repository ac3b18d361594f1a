import pytest

from pipkin.news import economic_events


@pytest.fixture
def list_notifications(execute_sql):
    """Return the `(user_id, event_id)` of each notification of an event."""
    return lambda: execute_sql(
        "SELECT user_id::text, subject_id::text FROM notifications"
        " WHERE kind = 'important_event' ORDER BY user_id, subject_id"
    )


async def test_important_event_notifies_15_minutes_ahead(
    user, create_event, market, list_notifications
):
    event_id = await create_event(minutes_from_now=17)
    await market.set_prices({})
    assert await list_notifications() == []

    await market.advance_clock(minutes=1)

    assert await list_notifications() == [(user.id, event_id)]


async def test_later_runs_do_not_notify_again(
    user, create_event, market, execute_sql, list_notifications
):
    await create_event(minutes_from_now=10)
    await market.advance_clock(minutes=1)
    assert await execute_sql("DELETE FROM notifications RETURNING kind") == [("important_event",)]

    await market.advance_clock(minutes=1)

    assert await list_notifications() == []


@pytest.mark.parametrize("importance", [1, 2])
async def test_less_important_event_does_not_notify(
    user, create_event, market, list_notifications, importance
):
    await create_event(minutes_from_now=10, importance=importance)

    await market.advance_clock(minutes=1)

    assert await list_notifications() == []


async def test_event_that_passed_during_an_outage_does_not_notify(
    user, create_event, market, list_notifications
):
    await create_event(minutes_from_now=20)

    await market.advance_clock(minutes=20)

    assert await list_notifications() == []


async def test_third_simultaneous_event_notifies_on_the_next_run(
    user, create_event, market, list_notifications
):
    for _ in range(3):
        await create_event(minutes_from_now=16)
    await market.advance_clock(minutes=1)
    assert len(await list_notifications()) == 2

    await market.advance_clock(minutes=1)

    assert len(await list_notifications()) == 3


async def test_user_who_opted_out_is_skipped(
    user, create_user, create_event, market, list_notifications
):
    opted_out_user = await create_user()
    await opted_out_user.put("/notification-settings/important_event", json={"enabled": False})
    event_id = await create_event(minutes_from_now=10)

    await market.advance_clock(minutes=1)

    assert await list_notifications() == [(user.id, event_id)]


async def test_interrupted_run_is_completed_in_batches_without_repeats(
    create_user, create_event, market, execute_sql, list_notifications, monkeypatch, clock
):
    monkeypatch.setattr(economic_events, "NOTIFICATION_BATCH_SIZE", 2)
    user_ids = sorted([(await create_user()).id for _ in range(5)])
    event_id = await create_event(minutes_from_now=10)
    await execute_sql(
        "INSERT INTO notifications (user_id, kind, subject_id, created_at)"
        " SELECT id, 'important_event', :event_id, :now FROM profiles ORDER BY id LIMIT 2",
        event_id=event_id,
        now=clock.time,
    )

    await market.advance_clock(minutes=1)

    assert await list_notifications() == [(user_id, event_id) for user_id in user_ids]
