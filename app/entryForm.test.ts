import { entryForm } from '@/tests/journeys/entryForm';
import { user } from '@/tests/phoneUser';

test.each(Object.entries(entryForm))('%s', (_name, journey) => journey(user));
