"""The production entry point: `python -m pipkin.main [--host ADDRESS] [--port N]`."""

import argparse
import logging
import sys
from contextlib import suppress

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from pipkin.app import create_app, create_server
from pipkin.auth.mailer import SmtpMailer
from pipkin.core.clock import SystemClock
from pipkin.core.settings import PriceSettings, Settings, SmtpSettings
from pipkin.market.price_feed import RandomWalkFeed


def list_settings_errors(settings_type: type[BaseSettings]) -> list[str]:
    """Return one line for each missing or invalid environment variable of `settings_type`."""
    try:
        settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config["env_prefix"]
        return [
            f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
    return []


def main() -> None:
    parser = argparse.ArgumentParser(description="Run the Pipkin server.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    settings_errors = [
        *list_settings_errors(Settings),
        *list_settings_errors(SmtpSettings),
        *list_settings_errors(PriceSettings),
    ]
    if settings_errors:
        sys.exit("\n".join(settings_errors))

    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    app = create_app(
        settings=Settings(),
        clock=SystemClock(),
        mailer=SmtpMailer(SmtpSettings()),
        price_feed=RandomWalkFeed(PriceSettings().seed.get_secret_value()),
    )
    with suppress(KeyboardInterrupt):
        create_server(app, host=arguments.host, port=arguments.port).run()


if __name__ == "__main__":
    main()
