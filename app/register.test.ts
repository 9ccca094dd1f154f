import { register } from '@/tests/journeys/register';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(register))('%s', (_name, journey) => journey(user));
