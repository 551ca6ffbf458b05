import { InvalidArgumentError, Option } from 'commander';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { readInputFile } from '../../cli/readInputFile.js';
import { parseArticle } from './article.js';
import {
  tipActionSchema,
  tipCoverSchema,
  tipTopicSchema,
  type Tip,
} from './schemas.js';
import { publishTip, removeTip } from './service.js';

interface PublishOptions extends Pick<Tip, 'topic' | 'cover' | 'action'> {
  en: string;
  ko: string;
}

function parseSlug(input: string): string {
  if (!/^[a-z0-9-]{1,60}$/.test(input)) {
    throw new InvalidArgumentError(
      'Expected 1 to 60 lowercase letters, digits and hyphens.',
    );
  }
  return input;
}

function createChoice(flags: string, description: string, choices: string[]) {
  return new Option(flags, description).choices(choices).makeOptionMandatory();
}

export const registerTipCommands: RegisterCommands = (
  program,
  { getContext, printLine, resolvePath },
) => {
  const readArticle = async (file: string) =>
    parseArticle(await readInputFile(resolvePath(file)), file);

  program
    .command('publish-tip')
    .description('Add a tip in both languages, or replace the one with <slug>')
    .argument('<slug>', 'identifier, also used in links', parseSlug)
    .requiredOption('--en <file>', 'English article')
    .requiredOption('--ko <file>', 'Korean article')
    .addOption(createChoice('--topic <name>', 'list', tipTopicSchema.options))
    .addOption(
      createChoice('--cover <name>', 'drawing', tipCoverSchema.options),
    )
    .addOption(
      createChoice('--action <name>', 'final button', tipActionSchema.options),
    )
    .addHelpText(
      'after',
      '\nAn article is UTF-8 text: a "# Title" line, a summary line, then one block a line:\na paragraph, "## Heading", "- bullet", "1. step" or "> callout".',
    )
    .action(async (slug: string, options: PublishOptions) => {
      const en = await readArticle(options.en);
      const ko = await readArticle(options.ko);
      const isNew = await publishTip(await getContext(), {
        slug,
        topic: options.topic,
        cover: options.cover,
        action: options.action,
        title: { en: en.title, ko: ko.title },
        summary: { en: en.summary, ko: ko.summary },
        body: { en: en.body, ko: ko.body },
      });
      printLine(`${isNew ? 'Published' : 'Replaced'} the tip "${slug}"`);
    });

  program
    .command('remove-tip')
    .description('Delete a tip')
    .argument('<slug>', 'as given to publish-tip', parseSlug)
    .action(async (slug: string) => {
      await removeTip(await getContext(), slug);
      printLine(`Removed the tip "${slug}"`);
    });
};
