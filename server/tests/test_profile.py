def test_profile_is_stored_trimmed(client, manager):
    body = {"displayName": " Şule  Yılmaz\n", "company": " ", "canCreateProjects": False}

    client.put("/me", json=body, headers=manager.headers)

    expected = {"displayName": "Şule Yılmaz", "company": None, "canCreateProjects": False}
    assert expected.items() <= client.get("/me", headers=manager.headers).json().items()
