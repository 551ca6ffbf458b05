import path from 'node:path';
import { Command } from 'commander';
import { registerAllCommands } from '../src/cli/program.js';
import type { Context } from '../src/context.js';
import { jobs } from '../src/features/index.js';

/** Runs an operator command in this process and returns its output. A failed command rejects. */
export async function runCommand(
  context: Context,
  commandArguments: string[],
): Promise<string> {
  const lines: string[] = [];
  const printLine = (text: string) => void lines.push(text);
  const program = new Command()
    .exitOverride()
    .configureOutput({ writeOut: printLine, writeErr: printLine });
  registerAllCommands(program, {
    getContext: async () => context,
    printLine,
    resolvePath: path.resolve,
  });
  await program.parseAsync(commandArguments, { from: 'user' });
  return lines.join('\n');
}

export async function runJob(context: Context, jobName: string): Promise<void> {
  const job = jobs.find(({ name }) => name === jobName);
  if (!job) {
    throw new Error(`Unknown job "${jobName}"`);
  }
  await job.run(context);
}
