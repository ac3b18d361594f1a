import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import httpx
import pytest

from pipkin.auth.errors import MailUnavailableError
from pipkin.auth.schemas import VerificationRequest
from tests.support.api_user import read_error, read_json

EMAIL = "kumo@example.com"


async def request_code(client, email=EMAIL):
    return await client.post("/auth/request", json={"email": email})


async def verify_code(client, code, email=EMAIL):
    return await client.post("/auth/verify", json={"email": email, "code": code})


@pytest.fixture
async def code(client, mailer):
    read_json(await request_code(client))
    return mailer.codes_by_email[EMAIL]


@pytest.fixture
def incorrect_code(code):
    return "111111" if code == "000000" else "000000"


async def test_first_sign_in_has_no_profile(client, code):
    assert read_json(await verify_code(client, code))["has_profile"] is False


async def test_typed_email_signs_in_to_the_existing_account(client, user, mailer):
    await request_code(client, " User1@Example.com ")

    code = mailer.codes_by_email["user1@example.com"]
    login = read_json(await verify_code(client, code, "ｕｓｅｒ１＠example.com"))

    assert (login["user_id"], login["has_profile"]) == (user.id, True)


@pytest.mark.parametrize("typed_code", ["０１２ ３４５", "012-345", " 012345\n"])
def test_code_is_read_as_typed(typed_code):
    assert VerificationRequest(email=EMAIL, code=typed_code).code == "012345"


async def test_response_does_not_reveal_whether_the_account_exists(client, user):
    known_response = await request_code(client, "user1@example.com")
    unknown_response = await request_code(client, "unknown@example.com")

    assert read_json(known_response) == read_json(unknown_response) == {"resend_after_seconds": 30}


async def test_mail_uses_the_language_of_the_request(client, mailer):
    mailer.send_login_code = AsyncMock()
    client.headers["Accept-Language"] = "ja-JP"

    await request_code(client)

    assert mailer.send_login_code.call_args.kwargs["language"] == "ja"


async def test_mail_failure_is_reported(client, mailer):
    mailer.send_login_code = AsyncMock(side_effect=MailUnavailableError)

    assert read_error(await request_code(client)) == (503, "mail_unavailable")


async def test_undelivered_codes_do_not_count_toward_the_email_limits(client, mailer):
    mailer.send_login_code = AsyncMock(side_effect=[*[MailUnavailableError] * 5, None])

    statuses = [(await request_code(client)).status_code for _ in range(6)]

    assert statuses == [503, 503, 503, 503, 503, 200]


async def test_undelivered_code_does_not_work(client, mailer):
    mailer.send_login_code = AsyncMock(side_effect=MailUnavailableError)
    await request_code(client)

    response = await verify_code(client, mailer.send_login_code.call_args.kwargs["code"])

    assert read_error(response) == (400, "expired_code")


async def test_undelivered_code_with_a_failed_attempt_still_counts(client, mailer):
    async def fail_after_incorrect_attempt(*, email, code, language):
        await verify_code(client, "111111" if code == "000000" else "000000")
        raise MailUnavailableError

    mailer.send_login_code = fail_after_incorrect_attempt
    await request_code(client)

    assert read_error(await request_code(client)) == (429, "rate_limited")


async def test_code_works_once(client, code):
    responses = await asyncio.gather(verify_code(client, code), verify_code(client, code))

    assert sorted(map(read_error, responses)) == [(200, None), (400, "expired_code")]


async def test_code_does_not_work_for_another_email(client, code):
    assert read_error(await verify_code(client, code, "sora@example.com")) == (400, "expired_code")


@pytest.mark.parametrize(
    ("age_seconds", "expected"), [(599, (200, None)), (600, (400, "expired_code"))]
)
async def test_code_expires_after_10_minutes(client, clock, code, age_seconds, expected):
    clock.time += timedelta(seconds=age_seconds)

    assert read_error(await verify_code(client, code)) == expected


async def test_new_code_cancels_the_old_one(client, clock, monkeypatch):
    random_numbers = iter([111_111, 42])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    await request_code(client)
    clock.time += timedelta(seconds=30)

    await request_code(client)

    assert read_error(await verify_code(client, "111111")) == (400, "incorrect_code")
    assert (await verify_code(client, "000042")).status_code == 200


@pytest.mark.parametrize(
    ("failed_attempt_count", "expected"), [(4, (200, None)), (5, (400, "expired_code"))]
)
async def test_code_allows_5_attempts(client, code, incorrect_code, failed_attempt_count, expected):
    for _ in range(failed_attempt_count):
        await verify_code(client, incorrect_code)

    assert read_error(await verify_code(client, code)) == expected


async def test_simultaneous_attempts_are_each_counted(client, incorrect_code):
    responses = await asyncio.gather(*(verify_code(client, incorrect_code) for _ in range(5)))

    remaining_counts = [response.json()["remaining_attempt_count"] for response in responses]
    assert sorted(remaining_counts) == [0, 1, 2, 3, 4]


async def test_second_request_within_30_seconds_is_told_to_wait(client, clock, code):
    clock.time += timedelta(seconds=10.5)

    response = await request_code(client)

    assert read_error(response) == (429, "rate_limited")
    assert (response.json()["retry_after_seconds"], response.headers["Retry-After"]) == (20, "20")


async def test_simultaneous_requests_send_one_code(client):
    responses = await asyncio.gather(*(request_code(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 429, 429]


async def test_email_gets_5_codes_per_hour(client, clock):
    for _ in range(5):
        read_json(await request_code(client))
        clock.time += timedelta(minutes=1)

    assert (await request_code(client)).json()["retry_after_seconds"] == 3300


async def test_ip_address_gets_60_codes_per_10_minutes(app, client):
    for index in range(60):
        read_json(await request_code(client, f"user{index}@example.com"))
    other_transport = httpx.ASGITransport(app, client=("192.0.2.1", 50_000))
    other_client = httpx.AsyncClient(transport=other_transport, base_url="http://localhost")

    assert (await request_code(client)).json()["retry_after_seconds"] == 600
    assert (await request_code(other_client)).status_code == 200


@pytest.mark.parametrize(
    ("table_name", "retention_minutes"), [("login_codes", 9), ("rate_limit_hits", 60)]
)
async def test_job_deletes_expired_rows(code, market, execute_sql, table_name, retention_minutes):
    query = f"SELECT EXISTS (SELECT FROM {table_name})"

    await market.advance_clock(minutes=retention_minutes)
    assert await execute_sql(query) == [(True,)]

    await market.advance_clock(minutes=1)
    assert await execute_sql(query) == [(False,)]
