from enum import StrEnum
from functools import cache
from ipaddress import ip_address
from pathlib import Path
from typing import Self

from pydantic import Field, HttpUrl, SecretStr, field_validator, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 10


class SmtpSecurity(StrEnum):
    STARTTLS = "starttls"
    TLS = "tls"
    NONE = "none"


def is_loopback(host: str) -> bool:
    try:
        return ip_address(host.strip("[]")).is_loopback
    except ValueError:
        return host == "localhost"


class DatabaseSettings(BaseSettings):
    """The subset of the settings that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    database_pool_size: int = Field(default=10, ge=1)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    secret_key: SecretStr
    public_url: HttpUrl
    storage_directory: Path
    smtp_host: str
    smtp_port: int = 587
    smtp_security: SmtpSecurity = SmtpSecurity.STARTTLS
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: str

    @field_validator("secret_key")
    @classmethod
    def reject_weak_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            raise ValueError(
                f"SECRET_KEY needs at least {MIN_SECRET_LENGTH} characters, "
                f"{MIN_SECRET_DISTINCT_CHARACTERS} of them distinct; "
                "generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("public_url")
    @classmethod
    def require_https(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https" and not is_loopback(public_url.host or ""):
            raise ValueError("PUBLIC_URL must use https unless its host is a loopback address")
        return public_url

    @field_validator("storage_directory")
    @classmethod
    def require_absolute_path(cls, storage_directory: Path) -> Path:
        """The API and the worker can have different working directories."""
        if not storage_directory.is_absolute():
            raise ValueError("STORAGE_DIRECTORY must be an absolute path")
        return storage_directory

    @model_validator(mode="after")
    def require_smtp_encryption(self) -> Self:
        if self.smtp_security is SmtpSecurity.NONE and not is_loopback(self.smtp_host):
            raise ValueError("SMTP_SECURITY=none requires SMTP_HOST to be a loopback address")
        return self

    def build_public_url(self, path: str) -> str:
        return str(self.public_url).rstrip("/") + path


@cache
def get_settings() -> Settings:
    return Settings()
