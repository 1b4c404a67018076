from datetime import timedelta

import jwt
import pytest

from tests.support import get_error
from trenchlog.auth import tokens
from trenchlog.database import get_current_time

INVALID_TOKEN = (401, "invalid_token")


def get_profile(client, access_token):
    return client.get("/me", headers={"Authorization": f"Bearer {access_token}"})


def refresh_tokens(client, refresh_token):
    return client.post("/auth/refresh", json={"refreshToken": refresh_token})


def read_claims(token):
    return jwt.decode(token, options={"verify_signature": False})


def sign_claims(claims):
    return jwt.encode(claims, tokens.get_signing_key(), tokens.ALGORITHM)


def test_missing_token_is_refused(client):
    assert get_error(client.get("/me")) == INVALID_TOKEN


def test_expired_token_is_refused(client, manager):
    claims = {**read_claims(manager.access_token), "exp": get_current_time() - timedelta(seconds=1)}

    assert get_error(get_profile(client, sign_claims(claims))) == INVALID_TOKEN


def test_token_without_expiry_is_refused(client, manager):
    claims = read_claims(manager.access_token)
    del claims["exp"]

    assert get_error(get_profile(client, sign_claims(claims))) == INVALID_TOKEN


def test_token_with_another_users_payload_is_refused(client, manager, outsider):
    header, _, signature = outsider.access_token.split(".")
    payload = manager.access_token.split(".")[1]

    assert get_error(get_profile(client, f"{header}.{payload}.{signature}")) == INVALID_TOKEN


def test_unsigned_token_is_refused(client, manager):
    token = jwt.encode(read_claims(manager.access_token), None, "none")

    assert get_error(get_profile(client, token)) == INVALID_TOKEN


def test_refresh_token_is_not_an_access_token(client, manager):
    assert get_error(get_profile(client, manager.refresh_token)) == INVALID_TOKEN


def test_access_token_is_not_a_refresh_token(client, manager):
    assert get_error(refresh_tokens(client, manager.access_token)) == INVALID_TOKEN


def test_refresh_can_be_repeated_after_a_lost_response(client, manager):
    refresh_tokens(client, manager.refresh_token)

    pair = refresh_tokens(client, manager.refresh_token).json()

    assert get_profile(client, pair["accessToken"]).status_code == 200


def test_refresh_restarts_both_lifetimes(client, manager):
    old_claims = {
        **read_claims(manager.refresh_token),
        "exp": get_current_time() + timedelta(days=1),
    }

    pair = refresh_tokens(client, sign_claims(old_claims)).json()

    now_s = get_current_time().timestamp()
    assert read_claims(pair["accessToken"])["exp"] - now_s == pytest.approx(15 * 60, abs=60)
    assert read_claims(pair["refreshToken"])["exp"] - now_s == pytest.approx(90 * 86400, abs=60)


def test_sign_out_revokes_both_tokens(client, manager):
    client.post("/auth/sign-out", json={"refreshToken": manager.refresh_token})

    assert get_error(refresh_tokens(client, manager.refresh_token)) == INVALID_TOKEN
    assert get_error(get_profile(client, manager.access_token)) == INVALID_TOKEN
