import pytest

from belfry.channels.email.rendering import render_body
from belfry.core.protocols.channel_sender import Channel, FailureReason, SendError

ADDRESS = "ana@example.com"


def test_text_message_names_the_inviter_and_offers_stop(invite, senders):
    url = invite(address="07400 123456", region="GB").json()["url"]

    [message] = senders[Channel.SMS].messages
    assert message.address == "+447400123456"
    assert message.text == (
        f'Belfry: Maya invited you to share expenses in "Flat <4B>".\nJoin: {url}\nReply STOP to opt out.'
    )


def test_email_links_to_the_invitation_and_the_opt_out(invite, senders):
    url = invite(address=" Ana@Example.COM ").json()["url"]

    html = render_body(senders[Channel.EMAIL].messages[0], accepts_replies=False).html

    assert f'href="{url}"' in html
    assert f'href="{url}/stop"' in html


def test_invitee_with_an_account_is_notified_in_the_app(other_account, invite, push_sender):
    url = invite(address=other_account.user.email).json()["url"]

    [message] = push_sender.messages
    assert message.owner_id == other_account.user.id
    assert url.endswith(message.link)


def test_non_member_cannot_invite(other_account, invite):
    assert invite(other_account).status_code == 404


def test_personal_space_takes_no_invitation(account, invite):
    [personal_space] = [space for space in account.list_records("spaces") if space["kind"] == "personal"]

    assert invite(target_id=personal_space["id"]).status_code == 404


def test_failed_send_stores_no_invitation(account, invite, senders):
    senders[Channel.EMAIL].next_outcomes = [SendError(FailureReason.REJECTED, "unknown mailbox")]

    assert invite(address=ADDRESS).json()["code"] == "send_failed"
    assert account.list_records("invitations") == []


def test_messages_to_one_address_are_rate_limited(invite):
    assert [invite(address=ADDRESS).status_code for _ in range(6)] == [200] * 5 + [429]


def test_opted_out_address_is_refused(client, invite):
    client.post(f"{invite(address=ADDRESS).json()['url']}/stop")

    assert invite(address=ADDRESS).json()["code"] == "opted_out"


def test_opt_out_can_be_reversed(client, invite):
    url = invite(address=ADDRESS).json()["url"]
    client.post(f"{url}/stop")

    client.post(f"{url}/start")

    assert invite(address=ADDRESS).status_code == 200


def test_opening_the_opt_out_page_changes_nothing(client, invite):
    client.get(f"{invite(address=ADDRESS).json()['url']}/stop")

    assert invite(address=ADDRESS).status_code == 200


def test_landing_page_links_to_the_app(client, url):
    assert f'href="belfry://invite/{url.rpartition("/")[2]}"' in client.get(url).text


def test_landing_page_escapes_the_name(client, url):
    assert "Flat &lt;4B&gt;" in client.get(url).text


def test_landing_page_of_an_expired_invitation_omits_the_name(client, url, clock):
    clock.advance_time(days=7)

    response = client.get(url)

    assert response.status_code == 404
    assert "Flat" not in response.text


@pytest.mark.parametrize("field", ["email", "phone"])
def test_own_address_is_refused(account, invite, field):
    assert invite(address=getattr(account.user, field).upper()).json()["code"] == "own_address"
