import hashlib
import re
from datetime import timedelta
from uuid import uuid4

import pytest

from pipkin.api import build_openapi_document
from tests.support.api_user import read_error


async def test_only_sign_in_and_health_are_public(client):
    public_routes = set()
    for path, operations in build_openapi_document()["paths"].items():
        for method in operations:
            response = await client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))
            if response.status_code != 401:
                public_routes.add(f"{method.upper()} {path}")

    assert public_routes == {"GET /health", "POST /auth/request", "POST /auth/verify"}


@pytest.mark.parametrize("token", [b"unknown", b"x" * 5000, "トークン".encode()], ids=len)
async def test_invalid_token_is_unauthorized(client, token):
    response = await client.get("/account", headers={"Authorization": b"Bearer " + token})

    assert read_error(response) == (401, "unauthorized")


async def test_token_is_stored_as_a_hash(user, execute_sql):
    expected_hash = hashlib.sha256(user.token.encode()).hexdigest()

    assert await execute_sql("SELECT token_hash FROM user_sessions") == [(expected_hash,)]


async def test_sign_out_ends_only_its_own_session(user, second_session):
    await user.post("/auth/signout")

    assert read_error(await user.get("/account")) == (401, "unauthorized")
    assert (await second_session.get("/account")).status_code == 200


async def test_session_ends_after_90_days_without_use(user, clock):
    clock.time += timedelta(days=90)

    assert read_error(await user.get("/account")) == (401, "unauthorized")


async def test_use_renews_the_session(user, clock):
    clock.time += timedelta(days=89)
    await user.get_account()

    clock.time += timedelta(days=89)

    assert (await user.get("/account")).status_code == 200


async def test_job_deletes_only_expired_sessions(user, create_user, clock, market, execute_sql):
    clock.time += timedelta(days=1)
    recent_user = await create_user()
    clock.time += timedelta(days=89)

    await market.advance_clock(minutes=0)

    assert await execute_sql("SELECT user_id::text FROM user_sessions") == [(recent_user.id,)]


async def test_suspended_user_is_refused(user, execute_sql):
    await execute_sql("UPDATE users SET suspended = true")

    assert read_error(await user.get("/account")) == (403, "account_suspended")
