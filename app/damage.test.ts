import { damage } from '@/tests/journeys/damage';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(damage))('%s', (_name, journey) => journey(user));
