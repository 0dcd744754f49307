import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Node's arguments for the production entry point, as source and as `npm run build` leaves it. */
export const ENTRIES = {
  source: ['--import', 'tsx', 'server/main.ts'],
  built: ['dist/server/main.js'],
};

/** The real server in a process of its own, which can be killed and started again. */
export class ServerProcess {
  /** Everything that it has printed. */
  log = '';
  private child: ChildProcess | undefined;
  private readonly args: string[];
  private readonly settings: Record<string, string>;

  constructor(settings: Record<string, string>, args: string[] = ENTRIES.source) {
    this.settings = settings;
    this.args = args;
  }

  get url(): string {
    return `http://127.0.0.1:${this.settings.PORT}`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves once it listens, and rejects with its log if it ends first. */
  start(): Promise<void> {
    const env = { ...process.env, HOST: '127.0.0.1', LOG_LEVEL: 'info', ...this.settings };
    const child = spawn(process.execPath, this.args, { env });
    this.child = child;
    return new Promise((resolve, reject) => {
      for (const output of [child.stdout, child.stderr]) {
        output.setEncoding('utf8').on('data', (lines: string) => {
          this.log += lines;
          if (lines.includes('"Listening"')) resolve();
        });
      }
      child.on('close', () => {
        this.child = undefined;
        reject(new Error(`The server did not start:\n${this.log}`));
      });
    });
  }

  /** Resolves to its exit code. */
  async stop(signal: 'SIGTERM' | 'SIGKILL' = 'SIGKILL'): Promise<number | null> {
    if (!this.child) return null;
    const closed = once(this.child, 'close');
    this.child.kill(signal);
    return ((await closed) as [number | null])[0];
  }
}
