import { shareholders } from '@/tests/journeys/shareholders';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(shareholders))('%s', (_name, journey) => journey(user));
