export const INQUIRY_STATES = ['new', 'contacted', 'closed'] as const;
export type InquiryState = (typeof INQUIRY_STATES)[number];

/** Every permitted state change. `updateInquiry` refuses any other. */
const TRANSITIONS: Record<InquiryState, InquiryState[]> = {
  new: ['contacted', 'closed'],
  contacted: ['closed'],
  closed: [],
};

export function canTransition(from: InquiryState, to: InquiryState): boolean {
  return TRANSITIONS[from].includes(to);
}

export const OPEN_STATES = INQUIRY_STATES.filter(
  state => TRANSITIONS[state].length > 0,
);

export const REGISTRATION_STATES = ['pending', 'verified', 'rejected'] as const;
export type RegistrationState = (typeof REGISTRATION_STATES)[number];
