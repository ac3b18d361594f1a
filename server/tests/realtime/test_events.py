from decimal import Decimal


async def test_authentication_is_acknowledged_with_the_server_time(user, connect_socket):
    socket = await connect_socket()

    await socket.send_json(type="authenticate", token=user.token)

    assert (await socket.receive_event("heartbeat"))["server_time"] == "2027-01-06T00:41:18Z"


async def test_subscriber_receives_the_tick_of_its_pair(user, market, connect_socket):
    socket = await connect_socket(user)
    await socket.subscribe_to_pairs("EUR/USD")

    await market.set_prices({"EUR/USD": Decimal("1.10120")})

    assert await socket.receive_event("tick") == {
        "type": "tick",
        "pair": "EUR/USD",
        "price": "1.10120",
        "at": "2027-01-06T00:42:00Z",
        "jpy_conversion_rate": "150.000",
    }


async def test_subscription_replaces_the_previous_one(user, market, connect_socket):
    socket = await connect_socket(user)
    await socket.subscribe_to_pairs("USD/JPY")
    await socket.subscribe_to_pairs("EUR/JPY")

    await market.advance_clock(minutes=1)
    await market.advance_clock(minutes=1)

    assert [(await socket.receive_event("tick"))["pair"] for _ in range(2)] == ["EUR/JPY"] * 2


async def test_owner_receives_the_settlement(user, market, connect_socket):
    socket = await connect_socket(user)
    prediction = await user.open_prediction()
    await market.set_prices({"USD/JPY": Decimal("150.100")})

    await market.advance_clock(minutes=60)

    assert await socket.receive_event("prediction.settled") == {
        "type": "prediction.settled",
        "id": prediction["id"],
        "exit_price": "150.100",
        "pnl": 1000,
        "xp": 20,
        "level": 1,
        "titles": ["first_trade", "first_win", "full_hour_1"],
    }


async def test_other_users_do_not_receive_the_settlement(user, create_user, connect_socket):
    other_user = await create_user()
    socket = await connect_socket(user)

    await other_user.close_prediction(await other_user.open_prediction())
    own_result = await user.close_prediction(await user.open_prediction())

    assert (await socket.receive_event("prediction.settled"))["id"] == own_result["id"]
