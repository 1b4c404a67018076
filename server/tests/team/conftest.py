import pytest

from tests import factories


@pytest.fixture
def recipient():
    return factories.create_account()
