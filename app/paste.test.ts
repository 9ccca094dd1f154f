import { paste } from '@/tests/journeys/paste';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(paste))('%s', (_name, journey) => journey(user));
