from fastapi.responses import HTMLResponse

from belfry.accounts.models import User
from belfry.contacts.opt_outs import add_opt_out, has_opt_out, remove_opt_out
from belfry.core.runtime import Transaction
from belfry.core.templating import render_page
from belfry.invitations.codes import format_code
from belfry.invitations.service import find_open_target, get_display_name, lock_invitation

TEMPLATE_PATH = "invitations/templates/landing.html"


def set_opt_out(transaction: Transaction, code: str, is_opted_out: bool) -> None:
    invitation = lock_invitation(transaction.session, code)
    if invitation and invitation.address:
        update_opt_out = add_opt_out if is_opted_out else remove_opt_out
        update_opt_out(transaction, invitation.address, invitation.owner_id)


def render_landing_page(transaction: Transaction, code: str, shows_opt_out: bool = False) -> HTMLResponse:
    invitation = lock_invitation(transaction.session, code)
    if invitation is None:
        return render_page(TEMPLATE_PATH, status_code=404, invitation=None, target=None)
    inviter_name = get_display_name(transaction.session.get_one(User, invitation.owner_id))
    if shows_opt_out and invitation.address:
        return render_page(
            "invitations/templates/opt_out.html",
            invitation=invitation,
            inviter_name=inviter_name,
            is_opted_out=has_opt_out(transaction, invitation.address, invitation.owner_id),
        )
    target = find_open_target(transaction, invitation)
    return render_page(
        TEMPLATE_PATH,
        status_code=200 if target else 404,
        invitation=invitation,
        target=target,
        inviter_name=inviter_name,
        formatted_code=format_code(invitation.code),
    )
