from belfry.channels.email.sender import EmailSender
from belfry.channels.email.settings import ImapSettings, SmtpSettings
from belfry.channels.sms.sender import KannelSender
from belfry.channels.sms.settings import KannelSettings
from belfry.channels.voice.sender import VoiceSender
from belfry.channels.voice.settings import SipSettings
from belfry.channels.whatsapp.sender import WhatsAppSender
from belfry.channels.whatsapp.settings import WhatsAppSettings
from belfry.core.protocols.channel_sender import Channel, ChannelSender


def create_channel_senders() -> dict[Channel, ChannelSender]:
    """Create a sender for each channel whose gateway settings are present."""
    senders: dict[Channel, ChannelSender] = {}
    imap_settings = ImapSettings.load_if_configured()
    if smtp_settings := SmtpSettings.load_if_configured():
        senders[Channel.EMAIL] = EmailSender(smtp_settings, imap_settings)
    elif imap_settings:
        raise SystemExit("Invalid settings. SMTP_HOST: Field required when IMAP_HOST is set")
    if kannel_settings := KannelSettings.load_if_configured():
        senders[Channel.SMS] = KannelSender(kannel_settings)
    if whatsapp_settings := WhatsAppSettings.load_if_configured():
        senders[Channel.WHATSAPP] = WhatsAppSender(whatsapp_settings)
    if sip_settings := SipSettings.load_if_configured():
        senders[Channel.VOICE] = VoiceSender(sip_settings)
    return senders
