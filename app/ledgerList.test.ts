import { ledgerList } from '@/tests/journeys/ledgerList';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(ledgerList))('%s', (_name, journey) => journey(user));
