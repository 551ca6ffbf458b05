import type { Feature } from '../feature.js';
import { registerAppraiserCommands } from './commands.js';

export const appraisersFeature: Feature = {
  registerCommands: registerAppraiserCommands,
};
