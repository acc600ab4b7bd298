import { SetupError } from './config';

/** Runs an entry point. A wrong setting ends it with a sentence instead of a stack trace. */
export async function runProgram(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
