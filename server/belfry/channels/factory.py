from belfry.channels.email.sender import EmailSender
from belfry.channels.email.settings import SmtpSettings
from belfry.channels.sender import Channel, ChannelSender
from belfry.channels.sms.sender import KannelSender
from belfry.channels.sms.settings import KannelSettings


def create_channel_senders() -> dict[Channel, ChannelSender]:
    """Create a sender for each channel whose gateway settings are present."""
    senders: dict[Channel, ChannelSender] = {}
    smtp_settings = SmtpSettings()
    if smtp_settings.host:
        senders[Channel.EMAIL] = EmailSender(smtp_settings)
    if kannel_settings := KannelSettings.load_if_configured():
        senders[Channel.SMS] = KannelSender(kannel_settings)
    return senders
