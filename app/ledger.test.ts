import { ledger } from '@/tests/journeys/ledger';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(ledger))('%s', (_name, journey) => journey(user));
