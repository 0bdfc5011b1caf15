import { Banner } from '..';
import type { Contact } from '@/services/api/types';

export function OptOutBanners({ contact }: { contact: Contact }) {
  return (
    <>
      {contact.is_phone_opted_out && (
        <Banner
          title="Opted out of texts, WhatsApp and calls"
          message="They can text START to get them again."
        />
      )}
      {contact.is_email_opted_out && (
        <Banner
          title="Opted out of e-mails"
          message="They can reply START to get them again."
        />
      )}
    </>
  );
}
