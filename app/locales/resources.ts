import { commonEn } from './en/common';
import { commonFr } from './fr/common';
// Offers and receipts

// Payment

// Self-scan

// Wallet, deals and stores

const en = {
  common: commonEn,
  // Offers and receipts

  // Payment

  // Self-scan

  // Wallet, deals and stores
};

const fr: typeof en = {
  common: commonFr,
  // Offers and receipts

  // Payment

  // Self-scan

  // Wallet, deals and stores
};

export const WORDS = { en, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
