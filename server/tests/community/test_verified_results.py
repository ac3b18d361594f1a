from tests.community.requests import create_post, create_settled_prediction, send_post
from tests.support.api_user import read_error


async def test_server_supplies_the_figures(user, market):
    prediction = await create_settled_prediction(user, market)

    post = await create_post(
        user, prediction_id=prediction["id"], verified_result={"pnl_jpy": 999_999}
    )

    assert post["verified_result"] == {
        "pair_code": "USD/JPY",
        "direction": "up",
        "lots": 2,
        "pips": "18.6",
        "pnl_jpy": 3720,
    }


async def test_another_users_prediction_is_refused(user, create_user, market):
    prediction = await create_settled_prediction(await create_user(), market)

    response = await send_post(user, prediction_id=prediction["id"])

    assert read_error(response) == (404, "prediction_not_found")


async def test_open_prediction_is_refused(user):
    prediction = await user.open_prediction()

    response = await send_post(user, prediction_id=prediction["id"])

    assert read_error(response) == (409, "prediction_not_settled")
