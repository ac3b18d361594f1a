import pytest


@pytest.fixture
def open_predictions(create_user, market):
    """Open a prediction in each direction, each for a new user, and run the job."""

    async def open_for_new_users(*directions):
        for direction in directions:
            user = await create_user()
            await user.open_prediction(direction=direction)
        await market.advance_clock(minutes=1)

    return open_for_new_users


async def list_sentiments(user):
    return (await user.get_json("/sentiments"))["items"]


async def test_sentiment_is_the_rounded_share_of_open_predictions(user, open_predictions):
    await user.open_prediction(direction="up")
    await user.open_prediction(direction="up")

    await open_predictions("up", "up", "down", "down")

    assert await list_sentiments(user) == [
        {"pair_code": "USD/JPY", "user_count": 5, "up_percent": 67}
    ]


async def test_five_predictions_of_four_users_give_no_sentiment(user, open_predictions):
    await user.open_prediction()
    await user.open_prediction()

    await open_predictions("up", "up", "down")

    assert await list_sentiments(user) == []


async def test_settled_predictions_leave_the_sentiment(user, market, open_predictions):
    await open_predictions("up", "up", "up", "down", "down")

    await market.advance_clock(minutes=60)

    assert await list_sentiments(user) == []


async def test_inactive_pair_has_no_sentiment(user, open_predictions, execute_sql):
    await open_predictions("up", "up", "up", "down", "down")

    await execute_sql("UPDATE pairs SET active = false WHERE code = 'USD/JPY'")

    assert await list_sentiments(user) == []
