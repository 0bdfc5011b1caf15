from fastapi import APIRouter

from belfry.accounts.auth.dependencies import LanguageWorkUser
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
from belfry.core.dependencies import CurrentRuntime
from belfry.core.errors import ErrorResponse

router = APIRouter(prefix="/ai", tags=["ai"], responses={503: {"model": ErrorResponse}})


@router.post("/assistant")
def interpret_message(
    runtime: CurrentRuntime, user: LanguageWorkUser, body: AssistantRequest
) -> AssistantReply:
    """Propose cards and typed queries for a message. To confirm a card, create its record."""
    dates = create_date_context(runtime.clock.now(), body.time_zone, body.locale)
    context = load_user_context(runtime, user, dates)
    return get_interpreter(get_ai_service(runtime.settings)).interpret_message(
        body.message, context, body.open_card, body.open_question, body.previous_query
    )


@router.post("/title-time")
def parse_title_time(
    runtime: CurrentRuntime, _user: LanguageWorkUser, body: TitleTimeRequest
) -> TitleTimeResponse:
    dates = create_date_context(runtime.clock.now(), body.time_zone, body.locale)
    return TitleTimeResponse(proposal=get_ai_service(runtime.settings).parse_title_time(body.title, dates))


@router.post("/expense-category")
def propose_expense_category(
    runtime: CurrentRuntime, user: LanguageWorkUser, body: CategoryRequest
) -> CategoryResponse:
    with runtime.begin_transaction() as transaction:
        categories = load_categories(transaction.session, user.id)[body.space_id]
        history = load_expense_history(transaction.session, user.id)
    return CategoryResponse(
        proposal=get_ai_service(runtime.settings).propose_category(body.note, categories, history)
    )


@router.post("/alert-drafts")
def draft_team_alert(
    runtime: CurrentRuntime, _user: LanguageWorkUser, body: AlertDraftRequest
) -> AlertDrafts:
    return get_ai_service(runtime.settings).draft_alert(body.prompt, body.team_name)
