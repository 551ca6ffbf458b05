import type { Command } from 'commander';
import type { Context } from '../context.js';

export interface CommandContext {
  /** Connects to the database on the first call, so a command that needs none omits it. */
  getContext(): Promise<Context>;
  /** Writes `text` and a newline to standard output. */
  printLine(text: string): void;
  /** Resolves a file argument against the directory in which the operator typed the command. */
  resolvePath(filePath: string): string;
}

export type RegisterCommands = (
  program: Command,
  commandContext: CommandContext,
) => void;
