import { statement } from '@/tests/journeys/statement';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(statement))('%s', (_name, journey) => journey(user));
