from uuid import uuid4

import httpx


def read_json(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return the status and the error code."""
    return response.status_code, response.json().get("code")


class ApiUser(httpx.AsyncClient):
    """An HTTP client that is signed in as one user."""

    def __init__(self, app, *, user_id, token):
        super().__init__(
            transport=httpx.ASGITransport(app),
            base_url="http://localhost",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.id = user_id
        self.token = token

    async def get_json(self, path, **params):
        return read_json(await self.get(path, params=params or None))

    async def get_account(self):
        return await self.get_json("/account")

    async def get_price(self, pair_code):
        pairs = (await self.get_json("/pairs"))["items"]
        return next(pair["price"] for pair in pairs if pair["code"] == pair_code)

    async def send_order(self, **overrides):
        """POST an order: by default USD/JPY Up, 1 lot, at the current price."""
        order = {"id": str(uuid4()), "pair_code": "USD/JPY", "direction": "up", "lots": 1}
        order |= overrides
        if "expected_price" not in order:
            order["expected_price"] = await self.get_price(order["pair_code"])
        return await self.post("/predictions", json=order)

    async def open_prediction(self, **overrides):
        return read_json(await self.send_order(**overrides))

    async def get_prediction(self, prediction):
        return await self.get_json(f"/predictions/{prediction['id']}")

    async def send_close(self, prediction, expected_price=None):
        expected_price = expected_price or await self.get_price(prediction["pair_code"])
        return await self.post(
            f"/predictions/{prediction['id']}/close", json={"expected_price": expected_price}
        )

    async def close_prediction(self, prediction):
        return read_json(await self.send_close(prediction))
