import { initializeI18n } from '../../../locales';
import { createCreditNoteSchema } from '../creditNoteSchema';

function parseCreditNote(scope: string, amounts: string[]) {
  const schema = createCreditNoteSchema('SAR', ['1600.00', '500.00']);
  return schema.safeParse({ reason: 'Smaller stage', scope, amounts });
}

beforeAll(() => initializeI18n('en'));

it('sends no lines for the whole invoice, whatever was typed before', () => {
  expect(parseCreditNote('whole', ['9999', '']).data).toEqual({ reason: 'Smaller stage' });
});

it('sends only the lines that have an amount', () => {
  expect(parseCreditNote('partial', ['', '400']).data?.lines).toEqual([
    { lineIndex: 1, amount: '400' },
  ]);
});

it('refuses more than is uncredited, beside that line', () => {
  expect(parseCreditNote('partial', ['1,700', '']).error?.issues).toMatchObject([
    { path: ['amounts', 0] },
  ]);
});

it('refuses a partial credit without an amount', () => {
  expect(parseCreditNote('partial', ['0', '']).error?.issues).toMatchObject([{ path: ['scope'] }]);
});
