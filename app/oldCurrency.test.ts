import { oldCurrency } from '@/tests/journeys/oldCurrency';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(oldCurrency))('%s', (_name, journey) => journey(user));
