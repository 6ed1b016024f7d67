const {
  KillOnSignal,
  LogError,
  LogOutput,
  Logger,
  createConcurrently,
} = require('concurrently');
const { waitForPort } = require('./ports');
const { SetupError } = require('./SetupError');

const quoteArgument = argument => `'${argument.replaceAll("'", "'\\''")}'`;

/** Processes that stop together: the first one to exit aborts `signal`. Signals reach them all. */
class ProcessGroup {
  #abortController = new AbortController();
  #outputStream;
  #runs = [];

  constructor(outputStream) {
    this.#outputStream = outputStream;
  }

  get signal() {
    return this.#abortController.signal;
  }

  /** Starts `processes` (see defineProcesses) and resolves once all their ports are open. */
  async start(processes) {
    this.signal.throwIfAborted();
    const logger = new Logger({});
    const { commands, result } = createConcurrently(
      Object.entries(processes).map(([name, { command, cwd, env }]) => ({
        name,
        command: `exec ${command.map(quoteArgument).join(' ')}`,
        cwd,
        env,
      })),
      {
        logger,
        outputStream: this.#outputStream,
        prefixColors: ['auto'],
        controllers: [
          new LogError({ logger }),
          new LogOutput({ logger }),
          new KillOnSignal({ process }),
        ],
      },
    );
    this.#runs.push({ commands, exited: Promise.allSettled([result]) });
    for (const { name, close } of commands) {
      close.subscribe(() =>
        this.#abortController.abort(
          new SetupError(`The ${name} process exited; see its output above.`),
        ),
      );
    }

    const ports = Object.values(processes).flatMap(({ port }) => port ?? []);
    await Promise.allSettled(ports.map(port => waitForPort(port, this.signal)));
    this.signal.throwIfAborted();
  }

  async stop(signalName) {
    for (const command of this.#runs.flatMap(run => run.commands)) {
      command.kill(signalName);
    }
    await this.waitForExit();
  }

  async waitForExit() {
    await Promise.all(this.#runs.map(run => run.exited));
  }
}

module.exports = { ProcessGroup };
