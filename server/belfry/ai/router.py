from fastapi import APIRouter

from belfry.ai.assistant.schemas import AssistantReply, AssistantRequest
from belfry.ai.context_loader import load_categories, load_expense_history, load_user_context
from belfry.ai.dates.context import create_date_context
from belfry.ai.schemas import (
    AlertDraftRequest,
    AlertDrafts,
    CategoryRequest,
    CategoryResponse,
    TitleTimeRequest,
    TitleTimeResponse,
)
from belfry.auth.dependencies import CurrentUser
from belfry.dependencies import RequestTransaction
from belfry.errors import ErrorResponse

router = APIRouter(prefix="/ai", tags=["ai"], responses={503: {"model": ErrorResponse}})


@router.post("/assistant")
def interpret_message(
    transaction: RequestTransaction, user: CurrentUser, body: AssistantRequest
) -> AssistantReply:
    """Propose cards and typed queries for a message. To confirm a card, create its record."""
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    context = load_user_context(transaction.session, user, dates)
    return transaction.runtime.ai.interpret_message(
        body.message, context, body.open_card, body.open_question, body.previous_query
    )


@router.post("/title-time")
def parse_title_time(
    transaction: RequestTransaction, _user: CurrentUser, body: TitleTimeRequest
) -> TitleTimeResponse:
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    return TitleTimeResponse(proposal=transaction.runtime.ai.parse_title_time(body.title, dates))


@router.post("/expense-category")
def propose_expense_category(
    transaction: RequestTransaction, user: CurrentUser, body: CategoryRequest
) -> CategoryResponse:
    categories = load_categories(transaction.session, user.id)[body.space_id]
    history = load_expense_history(transaction.session, user.id)
    return CategoryResponse(proposal=transaction.runtime.ai.propose_category(body.note, categories, history))


@router.post("/alert-drafts")
def draft_team_alert(
    transaction: RequestTransaction, _user: CurrentUser, body: AlertDraftRequest
) -> AlertDrafts:
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    return transaction.runtime.ai.draft_alert(body.prompt, body.team_name, dates)
