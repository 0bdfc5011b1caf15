from belfry.channels.email.sender import EmailSender
from belfry.channels.email.settings import SmtpSettings
from belfry.channels.sender import Channel, ChannelSender


def create_channel_senders() -> dict[Channel, ChannelSender]:
    """Create a sender for each channel whose gateway settings are present."""
    senders: dict[Channel, ChannelSender] = {}
    smtp_settings = SmtpSettings()
    if smtp_settings.host:
        senders[Channel.EMAIL] = EmailSender(smtp_settings)
    return senders
