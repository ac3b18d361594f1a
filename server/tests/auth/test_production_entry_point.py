from tests.support.api_user import read_json
from tests.support.sockets import connect_to_port

ENVIRONMENT = {
    "PARTNER_BROKER_URL": "https://example.com/broker",
    "CONTACT_EMAIL": "support@example.com",
    "SMTP_HOST": "127.0.0.1",
    "SMTP_SENDER": "login@example.com",
    "PRICE_SEED": "s" * 32,
}


async def test_server_exits_naming_every_missing_setting(start_server_process):
    server = await start_server_process("pipkin.main")

    assert await server.wait_for_exit_code() == 1
    assert server.read_log().splitlines() == [
        "PARTNER_BROKER_URL: Field required",
        "CONTACT_EMAIL: Field required",
        "SMTP_HOST: Field required",
        "SMTP_SENDER: Field required",
        "PRICE_SEED: Field required",
    ]


async def test_empty_setting_counts_as_missing(start_server_process):
    server = await start_server_process("pipkin.main", **ENVIRONMENT | {"SMTP_HOST": ""})

    assert await server.wait_for_exit_code() == 1
    assert server.read_log() == "SMTP_HOST: Field required\n"


async def test_short_seed_is_refused_and_not_printed(start_server_process):
    server = await start_server_process("pipkin.main", **ENVIRONMENT | {"PRICE_SEED": "s" * 31})

    assert await server.wait_for_exit_code() == 1
    assert server.read_log().startswith("PRICE_SEED: ")
    assert "s" * 31 not in server.read_log()


async def test_user_signs_in_and_no_secret_is_logged(app, start_server_process, smtp_server):
    email = "kumo@example.com"
    server = await start_server_process(
        "pipkin.main", **ENVIRONMENT, SMTP_PORT=str(smtp_server.port)
    )
    await server.wait_until_listening()

    read_json(await server.send_request("POST", "/auth/request", json={"email": email}))
    code = smtp_server.messages[0]["Subject"][:6]
    response = await server.send_request(
        "POST", "/auth/verify", json={"email": email, "code": code}
    )
    token = read_json(response)["token"]
    async with connect_to_port(server.port) as socket:
        await socket.send_json(type="authenticate", token=token)
        await socket.receive_event("heartbeat")
    await server.terminate()

    log = server.read_log()
    assert "Application shutdown complete" in log
    assert [secret for secret in (email, code, token, "s" * 32) if secret in log] == []
