import { corrections } from '@/tests/journeys/corrections';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(corrections))('%s', (_name, journey) => journey(user));
