import type { RegisterCommands } from '../../cli/commandContext.js';
import { parseInput } from '../../http/validation.js';
import { contactSchema } from '../accounts/schemas.js';
import { listActiveAppraisers } from '../accounts/userService.js';
import {
  assignAppraisers,
  countUnassignableRequests,
} from '../sale-requests/assignmentService.js';
import { newAppraiserSchema } from './schemas.js';
import { addAppraiser, deactivateAppraiser } from './service.js';

export const registerAppraiserCommands: RegisterCommands = (
  program,
  { getContext, printLine },
) => {
  program
    .command('add-appraiser')
    .description('Create an appraiser, or give an existing account the role')
    .requiredOption('--name <name>', 'name shown to sellers')
    .requiredOption('--phone <phone>', 'mobile number that sellers call')
    .option('--email <email>', 'sign-in address, needed without an SMS gateway')
    .action(async (options: unknown) => {
      const newAppraiser = parseInput(newAppraiserSchema, options);
      const user = await addAppraiser(await getContext(), newAppraiser);
      printLine(`Added appraiser ${user.name} (${user.id})`);
    });

  program
    .command('list-appraisers')
    .description('Print the active appraisers: name, phone and e-mail')
    .action(async () => {
      const { pool } = await getContext();
      for (const { name, phone, email } of await listActiveAppraisers(pool)) {
        printLine([name, phone, email ?? ''].join('\t'));
      }
    });

  program
    .command('deactivate-appraiser')
    .description("Remove an appraiser's role and reassign their jobs")
    .argument('<contact>', 'phone number or e-mail address of the appraiser')
    .action(async (recipient: string) => {
      const channel = recipient.includes('@') ? 'email' : 'sms';
      const contact = parseInput(contactSchema, { channel, recipient });
      const context = await getContext();
      const user = await deactivateAppraiser(context, contact);
      await assignAppraisers(context);
      printLine(`Deactivated appraiser ${user.name} (${user.id})`);
      printLine(
        `Requests without a free appraiser: ${await countUnassignableRequests(context)}`,
      );
    });
};
