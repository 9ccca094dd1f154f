import { acceptance } from '@/tests/journeys/acceptance';
import { ledger } from '@/tests/journeys/ledger';
import { money } from '@/tests/journeys/money';
import { saving } from '@/tests/journeys/saving';
import { shareholders } from '@/tests/journeys/shareholders';

import { test } from './browserUser';

for (const [name, journey] of Object.entries({
  ...acceptance,
  ...ledger,
  ...money,
  ...saving,
  ...shareholders,
})) {
  test(name, ({ user }) => journey(user));
}
