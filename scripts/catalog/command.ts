/** Runs a command that takes one path. A failure is one line and exit code 1. */
export async function runWithPath(usage: string, work: (path: string) => unknown): Promise<void> {
  const [path, ...surplus] = process.argv.slice(2);
  try {
    if (path === undefined || surplus.length > 0) throw new Error(`Usage: npm run ${usage}`);
    await work(path);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
