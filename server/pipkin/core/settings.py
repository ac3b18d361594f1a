"""Settings, read from the environment variables of the same names."""

from typing import Annotated, Literal

from pydantic import EmailStr, Field, HttpUrl, PostgresDsn, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class Settings(EnvironmentSettings):
    """What the application needs, whichever mailer and price feed it receives."""

    database_url: PostgresDsn
    partner_broker_url: HttpUrl
    contact_email: EmailStr


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    encryption: Literal["starttls", "tls"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: EmailStr


class PriceSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="PRICE_")

    # A short seed can be recovered from a few public prices, which reveals all future prices.
    seed: Annotated[SecretStr, Field(min_length=32)]
