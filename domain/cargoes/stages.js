import { documentLabel, isMissing } from '../documents/rules.js';
import { problem } from '../refusal.js';
import { STAGES } from '../vocabulary.js';

const FLOW = STAGES.filter((stage) => stage !== 'cancelled');
const OPTIONAL = ['offshore_storage', 'refining'];

export const OPEN_STAGES = FLOW.filter((stage) => stage !== 'delivered');
export const BEFORE_LOADING = ['nominated', 'vessel_assigned'];
export const UNDER_WAY = OPEN_STAGES.filter((stage) => !BEFORE_LOADING.includes(stage));

export const stagesBefore = (stage) => FLOW.slice(0, FLOW.indexOf(stage));

/** The stages in which a cargo is on its vessel, or waiting for it. */
export const SEABORNE = stagesBefore('at_terminal');

export const isOpen = (cargo) => OPEN_STAGES.includes(cargo.stage);
export const isOptionalStage = (stage) => OPTIONAL.includes(stage);

/** Where a cargo can go next: the following stage, and the one after it if that may be skipped. */
export function nextStages(cargo) {
  if (!isOpen(cargo)) return [];
  const next = FLOW.indexOf(cargo.stage) + 1;
  return FLOW.slice(next, next + (isOptionalStage(FLOW[next]) ? 2 : 1));
}

/** Everything that keeps a cargo, with its `documents`, from moving to a stage. */
export function stageBlockers(cargo, target) {
  const reachable = target === 'cancelled' ? isOpen(cargo) : nextStages(cargo).includes(target);
  const missing = target === 'delivered' ? cargo.documents.filter(isMissing) : [];
  return [
    !reachable &&
      problem('stageOutOfOrder', 'stage', {
        from: { term: `stage.${cargo.stage}` },
        to: { term: `stage.${target}` },
      }),
    target === 'vessel_assigned' && !cargo.vesselId && problem('vesselRequired', 'vesselId'),
    target === 'delivered' && !cargo.receivedQty && problem('receivedRequired', 'receivedQty'),
    missing.length > 0 && problem('documentsMissing', null, { documents: missing.map(documentLabel) }),
  ].filter(Boolean);
}

/** The stepper: each stage as done, current, skipped or upcoming, with the time it was reached. */
export function stepsOf({ stage: current, stageDates }) {
  const furthest = FLOW.findLastIndex((stage) => stageDates[stage]);
  const stages = current === 'cancelled' ? [...FLOW.slice(0, furthest + 1), current] : FLOW;
  const stateOf = (stage, index) => {
    if (stage === current) return { delivered: 'done', cancelled: 'cancelled' }[stage] ?? 'current';
    if (stageDates[stage]) return 'done';
    return index < furthest ? 'skipped' : 'upcoming';
  };
  return stages.map((stage, index) => ({
    stage,
    state: stateOf(stage, index),
    at: stageDates[stage] ?? null,
  }));
}
