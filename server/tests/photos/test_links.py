from datetime import timedelta

from tests.factories import build_jpeg
from tests.support import get_error, post_photo
from trenchlog import signing


def test_signed_link_serves_the_original_bytes(client, weld, welder, viewer):
    content = build_jpeg()
    post_photo(client, welder, weld.id, content)

    [photo] = client.get(f"/welds/{weld.id}", headers=viewer.headers).json()["photos"]

    assert client.get(photo["url"]).content == content


def test_tampered_link_is_refused(client, weld, welder):
    url = post_photo(client, welder, weld.id).json()["url"]

    assert get_error(client.get(url.replace("token=", "token=A"))) == (403, "invalid_link")


def test_thumbnail_link_does_not_open_the_original(client, weld, welder):
    url = post_photo(client, welder, weld.id).json()["thumbnailUrl"]

    assert get_error(client.get(url.replace("/thumbnail", "/original"))) == (403, "invalid_link")


def test_expired_link_is_refused(client, weld, welder, monkeypatch):
    url = post_photo(client, welder, weld.id).json()["url"]
    monkeypatch.setattr(signing, "LINK_LIFETIME", timedelta(seconds=-1))

    assert get_error(client.get(url)) == (403, "invalid_link")
