import { SetupError } from '../settings.js';

/** Runs a command. A problem with the setup ends it with one line and no stack. */
export async function command(run) {
  try {
    await run();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
