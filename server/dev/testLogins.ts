import type { NewUser } from '../src/features/accounts/user.js';

export interface TestLogin extends Pick<
  NewUser,
  'role' | 'accountType' | 'name' | 'phone'
> {
  email: string;
  /** Shown beside the login in the browser preview. */
  description: string;
}

/** Seeded accounts. Each signs in with a random code, which the dev server logs. */
export const testLogins: TestLogin[] = [
  {
    email: 'seller@example.com',
    phone: '+821000000001',
    name: 'Test Seller',
    role: 'member',
    accountType: 'individual',
    description: 'Seller with the connected car 12가3456',
  },
  {
    email: 'buyer@example.com',
    phone: '+821000000002',
    name: 'Test Buyer',
    role: 'member',
    accountType: 'individual',
    description: 'Buyer',
  },
  {
    email: 'appraiser@example.com',
    phone: '+821000000040',
    name: 'Test Appraiser',
    role: 'appraiser',
    accountType: 'individual',
    description: 'Appraiser: is assigned the first booking',
  },
];
