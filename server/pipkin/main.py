"""The production entry point: `python -m pipkin.main [--host ADDRESS] [--port N]`."""

import argparse
import logging
import sys
from contextlib import suppress
from typing import TypeVar

from pydantic import ValidationError
from pydantic_settings import BaseSettings

from pipkin.app import create_app, create_server
from pipkin.auth.mailer import SmtpMailer
from pipkin.core.clock import SystemClock
from pipkin.core.settings import PriceSettings, Settings, SmtpSettings
from pipkin.market.price_feed import RandomWalkFeed

SettingsType = TypeVar("SettingsType", bound=BaseSettings)


def load_settings(settings_type: type[SettingsType]) -> SettingsType:
    """Read `settings_type` from the environment, or exit naming each invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        prefix = settings_type.model_config["env_prefix"]
        sys.exit(
            "\n".join(
                f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
        )


def main() -> None:
    parser = argparse.ArgumentParser(description="Run the Pipkin server.")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()

    logging.basicConfig(format="%(asctime)s %(levelname)s %(name)s: %(message)s")
    app = create_app(
        settings=load_settings(Settings),
        clock=SystemClock(),
        mailer=SmtpMailer(load_settings(SmtpSettings)),
        price_feed=RandomWalkFeed(load_settings(PriceSettings).seed.get_secret_value()),
    )
    with suppress(KeyboardInterrupt):
        create_server(app, host=arguments.host, port=arguments.port).run()


if __name__ == "__main__":
    main()
