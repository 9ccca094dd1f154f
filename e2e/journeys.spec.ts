import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

import { test } from './browserUser';

const load = createRequire(resolve('tests/journeys/steps.ts'));

// Each file but the steps exports its journeys by name.
for (const file of readdirSync('tests/journeys').filter((name) => name !== 'steps.ts')) {
  const [journeys] = Object.values(load(`./${file}`));
  for (const [name, journey] of Object.entries(journeys)) test(name, ({ user }) => journey(user));
}
