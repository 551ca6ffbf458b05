import { Argument, Option } from 'commander';
import { z } from 'zod';
import type { RegisterCommands } from '../../cli/commandContext.js';
import { formatTable } from '../../cli/formatTable.js';
import type { Context } from '../../context.js';
import { idParamsSchema, parseInput } from '../../http/validation.js';
import { contactSchema } from '../accounts/schemas.js';
import { findUserByContact } from '../accounts/userService.js';
import {
  decideRegistration,
  listInquiries,
  listRegistrations,
  updateInquiry,
} from './operatorService.js';
import { businessNumberSchema } from './schemas.js';
import {
  INQUIRY_STATES,
  OPEN_STATES,
  REGISTRATION_STATES,
  type InquiryState,
  type RegistrationState,
} from './states.js';

/** `member` is a user ID, an e-mail address or a verified phone number. */
async function resolveUserId(
  { pool }: Context,
  member: string,
): Promise<string> {
  if (z.uuid().safeParse(member).success) {
    return member;
  }
  const channel = member.includes('@') ? 'email' : 'sms';
  const user = await findUserByContact(
    pool,
    parseInput(contactSchema, { channel, recipient: member }),
  );
  if (user === null) {
    throw new Error(`No account signs in with ${member}`);
  }
  return user.id;
}

async function formatRegistrations(context: Context, state: RegistrationState) {
  const registrations = await listRegistrations(context, state);
  return formatTable(
    ['user_id', 'business_no', 'company', 'name', 'phone', 'submitted_at'],
    registrations.map(row => [
      row.userId,
      row.businessNo,
      row.company,
      row.name,
      row.phone,
      row.submittedAt.toISOString(),
    ]),
  );
}

async function formatInquiries(context: Context, states: InquiryState[]) {
  const inquiries = await listInquiries(context, states);
  return formatTable(
    [
      'inquiry_id',
      'state',
      'direction',
      'cars',
      'business_no',
      'verified',
      'company',
      'name',
      'contact_phone',
      'user_id',
      'created_at',
    ],
    inquiries.map(row => [
      row.id,
      row.state,
      row.direction,
      row.vehicleCount,
      row.businessNo,
      row.isVerified ? 'yes' : 'no',
      row.company,
      row.name,
      row.contactPhone,
      row.userId,
      row.createdAt.toISOString(),
    ]),
  );
}

export const registerCorporateCommands: RegisterCommands = (
  program,
  { getContext, printLine },
) => {
  program
    .command('list-businesses')
    .description(
      'Print the submitted business numbers, tab-separated, oldest first',
    )
    .addOption(
      new Option('--state <state>', 'verification state')
        .choices(REGISTRATION_STATES)
        .default('pending'),
    )
    .action(async ({ state }: { state: RegistrationState }) => {
      printLine(await formatRegistrations(await getContext(), state));
    });

  program
    .command('verify-business')
    .description(
      'Grant the corporate role after checking a business registration',
    )
    .argument('<member>', 'user_id, e-mail address or verified phone number')
    .argument('<business-no>', 'the number that was checked')
    .option('--reject', 'refuse the registration, or revoke a verified one')
    .action(
      async (member: string, input: string, options: { reject?: boolean }) => {
        const businessNo = parseInput(businessNumberSchema, input);
        const decision = options.reject ? 'rejected' : 'verified';
        const context = await getContext();
        const userId = await resolveUserId(context, member);
        await decideRegistration(context, userId, businessNo, decision);
        printLine(`Business ${businessNo} of account ${userId}: ${decision}`);
      },
    );

  program
    .command('list-inquiries')
    .description(
      'Print the open corporate inquiries, tab-separated, oldest first',
    )
    .addOption(
      new Option(
        '--state <state>',
        'print the inquiries in this state',
      ).choices(INQUIRY_STATES),
    )
    .action(async ({ state }: { state?: InquiryState }) => {
      printLine(
        await formatInquiries(
          await getContext(),
          state ? [state] : OPEN_STATES,
        ),
      );
    });

  program
    .command('update-inquiry')
    .description('Change the state of a corporate inquiry')
    .argument('<inquiry-id>', 'inquiry_id from list-inquiries')
    .addArgument(new Argument('<state>', 'new state').choices(INQUIRY_STATES))
    .action(async (input: string, state: InquiryState) => {
      const { id } = parseInput(idParamsSchema, { id: input });
      await updateInquiry(await getContext(), id, state);
      printLine(`Inquiry ${id}: ${state}`);
    });
};
