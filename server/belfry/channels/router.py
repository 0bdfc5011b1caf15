from fastapi import APIRouter

from belfry.channels.sms import webhooks as kannel_webhooks
from belfry.channels.whatsapp import webhooks as whatsapp_webhooks

router = APIRouter(prefix="/webhooks", tags=["webhooks"])
router.include_router(kannel_webhooks.router)
router.include_router(whatsapp_webhooks.router)
