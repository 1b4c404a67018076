import tomllib
from enum import StrEnum
from importlib.resources import files
from typing import Annotated

from fastapi import Depends, Request


class Language(StrEnum):
    DE = "de"
    EN = "en"
    ES = "es"
    FR = "fr"
    IT = "it"
    NL = "nl"


class Catalogue:
    """The messages of one package, read from its flat `messages/<language>.toml` files."""

    def __init__(self, package: str) -> None:
        directory = files(package) / "messages"
        self.messages: dict[Language, dict[str, str]] = {
            language: tomllib.loads((directory / f"{language}.toml").read_text("utf-8"))
            for language in Language
        }

    def get_text(self, language: Language, key: str, /, **values: object) -> str:
        """Fill the message's `{placeholders}` from `values`."""
        return self.messages[language][key].format(**values)


async def get_request_language(request: Request) -> Language:
    """Return the first supported language of Accept-Language, which clients sort by preference."""
    for entry in request.headers.get("accept-language", "").split(","):
        primary_tag = entry.partition(";")[0].partition("-")[0].strip().lower()
        if primary_tag in list(Language):
            return Language(primary_tag)
    return Language.EN


RequestLanguage = Annotated[Language, Depends(get_request_language)]
