import type { FormField } from '../../../api/registration';
import { guestSchema, selectChanges, type GuestFormValues } from '../guestFormValues';

function buildField(id: string, label: Partial<FormField['label']>): FormField {
  const field = { eventId: 'event', options: [], required: false, order: 0 };
  return { ...field, id, kind: 'text', label: { en: null, ar: null, ...label } };
}

const FORM_FIELDS = [
  buildField('employer', { ar: 'جهة العمل' }),
  buildField('meal', { en: 'Meal' }),
];
const INITIAL_VALUES: GuestFormValues = {
  name: 'Layla Nasser',
  email: 'layla@example.com',
  phone: '',
  company: 'Najm',
  ticketTypeId: 'general',
  note: '',
  isVip: false,
  companionAllowance: '0',
  answers: { employer: 'Najm', meal: 'Fish' },
  sendTicket: false,
};

function selectEdits(edits: Partial<GuestFormValues>) {
  const values = guestSchema.parse({ ...INITIAL_VALUES, ...edits });
  return selectChanges(values, INITIAL_VALUES, FORM_FIELDS);
}

test('an untouched form changes nothing', () => {
  expect(selectEdits({})).toEqual({ answers: {} });
});

test('a cleared email is sent as null', () => {
  expect(selectEdits({ email: '' })).toEqual({ email: null, answers: {} });
});

test('the company also answers the form’s company question', () => {
  expect(selectEdits({ company: 'Wadi' })).toEqual({
    company: 'Wadi',
    answers: { employer: 'Wadi' },
  });
});

test('a changed allowance is sent as a number', () => {
  expect(selectEdits({ companionAllowance: '2' })).toEqual({ companionAllowance: 2, answers: {} });
});
