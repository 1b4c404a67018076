import pytest

from tests import factories
from tests.support import get_error
from trenchlog.rate_limits import RateLimit
from trenchlog.welds import review


def post_note(client, account, weld, text):
    return client.post(f"/welds/{weld.id}/notes", json={"text": text}, headers=account.headers)


def post_invalidation(client, account, weld, reason):
    body = {"reason": reason}
    return client.post(f"/welds/{weld.id}/invalidation", json=body, headers=account.headers)


def test_history_keeps_every_entry_with_its_actor(client, weld, manager, viewer):
    post_note(client, manager, weld, "First")
    post_note(client, manager, weld, "Second")
    post_invalidation(client, manager, weld, "Wet pipe")

    detail = client.get(f"/welds/{weld.id}", headers=viewer.headers).json()

    assert [(entry["kind"], entry["text"], entry["actorName"]) for entry in detail["history"]] == [
        ("note", "First", "Maria Manager"),
        ("note", "Second", "Maria Manager"),
        ("invalidation", "Wet pipe", "Maria Manager"),
    ]
    assert (detail["note"], detail["status"], detail["result"]) == ("Second", "invalid", "ok")


@pytest.mark.parametrize("post_review", [post_note, post_invalidation])
def test_repeat_adds_no_history_entry(client, weld, manager, post_review):
    post_review(client, manager, weld, "Wet pipe")

    assert len(post_review(client, manager, weld, "Wet pipe").json()["history"]) == 1


@pytest.mark.parametrize("post_review", [post_note, post_invalidation])
def test_author_cannot_review(client, weld, welder, post_review):
    assert get_error(post_review(client, welder, weld, "Text")) == (403, "role_not_allowed")


@pytest.mark.parametrize("post_review", [post_note, post_invalidation])
def test_completed_project_rejects_a_review(client, project, weld, manager, post_review):
    factories.complete_project(project)

    assert get_error(post_review(client, manager, weld, "Text")) == (409, "project_completed")


def test_invalidation_requires_a_reason(client, weld, manager):
    assert post_invalidation(client, manager, weld, " \n").json()["fields"] == {
        "reason": "required"
    }


def test_second_invalidation_does_not_replace_the_reason(client, weld, manager):
    post_invalidation(client, manager, weld, "Wet pipe")

    response = post_invalidation(client, manager, weld, "Other reason")

    assert get_error(response) == (409, "weld_already_invalid")


@pytest.mark.parametrize("post_review", [post_note, post_invalidation])
def test_reviews_are_rate_limited(client, weld, manager, monkeypatch, post_review):
    monkeypatch.setattr(review, "REVIEWS_PER_USER", RateLimit("test-reviews", "1 per hour"))
    post_review(client, manager, weld, "Wet pipe")

    assert get_error(post_review(client, manager, weld, "Wet pipe")) == (429, "rate_limited")
