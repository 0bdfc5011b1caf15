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
