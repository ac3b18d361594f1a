"""Community requests, shared by the tests of posts, notifications and account deletion."""

from decimal import Decimal
from uuid import uuid4

from tests.support.api_user import read_json


async def send_post(user, body="Yen weakening?", **fields):
    return await user.post("/posts", json={"id": str(uuid4()), "body": body, **fields})


async def create_post(user, body="Yen weakening?", **fields):
    return read_json(await send_post(user, body, **fields))


async def create_reply(user, parent, body="Looks that way"):
    return await create_post(user, body, parent_id=parent["id"])


async def get_post(user, post):
    return await user.get_json(f"/posts/{post['id']}")


async def delete_post(user, post):
    (await user.delete(f"/posts/{post['id']}")).raise_for_status()


async def like_post(user, post):
    return read_json(await user.put(f"/posts/{post['id']}/like"))


async def unlike_post(user, post):
    return read_json(await user.delete(f"/posts/{post['id']}/like"))


async def follow_user(user, followee):
    (await user.put(f"/profiles/{followee.id}/follow")).raise_for_status()


async def block_user(user, blocked_user):
    (await user.put(f"/profiles/{blocked_user.id}/block")).raise_for_status()


async def list_values(user, path, field, **params):
    """Return `field` of each item on one page of `path`."""
    return [item[field] for item in (await user.get_json(path, **params))["items"]]


async def create_settled_prediction(user, market):
    """Settle USD/JPY Up, 2 lots, after the full hour, at +18.6 pips and +3,720 yen."""
    prediction = await user.open_prediction(lots=2)
    await market.set_prices({"USD/JPY": Decimal("150.186")})
    await market.advance_clock(minutes=60)
    return prediction


async def list_all_items(user, path, **params):
    """Return the items of every page of `path`."""
    page = await user.get_json(path, **params)
    items = page["items"]
    while page["next_cursor"]:
        page = await user.get_json(path, **params, cursor=page["next_cursor"])
        items += page["items"]
    return items


async def report_post(user, post, reason="spam"):
    (await user.post(f"/posts/{post['id']}/report", json={"reason": reason})).raise_for_status()
