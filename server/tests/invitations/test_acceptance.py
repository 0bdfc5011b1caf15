from belfry.invitations.jobs import delete_expired_invitations


def accept_invitation(account, url, **fields):
    return account.post(f"{url}/accept", fields)


def find_own_member(account, space_id):
    return next(
        (
            member
            for member in account.list_records("space_members")
            if (member["space_id"], member["user_id"]) == (space_id, str(account.user.id))
        ),
        None,
    )


def remove_member(actor, account, space_id):
    actor.patch(f"/space-members/{find_own_member(account, space_id)['id']}", {"is_active": False})


def test_link_admits_several_people(create_account, url, space_id):
    invitees = [create_account("Jonas"), create_account("Priya")]

    for invitee in invitees:
        accept_invitation(invitee, url)

    assert all(find_own_member(invitee, space_id) for invitee in invitees)


def test_preview_grants_no_access(other_account, url, space_id):
    preview = other_account.get(f"{url}/preview").json()

    assert (preview["inviter_name"], preview["target_name"]) == ("Maya", "Flat <4B>")
    assert find_own_member(other_account, space_id) is None


def test_code_works_as_it_is_displayed(other_account, url):
    code = url.rpartition("/")[2].upper()

    assert accept_invitation(other_account, f"/invite/{code[:4]}-{code[4:8]} {code[8:]}").status_code == 204


def test_sent_invitation_admits_one_person(create_account, other_account, invite):
    url = invite(address="jonas@example.com").json()["url"]
    accept_invitation(other_account, url)

    assert accept_invitation(create_account("Priya"), url).json()["code"] == "invalid_invitation"


def test_repeated_acceptance_notifies_the_inviter_once(other_account, url, push_sender):
    responses = [accept_invitation(other_account, url) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert [message.title for message in push_sender.messages] == ["Jonas accepted your invitation"]


def test_invitee_claims_a_member_without_an_account(account, other_account, url, space_id):
    account.create_record("/space-members", space_id=space_id, name="Jo")
    [claimable_member] = other_account.get(f"{url}/preview").json()["claimable_members"]

    accept_invitation(other_account, url, claimed_member_id=claimable_member["id"])

    assert find_own_member(other_account, space_id)["id"] == claimable_member["id"]


def test_member_with_an_account_cannot_be_claimed(account, other_account, url, space_id):
    response = accept_invitation(
        other_account, url, claimed_member_id=find_own_member(account, space_id)["id"]
    )

    assert response.json()["code"] == "member_not_claimable"


def test_invitation_expires_after_seven_days(other_account, url, clock):
    clock.advance_time(days=7)

    assert accept_invitation(other_account, url).json()["code"] == "invalid_invitation"


def test_revoked_invitation_is_refused(account, other_account, invite):
    invitation = invite().json()

    account.delete(f"/invitations/{invitation['id']}")

    assert accept_invitation(other_account, invitation["url"]).json()["code"] == "invalid_invitation"


def test_only_the_inviter_can_revoke(other_account, invite):
    assert other_account.delete(f"/invitations/{invite().json()['id']}").status_code == 404


def test_removed_member_cannot_return_by_the_same_link(account, other_account, url, space_id):
    accept_invitation(other_account, url)

    remove_member(account, other_account, space_id)

    assert accept_invitation(other_account, url).json()["code"] == "invalid_invitation"


def test_removed_member_cannot_return_by_another_link(account, other_account, invite, url, space_id):
    accept_invitation(other_account, url)
    other_url = invite().json()["url"]

    remove_member(account, other_account, space_id)

    assert accept_invitation(other_account, other_url).json()["code"] == "invalid_invitation"


def test_removed_collaborator_cannot_return_by_another_link(account, other_account, invite):
    note_id = account.create_record("/notes", title="Shopping", body="", checklist=[], image_ids=[])
    url, other_url = (invite(target_kind="note", target_id=note_id).json()["url"] for _ in range(2))
    accept_invitation(other_account, url)

    account.delete(f"/notes/{note_id}/collaborators/{other_account.user.id}")

    assert accept_invitation(other_account, other_url).json()["code"] == "invalid_invitation"


def test_removed_member_can_be_invited_again(account, other_account, invite, url, space_id):
    accept_invitation(other_account, url)
    remove_member(account, other_account, space_id)

    assert accept_invitation(other_account, invite().json()["url"]).is_success


def test_link_stays_valid_after_a_member_leaves(create_account, other_account, url, space_id):
    accept_invitation(other_account, url)

    remove_member(other_account, other_account, space_id)

    assert accept_invitation(create_account("Priya"), url).is_success


def test_invitation_ends_when_its_inviter_is_removed(account, other_account, url, space_id):
    accept_invitation(other_account, url)

    remove_member(other_account, account, space_id)

    assert accept_invitation(account, url).json()["code"] == "invalid_invitation"


def test_clean_up_deletes_old_invitations(account, invite, runtime, clock):
    invite()
    clock.advance_time(days=38)
    recent_id = invite().json()["id"]

    delete_expired_invitations(runtime)

    assert [invitation["id"] for invitation in account.list_records("invitations")] == [recent_id]
