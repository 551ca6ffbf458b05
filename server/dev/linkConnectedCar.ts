import {
  completeConsent,
  startConsent,
} from '../src/features/connected-car/service.js';
import type { DevContext } from './devContext.js';

/** Links the fake maker's car to `userId`, as allowing the consent page does. */
export async function linkConnectedCar(
  context: DevContext,
  userId: string,
): Promise<void> {
  const consentUrl = new URL(await startConsent(context, userId));
  await completeConsent(context, userId, {
    state: consentUrl.searchParams.get('state') ?? '',
    code: context.connectedCarService.issueCode(),
  });
}
