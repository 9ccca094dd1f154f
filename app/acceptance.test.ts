import { acceptance } from '@/tests/journeys/acceptance';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(acceptance))('%s', (_name, journey) => journey(user));
