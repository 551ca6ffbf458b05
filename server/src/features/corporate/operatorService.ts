import type { Context } from '../../context.js';
import { runInTransaction } from '../../db/transaction.js';
import { lockUser, setVerifiedBusiness } from '../accounts/userService.js';
import {
  lockInquiry,
  selectInquiriesByState,
  selectRegistration,
  selectRegistrationsByState,
  updateInquiryState,
  updateRegistrationState,
} from './queries.js';
import {
  canTransition,
  type InquiryState,
  type RegistrationState,
} from './states.js';

export function listRegistrations({ pool }: Context, state: RegistrationState) {
  return selectRegistrationsByState(pool, state);
}

/**
 * Grants the corporate role, or with `rejected` refuses or revokes it. `businessNo` is the number that
 * the operator checked: the member can replace theirs between that check and this call.
 */
export function decideRegistration(
  { pool }: Context,
  userId: string,
  businessNo: string,
  decision: 'verified' | 'rejected',
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const user = await lockUser(transaction, userId);
    const registration = await selectRegistration(transaction, userId);
    if (user === null || registration === null) {
      throw new Error(`Account ${userId} has submitted no business number`);
    }
    if (registration.businessNo !== businessNo) {
      throw new Error(
        `Account ${userId} submitted the business number ${registration.businessNo}, not ${businessNo}`,
      );
    }
    if (user.role === 'appraiser') {
      throw new Error(`Account ${userId} is an appraiser`);
    }
    await updateRegistrationState(transaction, userId, decision);
    await setVerifiedBusiness(
      transaction,
      userId,
      decision === 'verified' ? businessNo : null,
    );
  });
}

export function listInquiries({ pool }: Context, states: InquiryState[]) {
  return selectInquiriesByState(pool, states);
}

/** Repeating an update changes nothing. */
export function updateInquiry(
  { pool }: Context,
  id: string,
  state: InquiryState,
): Promise<void> {
  return runInTransaction(pool, async transaction => {
    const inquiry = await lockInquiry(transaction, id);
    if (inquiry === null) {
      throw new Error(`No inquiry has the ID ${id}`);
    }
    if (inquiry.state !== state && !canTransition(inquiry.state, state)) {
      throw new Error(
        `Inquiry ${id} cannot change from ${inquiry.state} to ${state}`,
      );
    }
    await updateInquiryState(transaction, id, state);
  });
}
