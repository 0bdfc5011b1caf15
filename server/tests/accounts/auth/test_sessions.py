def get_session_path(account):
    return f"/auth/sessions/{account.get('/auth/sessions').json()['current']['id']}"


def test_sign_out_revokes_the_token(account):
    account.delete("/auth/session")

    assert account.get("/sync").status_code == 401


def test_modified_token_is_refused(account):
    account.token = account.token[:-4] + "AAAA"

    assert account.get("/sync").status_code == 401


def test_session_expires_after_180_idle_days(account, clock):
    clock.advance_time(days=181)

    assert account.get("/sync").status_code == 401


def test_request_extends_the_session(account, clock):
    clock.advance_time(days=100)
    account.get("/sync")
    clock.advance_time(days=100)

    assert account.get("/sync").status_code == 200


def test_list_separates_the_current_session_from_the_others(account, tablet, other_account):
    sessions = account.get("/auth/sessions").json()

    assert sessions["current"]["device_name"] == "Test phone"
    assert [session["device_name"] for session in sessions["others"]] == ["Tablet"]


def test_revocation_ends_only_that_session(account, tablet):
    account.delete(get_session_path(tablet))

    assert tablet.get("/sync").json()["code"] == "unauthorized"
    assert account.get("/sync").status_code == 200


def test_session_of_another_account_cannot_be_revoked(account, other_account):
    assert account.delete(get_session_path(other_account)).status_code == 404
