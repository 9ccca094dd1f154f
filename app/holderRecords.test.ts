import { holderRecords } from '@/tests/journeys/holderRecords';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(holderRecords))('%s', (_name, journey) => journey(user));
