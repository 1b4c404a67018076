import errno
import os
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from tests import factories
from tests.factories import build_jpeg
from tests.support import get_error, post_photo
from trenchlog import storage
from trenchlog.photos import images, service


def get_detail(client, account, weld):
    return client.get(f"/welds/{weld.id}", headers=account.headers).json()


def list_stored_files(project):
    return list(storage.get_file_path(f"photos/{project.id}").glob("*"))


def build_png():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


def test_other_devices_see_one_of_two_photos(client, weld, welder, viewer):
    post_photo(client, welder, weld.id)

    detail = get_detail(client, viewer, weld)

    assert (detail["receivedPhotoCount"], detail["photoCount"]) == (1, 2)


def test_repeat_of_the_fifth_photo_after_a_lost_response_keeps_five(client, project, welder):
    weld = factories.create_weld(project, welder, photo_count=5)
    photo_ids = [uuid4() for _ in range(5)]

    responses = [
        post_photo(client, welder, weld.id, photo_id=photo_id)
        for photo_id in [*photo_ids, photo_ids[-1]]
    ]

    assert {response.status_code for response in responses} == {200}
    assert get_detail(client, welder, weld)["receivedPhotoCount"] == 5
    assert len(list_stored_files(project)) == 5


def test_concurrent_repeats_store_one_photo(client, weld, welder):
    photo_id = uuid4()

    with ThreadPoolExecutor(6) as pool:
        responses = list(
            pool.map(lambda _: post_photo(client, welder, weld.id, photo_id=photo_id), range(6))
        )

    assert {response.status_code for response in responses} == {200}
    assert get_detail(client, welder, weld)["receivedPhotoCount"] == 1


def test_concurrent_uploads_stop_at_photo_count(client, project, weld, welder):
    with ThreadPoolExecutor(6) as pool:
        responses = list(pool.map(lambda _: post_photo(client, welder, weld.id), range(6)))

    expected = [(200, None)] * 2 + [(409, "photo_limit_reached")] * 4
    assert sorted(map(get_error, responses)) == expected
    assert len(list_stored_files(project)) == 2


def test_completed_project_accepts_only_repeats(client, project, weld, welder):
    photo_id = post_photo(client, welder, weld.id).json()["id"]
    factories.complete_project(project)

    assert post_photo(client, welder, weld.id, photo_id=photo_id).status_code == 200
    assert get_error(post_photo(client, welder, weld.id)) == (409, "project_completed")


@pytest.mark.parametrize(
    ("end_access", "expected"),
    [
        (lambda project, _: factories.complete_project(project), (409, "project_completed")),
        (factories.remove_member, (403, "not_a_member")),
    ],
    ids=["completion", "removal"],
)
def test_access_that_ends_during_the_upload_is_named(
    client, project, weld, welder, monkeypatch, end_access, expected
):
    def end_access_and_verify(content):
        end_access(project, welder)
        return images.verify_jpeg(content)

    monkeypatch.setattr(service, "verify_jpeg", end_access_and_verify)

    assert get_error(post_photo(client, welder, weld.id)) == expected


def test_other_bytes_under_a_stored_id_do_not_replace_the_file(client, weld, welder):
    photo = post_photo(client, welder, weld.id, build_jpeg(64, 48)).json()

    response = post_photo(client, welder, weld.id, build_jpeg(32, 32), photo["id"])

    assert get_error(response) == (409, "photo_conflict")
    assert client.get(photo["url"]).content == build_jpeg(64, 48)


def test_id_of_another_projects_photo_conflicts(client, weld, welder, outsider):
    hidden_weld = factories.create_weld(factories.create_project(outsider), outsider)
    hidden_photo = factories.create_photo(hidden_weld)

    response = post_photo(client, welder, weld.id, photo_id=hidden_photo.id)

    assert get_error(response) == (409, "photo_conflict")


def test_only_the_author_adds_photos(client, weld, manager):
    assert get_error(post_photo(client, manager, weld.id)) == (403, "not_weld_author")


@pytest.mark.parametrize(
    "content",
    [b"", b"<html>", build_png(), build_jpeg(640, 480)[:-1000]],
    ids=["empty", "html", "png", "truncated"],
)
def test_file_that_is_not_a_complete_jpeg_is_refused(client, project, weld, welder, content):
    assert get_error(post_photo(client, welder, weld.id, content)) == (422, "invalid_image")
    assert list_stored_files(project) == []


@pytest.mark.parametrize("edge_px", [5001, 65000])
def test_pixel_limit_is_checked_before_decoding(client, weld, welder, edge_px):
    assert edge_px**2 > images.MAX_IMAGE_PIXELS
    size_field = (48).to_bytes(2) + (64).to_bytes(2)
    content = build_jpeg(64, 48).replace(size_field, edge_px.to_bytes(2) * 2, 1)

    assert get_error(post_photo(client, welder, weld.id, content)) == (422, "image_too_large")


def test_full_disk_stores_neither_row_nor_partial_file(client, project, weld, welder, monkeypatch):
    def fail_fsync(descriptor):
        raise OSError(errno.ENOSPC, "No space left on device")

    storage.create_directory(storage.get_file_path(f"photos/{project.id}"))
    monkeypatch.setattr(os, "fsync", fail_fsync)

    assert get_error(post_photo(client, welder, weld.id)) == (503, "service_unavailable")
    assert get_detail(client, welder, weld)["photos"] == []
    assert list_stored_files(project) == []
