import { accountEn } from './en/account';
import { homeEn } from './en/home';
import { accountFr } from './fr/account';
import { homeFr } from './fr/home';
import { commonEn } from './en/common';
import { commonFr } from './fr/common';
import { offersEn } from './en/offers';
import { receiptsEn } from './en/receipts';
import { offersFr } from './fr/offers';
import { receiptsFr } from './fr/receipts';

import { kittyEn } from './en/kitty';
import { payEn } from './en/pay';
import { kittyFr } from './fr/kitty';
import { payFr } from './fr/pay';

import { scanEn } from './en/scan';
import { scanFr } from './fr/scan';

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
  offers: offersEn,
  receipts: receiptsEn,

  pay: payEn,
  kitty: kittyEn,

  scan: scanEn,

  catalogues: cataloguesEn,
  deals: dealsEn,
  stores: storesEn,
  wallet: walletEn,
};

const fr: typeof en = {
  account: accountFr,
  home: homeFr,
  common: commonFr,
  offers: offersFr,
  receipts: receiptsFr,

  pay: payFr,
  kitty: kittyFr,

  scan: scanFr,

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
