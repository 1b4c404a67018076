from pathlib import Path
from string import Formatter

import pytest

import trenchlog
from trenchlog.translation import Catalogue, Language

PACKAGES = sorted(
    f"trenchlog.{path.parent.name}" for path in Path(trenchlog.__file__).parent.glob("*/messages")
)


def get_placeholders(messages):
    return {
        key: {name for _, name, _, _ in Formatter().parse(text) if name}
        for key, text in messages.items()
    }


@pytest.mark.parametrize("language", sorted(set(Language) - {Language.EN}))
@pytest.mark.parametrize("package", PACKAGES)
def test_translation_has_the_english_keys_and_placeholders(package, language):
    messages = Catalogue(package).messages

    assert get_placeholders(messages[language]) == get_placeholders(messages[Language.EN])
