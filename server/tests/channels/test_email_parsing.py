from email.message import EmailMessage

import pytest
from imap_tools import MailMessage

from belfry.channels.email.parsing import find_attachment_kind
from belfry.channels.email.reply_text import extract_reply_text

SENDER = "Belfry <belfry@example.com>"
ORIGINAL = "To confirm, reply DONE. To stop these e-mails, reply STOP."
BODIES_BY_PROGRAM = {
    "Gmail": f"{{text}}\n\nOn Fri, 8 Jan 2027 at 09:00, {SENDER} wrote:\n\n> {ORIGINAL}",
    "Gmail, wrapped": f"{{text}}\n\nOn Jan 8 at 9:00 AM Belfry <\nb@example.com> wrote:\n> {ORIGINAL}",
    "Apple Mail": f"{{text}}\n\n> On 8 Jan 2027, at 09:00, {SENDER} wrote:\n> \n> {ORIGINAL}",
    "Thunderbird": f"On 08/01/2027 09:00, Belfry wrote:\n> {ORIGINAL}\n\n{{text}}",
    "Yahoo": f"{{text}}\n    On Friday, 8 January 2027 at 09:00:00 GMT, {SENDER} wrote:  \n {ORIGINAL}",
    "Yahoo, one line": f"{{text}}    On Friday, January 8, 2027, 09:00 AM, {SENDER} wrote:  {ORIGINAL}",
    "Outlook": f"{{text}}\n{'_' * 32}\nFrom: {SENDER}\nSent: 08 January 2027 09:00\n\n{ORIGINAL}",
    "Outlook, German": f"{{text}}\n\n-----Ursprüngliche Nachricht-----\nVon: {SENDER}\n\n{ORIGINAL}",
    "Samsung": f"{{text}}-------- Original message --------From: {SENDER} Date: 08/01/2027 {ORIGINAL}",
    "Gmail, French": f"{{text}}\n\nLe ven. 8 janv. 2027 à 09:00, {SENDER} a\nécrit :\n> {ORIGINAL}",
    "Gmail, German": f"{{text}}\n\n{SENDER} schrieb am Fr., 8. Jan. 2027, 09:00:\n> {ORIGINAL}",
}


def extract_text(body, subject="Re: Maya: Tablets"):
    email = EmailMessage()
    email["Subject"] = subject
    email.set_content(body)
    return extract_reply_text(MailMessage.from_bytes(email.as_bytes()))


@pytest.mark.parametrize("program", BODIES_BY_PROGRAM)
@pytest.mark.parametrize("text", ["Hi,\n\nDone.", "Done\nOn my way home I fell", "Who is Belfry?"])
def test_whole_unquoted_text_is_extracted(program, text):
    assert extract_text(BODIES_BY_PROGRAM[program].format(text=text)) == text


@pytest.mark.parametrize("subject", ["STOP", "Re: STOP", "STOP Re: Maya: Tablets"])
def test_word_that_the_sender_put_in_the_subject_is_extracted(subject):
    assert extract_text(f"> {ORIGINAL}", subject) == "STOP"


@pytest.mark.parametrize(
    "subject", ["Re: Maya: Stop", "Maya: Stop", "AW: Re: Message from Maya", "Re: Maya R: Cancel"]
)
def test_original_subject_is_not_extracted(subject):
    assert extract_text("Done", subject) == "Done"


def test_reply_without_other_text_is_its_subject():
    assert extract_text("", "Re: Maya: Tablets - none left") == "Re: Maya: Tablets - none left"


@pytest.mark.parametrize(
    ("options", "expected_kind"), [({}, "image"), ({"disposition": "inline", "cid": "<logo@acme>"}, None)]
)
def test_image_is_an_attachment_unless_the_html_embeds_it(options, expected_kind):
    email = EmailMessage()
    email.set_content("Done")
    email.add_attachment(b"image", "image", "png", filename="image.png", **options)

    assert find_attachment_kind(email) == expected_kind
