import { issueToAll } from '@/tests/journeys/issueToAll';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(issueToAll))('%s', (_name, journey) => journey(user));
