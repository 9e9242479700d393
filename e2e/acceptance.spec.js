import { ACCEPTANCE_CHECKS } from '../test/acceptance';
import { test } from './player';

for (const [name, check] of Object.entries(ACCEPTANCE_CHECKS)) {
  test(name, ({ launch }) => check(launch));
}
