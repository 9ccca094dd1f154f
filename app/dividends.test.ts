import { dividends } from '@/tests/journeys/dividends';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(dividends))('%s', (_name, journey) => journey(user));
