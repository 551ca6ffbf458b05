import { Command } from 'commander';
import { features } from '../features/index.js';
import type { CommandContext } from './commandContext.js';

/** Subcommands inherit the settings of `program`, so configure it before this call. */
export function registerAllCommands(
  program: Command,
  commandContext: CommandContext,
): Command {
  program.name('npm run admin --').description('Carchi operator commands');
  for (const feature of features) {
    feature.registerCommands?.(program, commandContext);
  }
  return program;
}
