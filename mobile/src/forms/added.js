import { createSignal } from '../lib/signal';

/** A form that was opened from a picker hands its new record back to that picker's field. */
export const [handBack, useHandedBack] = createSignal();
