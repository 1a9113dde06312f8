/** What the cashier, or the till on its own, does about a refusal. */
export type NextStep =
  'quote_again' | 'wait_for_shopper' | 'call_staff' | 'scan_fresh_code' | 'other_tender' | 'wait_or_void' | 'repeat_call' | 'show_message';

export interface TillRefusal {
  code: string;
  message: string;
  /** The refusal's other fields, such as the product that it is about. */
  details: Record<string, unknown>;
  nextStep: NextStep;
}

const NEXT_STEPS = new Map<string, NextStep>([
  ['quote_changed', 'quote_again'],
  ['awaiting_shopper', 'wait_for_shopper'],
  ['staff_needed', 'call_staff'],
  ['code_expired', 'scan_fresh_code'],
  ['code_used', 'scan_fresh_code'],
  ['declined', 'other_tender'],
  ['payment_off', 'other_tender'],
  ['sale_pending', 'wait_or_void'],
  ['attempt_in_flight', 'repeat_call'],
  ['no_answer', 'repeat_call'],
]);

export const nextStepFor = (code: string): NextStep => NEXT_STEPS.get(code) ?? 'show_message';
