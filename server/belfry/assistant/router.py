from fastapi import APIRouter

from belfry.accounts.auth.dependencies import CurrentUser
from belfry.ai.dates.context import create_date_context
from belfry.ai.schemas import (
    AlertDraftRequest,
    AlertDrafts,
    CategoryRequest,
    CategoryResponse,
    TitleTimeRequest,
    TitleTimeResponse,
)
from belfry.ai.service import get_ai_service
from belfry.assistant.context_loader import load_categories, load_expense_history, load_user_context
from belfry.assistant.schemas import AssistantReply, AssistantRequest
from belfry.assistant.service import get_interpreter
from belfry.core.dependencies import RequestTransaction
from belfry.core.errors import ErrorResponse

router = APIRouter(prefix="/ai", tags=["ai"], responses={503: {"model": ErrorResponse}})


@router.post("/assistant")
def interpret_message(
    transaction: RequestTransaction, user: CurrentUser, body: AssistantRequest
) -> AssistantReply:
    """Propose cards and typed queries for a message. To confirm a card, create its record."""
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    context = load_user_context(transaction.session, user, dates)
    return get_interpreter(get_ai_service(transaction.runtime.settings)).interpret_message(
        body.message, context, body.open_card, body.open_question, body.previous_query
    )


@router.post("/title-time")
def parse_title_time(
    transaction: RequestTransaction, _user: CurrentUser, body: TitleTimeRequest
) -> TitleTimeResponse:
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    return TitleTimeResponse(
        proposal=get_ai_service(transaction.runtime.settings).parse_title_time(body.title, dates)
    )


@router.post("/expense-category")
def propose_expense_category(
    transaction: RequestTransaction, user: CurrentUser, body: CategoryRequest
) -> CategoryResponse:
    categories = load_categories(transaction.session, user.id)[body.space_id]
    history = load_expense_history(transaction.session, user.id)
    return CategoryResponse(
        proposal=get_ai_service(transaction.runtime.settings).propose_category(body.note, categories, history)
    )


@router.post("/alert-drafts")
def draft_team_alert(
    transaction: RequestTransaction, _user: CurrentUser, body: AlertDraftRequest
) -> AlertDrafts:
    dates = create_date_context(transaction.now, body.time_zone, body.locale)
    return get_ai_service(transaction.runtime.settings).draft_alert(body.prompt, body.team_name, dates)
