import { saving } from '@/tests/journeys/saving';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(saving))('%s', (_name, journey) => journey(user));
