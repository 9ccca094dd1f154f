import { money } from '@/tests/journeys/money';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(money))('%s', (_name, journey) => journey(user));
