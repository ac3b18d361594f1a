import json
import math

import pytest

from tests.support.api_user import read_error

PREDICTION_ID = "00000000-0000-4000-8000-000000000001"
VALID_REQUESTS = [
    ("POST", "/auth/request", {"email": "kumo@example.com"}),
    ("POST", "/auth/verify", {"email": "kumo@example.com", "code": "012345"}),
    ("POST", "/account", {"nickname": "kumo"}),
    ("PUT", "/account/goal", {"amount_jpy": 1_200_000, "target_date": "2027-02-01"}),
    ("POST", f"/predictions/{PREDICTION_ID}/close", {"expected_price": "150.000"}),
    (
        "POST",
        "/predictions",
        {
            "id": PREDICTION_ID,
            "pair_code": "USD/JPY",
            "direction": "up",
            "lots": 1,
            "expected_price": "150.000",
        },
    ),
]


async def send_body(client, content, *, method="POST", path="/auth/request"):
    return await client.request(
        method, path, content=content, headers={"Content-Type": "application/json"}
    )


def read_invalid_field(response):
    assert read_error(response) == (422, "invalid_field")
    return response.json()["field"]


@pytest.mark.parametrize("value", ["ku\x00mo", "ku\ud800mo", math.nan, math.inf, None], ids=ascii)
async def test_unstorable_value_in_any_field_names_the_field(user, value):
    for method, path, body in VALID_REQUESTS:
        for field in body:
            content = json.dumps(body | {field: value})

            response = await send_body(user, content, method=method, path=path)

            assert read_invalid_field(response) == field


@pytest.mark.parametrize(
    ("field", "value"),
    [("lots", 3), ("expected_price", "NaN"), ("expected_price", "1e999999999")],
)
async def test_out_of_range_order_names_the_field(user, field, value):
    assert read_invalid_field(await user.send_order(**{field: value})) == field


@pytest.mark.parametrize(
    ("method", "path", "field"),
    [
        ("POST", "/auth/request", "email"),
        ("POST", "/account", "nickname"),
        ("PUT", "/account/goal", "amount_jpy"),
    ],
)
async def test_oversized_text_is_refused_before_normalization(user, method, path, field):
    combining_marks = "\u0301\u0316" * 15_000

    response = await user.request(method, path, json={field: combining_marks})

    assert response.json()["message"] == f"{field}: is too long: 30000 characters"


@pytest.mark.parametrize("email", ["kumo", "kumo@example.com\r\nBcc: sora@example.com"])
async def test_invalid_email_is_refused_and_not_echoed(client, email):
    response = await client.post("/auth/request", json={"email": email})

    assert response.json() == {
        "code": "invalid_field",
        "message": "email: must be an e-mail address",
        "field": "email",
    }


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        pytest.param(b'{"email":', (422, "invalid_field"), id="truncated"),
        pytest.param(b'{"email": "\xff"}', (400, "bad_request"), id="not UTF-8"),
        pytest.param(b"[" * 60_000, (400, "bad_request"), id="deeply nested"),
    ],
)
async def test_malformed_json_is_a_client_error(client, content, expected):
    assert read_error(await send_body(client, content)) == expected


@pytest.mark.parametrize(
    ("byte_count", "expected"), [(65_536, (200, None)), (65_537, (413, "request_entity_too_large"))]
)
async def test_body_is_limited_to_64_kib(client, byte_count, expected):
    content = b'{"email": "kumo@example.com"}'.ljust(byte_count)

    assert read_error(await send_body(client, content)) == expected


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert (await send_body(client, generate_chunks())).status_code == 413


async def test_body_limit_applies_to_a_route_that_reads_no_body(user):
    assert (await send_body(user, b" " * 65_537, path="/auth/signout")).status_code == 413


async def test_unknown_route_has_the_error_shape(client):
    assert (await client.get("/missing")).json() == {"code": "not_found", "message": "Not Found"}
