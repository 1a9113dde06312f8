import { accountEn } from './en/account';
import { homeEn } from './en/home';
import { accountFr } from './fr/account';
import { homeFr } from './fr/home';
import { commonEn } from './en/common';
import { commonFr } from './fr/common';
// Offers and receipts
import { offersEn } from './en/offers';
import { receiptsEn } from './en/receipts';
import { offersFr } from './fr/offers';
import { receiptsFr } from './fr/receipts';

// Payment
import { kittyEn } from './en/kitty';
import { payEn } from './en/pay';
import { kittyFr } from './fr/kitty';
import { payFr } from './fr/pay';

// Self-scan
import { scanEn } from './en/scan';
import { scanFr } from './fr/scan';

// Wallet, deals and stores
import { cataloguesEn } from './en/catalogues';
import { dealsEn } from './en/deals';
import { storesEn } from './en/stores';
import { walletEn } from './en/wallet';
import { cataloguesFr } from './fr/catalogues';
import { dealsFr } from './fr/deals';
import { storesFr } from './fr/stores';
import { walletFr } from './fr/wallet';

const en = {
  account: accountEn,
  home: homeEn,
  common: commonEn,
  // Offers and receipts
  offers: offersEn,
  receipts: receiptsEn,

  // Payment
  pay: payEn,
  kitty: kittyEn,

  // Self-scan
  scan: scanEn,

  // Wallet, deals and stores
  catalogues: cataloguesEn,
  deals: dealsEn,
  stores: storesEn,
  wallet: walletEn,
};

const fr: typeof en = {
  account: accountFr,
  home: homeFr,
  common: commonFr,
  // Offers and receipts
  offers: offersFr,
  receipts: receiptsFr,

  // Payment
  pay: payFr,
  kitty: kittyFr,

  // Self-scan
  scan: scanFr,

  // Wallet, deals and stores
  catalogues: cataloguesFr,
  deals: dealsFr,
  stores: storesFr,
  wallet: walletFr,
};

export const WORDS = { en, fr };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
