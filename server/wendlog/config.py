"""Settings, each read from the environment variable of the same name in upper case."""

from typing import Annotated

from pydantic import (
    AnyUrl,
    HttpUrl,
    NameEmail,
    NonNegativeInt,
    SecretStr,
    UrlConstraints,
    field_validator,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")

SmtpUrl = Annotated[
    AnyUrl, UrlConstraints(allowed_schemes=["smtps", "smtp+starttls", "smtp"], host_required=True)
]


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str


class Settings(DatabaseSettings):
    secret_key: SecretStr
    geocoder_url: HttpUrl | None = None
    trusted_proxy_count: NonNegativeInt = 0

    @field_validator("secret_key")
    @classmethod
    def check_secret_key_strength(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
        ):
            raise ValueError(
                f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} random characters; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key


class MailSettings(EnvironmentSettings):
    smtp_url: SmtpUrl
    mail_from: NameEmail

    @field_validator("smtp_url")
    @classmethod
    def check_transport_security(cls, smtp_url: AnyUrl) -> AnyUrl:
        if smtp_url.scheme == "smtp" and smtp_url.host not in LOOPBACK_HOSTS:
            raise ValueError(
                "SMTP_URL may use the unencrypted smtp:// scheme only for localhost; "
                "use smtps:// or smtp+starttls://"
            )
        return smtp_url
