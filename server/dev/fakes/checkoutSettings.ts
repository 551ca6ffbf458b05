import { parseEnvironment } from '../../src/config.js';
import { checkoutEnvironmentSchema } from '../../src/features/orders/settings.js';
import { DECLINED_CARD_CODE } from './paymentGateway.js';

/** The default rates, with cards and an account that do not exist. */
export const fakeCheckoutSettings = parseEnvironment(
  checkoutEnvironmentSchema,
  {
    AFFILIATED_CARDS: [
      'drive|Sample Drive Card|샘플 드라이브 카드',
      'points|Sample Points Card|샘플 포인트 카드',
      `${DECLINED_CARD_CODE}|Over-limit Card|한도 초과 카드`,
    ].join(','),
    TRANSFER_BANK: 'Sample Bank|샘플은행',
    TRANSFER_ACCOUNT_NUMBER: '000-000000-00-000',
    TRANSFER_ACCOUNT_HOLDER: 'Carchi',
  },
);
