import { ENGLISH } from '@/tests/samples';

import { readPrice } from './numberFields';

const read = (text, chosen) => readPrice(text, chosen, ['JPY', 'USD', 'CAD', 'EUR'], ENGLISH);

test.each([
  ['1.50', 'JPY', 'JPY'],
  ['USD 1.50', 'JPY', 'USD'],
  ['1,50 €', 'JPY', 'EUR'],
  ['$1.50', 'CAD', 'CAD'],
])('%s with %s chosen is in %s', (text, chosen, currency) => {
  expect(read(text, chosen)).toEqual({ ok: true, value: { amount: '1.5', currency } });
});

test.each(['$1.50', 'GBP 1.50'])('%s is refused, since it names no single currency on offer', (text) => {
  expect(read(text, 'JPY')).toMatchObject({ ok: false, message: expect.stringContaining('in JPY') });
});
