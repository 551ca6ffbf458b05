import type { BankCode } from '../../server/src/input-rules/payoutAccount';

interface BankAppearance {
  monogram: string;
  /** Near the bank's own color, with 4.5:1 contrast to the monogram. */
  background: string;
  isLight?: boolean;
}

export const BANK_APPEARANCES: Record<BankCode, BankAppearance> = {
  '004': { monogram: 'KB', background: '#FFBC00', isLight: true },
  '088': { monogram: 'S', background: '#0046FF' },
  '020': { monogram: 'W', background: '#0067AC' },
  '081': { monogram: 'H', background: '#00776E' },
  '011': { monogram: 'NH', background: '#007A3D' },
  '003': { monogram: 'IBK', background: '#1B4FA0' },
  '090': { monogram: 'B', background: '#FFE300', isLight: true },
  '092': { monogram: 'T', background: '#0A5CF5' },
  '089': { monogram: 'K', background: '#2A2FB8' },
  '023': { monogram: 'SC', background: '#38D200', isLight: true },
  '027': { monogram: 'C', background: '#056DAE' },
  '031': { monogram: 'iM', background: '#00C7A9', isLight: true },
  '032': { monogram: 'BNK', background: '#C8161D' },
  '039': { monogram: 'BNK', background: '#C8161D' },
  '034': { monogram: 'KJ', background: '#0B55A8' },
  '037': { monogram: 'JB', background: '#0B55A8' },
  '035': { monogram: 'J', background: '#0046FF' },
  '007': { monogram: 'Sh', background: '#0069B4' },
  '002': { monogram: 'KDB', background: '#17479E' },
  '012': { monogram: 'NH', background: '#007A3D' },
  '045': { monogram: 'MG', background: '#29B6E8', isLight: true },
  '048': { monogram: 'CU', background: '#0B5FAE' },
  '050': { monogram: 'SB', background: '#6CC04A', isLight: true },
  '071': { monogram: 'P', background: '#CC2A22' },
};
