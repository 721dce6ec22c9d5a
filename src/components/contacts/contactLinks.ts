import type { Contact } from '../../api/contacts';

/** Returns the URL for each way to reach a contact, or null where its address is missing. */
export function buildContactLinks({ phone, email }: Pick<Contact, 'phone' | 'email'>) {
  return {
    call: phone && `tel:${phone}`,
    // WhatsApp needs the calling code, which a number gets only when the server has it.
    whatsapp: phone?.startsWith('+') ? `https://wa.me/${phone.slice(1)}` : null,
    // An address may contain `?` or `&`, which would otherwise add headers to the email.
    email: email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`,
  };
}
