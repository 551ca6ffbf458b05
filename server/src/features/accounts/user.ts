export type Role = 'member' | 'corporate' | 'appraiser';
export type AccountType = 'individual' | 'corporate';

export interface User {
  id: string;
  role: Role;
  accountType: AccountType;
  name: string;
  phone: string;
  isPhoneVerified: boolean;
  email: string | null;
  businessNo: string | null;
  createdAt: Date;
  deletionRequestedAt: Date | null;
}

export type NewUser = Pick<
  User,
  'role' | 'accountType' | 'name' | 'phone' | 'isPhoneVerified' | 'email'
>;
