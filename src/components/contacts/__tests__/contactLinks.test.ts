import { buildContactLinks } from '../contactLinks';

it('builds the call, WhatsApp and email links', () => {
  expect(buildContactLinks({ phone: '+966550000123', email: 'sara@najm.example' })).toEqual({
    call: 'tel:+966550000123',
    whatsapp: 'https://wa.me/966550000123',
    email: 'mailto:sara@najm.example',
  });
});

it('offers no WhatsApp link for a number without a calling code', () => {
  expect(buildContactLinks({ phone: '0550000123', email: null }).whatsapp).toBeNull();
});

it('keeps URL syntax in an email address as text', () => {
  const { email } = buildContactLinks({ phone: null, email: 'a?bcc=b@najm.example' });

  expect(email).toBe('mailto:a%3Fbcc%3Db@najm.example');
});
