import { expect, it } from 'vitest';
import { stepsOf } from './stages.js';

const statesAfter = (...stages) =>
  stepsOf({
    stage: stages.at(-1),
    stageDates: Object.fromEntries(stages.map((stage) => [stage, '2027-03-10T00:00:00.000Z'])),
  })
    .map(({ state }) => state)
    .join(' ');

it('shows a stage that was passed over as skipped', () => {
  expect(statesAfter('nominated', 'vessel_assigned', 'loading', 'in_transit', 'at_terminal')).toBe(
    'done done done done skipped current upcoming upcoming',
  );
});

it('ends the steps of a cancelled cargo where it stopped', () => {
  expect(statesAfter('nominated', 'vessel_assigned', 'cancelled')).toBe('done done cancelled');
});
