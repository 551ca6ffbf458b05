import { findUserByEmail } from '../../src/features/accounts/userService.js';
import { findLink } from '../../src/features/connected-car/service.js';
import type { DevContext } from '../devContext.js';
import { linkConnectedCar } from '../linkConnectedCar.js';

export async function seedLinkedSeller(context: DevContext): Promise<void> {
  const seller = await findUserByEmail(context.pool, 'seller@example.com');
  if (seller !== null && (await findLink(context, seller.id)) === null) {
    await linkConnectedCar(context, seller.id);
  }
}
