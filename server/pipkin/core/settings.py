"""Settings, read from the environment variables of the same names."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """What the application needs, whichever mailer and price feed it receives."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: PostgresDsn
    partner_broker_url: HttpUrl
    contact_email: EmailStr


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_", hide_input_in_errors=True)

    host: str
    port: int = 587
    encryption: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


class PriceSettings(BaseSettings):
    model_config = SettingsConfigDict(env_prefix="PRICE_", hide_input_in_errors=True)

    # A short seed can be recovered from a few public prices, which reveals all future prices.
    seed: Annotated[SecretStr, Field(min_length=32)]
