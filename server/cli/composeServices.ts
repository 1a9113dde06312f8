import { AccountService } from '../services/accounts/accountService';
import { SessionService } from '../services/accounts/sessionService';
import type { ShopperHooks } from '../services/accounts/shopperHooks';
import { SignInService } from '../services/accounts/signInService';
import { createBasketKeeper } from '../services/baskets/basketKeeper';
import { createPriceLists } from '../services/baskets/priceLists';
import { CatalogueService } from '../services/catalogues/catalogueService';
import { DealService } from '../services/deals/dealService';
import { staleBasketJob } from '../services/basketExit/staleBaskets';
import { moneyHooks } from '../services/books/moneyHooks';
import { ImportService } from '../services/imports/importService';
import type { Mailer } from '../services/mail/mailer';
import { MediaService } from '../services/media/mediaService';
import { ActivationService } from '../services/offers/activationService';
import { newWeekJob } from '../services/offers/newWeekJob';
import { OfferListService } from '../services/offers/offerListService';
import { OfferReportService } from '../services/offers/offerReportService';
import { paymentJobs } from '../services/payments/dueWork';
import { tillCodeCleanUp } from '../services/payments/tokens';
import type { Platform } from '../services/platform';
import { loadProvider } from '../services/provider/loadProvider';
import { LocalProvider } from '../services/provider/localProvider';
import type { PaymentProvider } from '../services/provider/paymentProvider';
import { RateWindows } from '../services/rateWindows';
import { ReferenceData } from '../services/reference/referenceData';
import { StoreFinder } from '../services/stores/storeFinder';
import { createMoney } from '../services/sales/money';
import { TillKeyService } from '../services/tills/tillKeyService';
import { OtherCardService } from '../services/wallet/otherCardService';
import type { Job } from '../utils/job';

const chooseProvider = async ({ settings: { paymentProvider: name }, db, clock }: Platform): Promise<PaymentProvider | undefined> =>
  name === 'local' ? new LocalProvider(db, clock) : name ? loadProvider(name) : undefined;

const compose = async (platform: Platform, mailer: Mailer) => {
  const hooks: ShopperHooks[] = [];
  const jobs: Job[] = [];

  const reference = new ReferenceData(platform.db);
  const imports = new ImportService({ ...platform, reference });

  const money = createMoney(platform, reference, await chooseProvider(platform));
  hooks.push(moneyHooks(platform));
  jobs.push(...paymentJobs(money), tillCodeCleanUp(platform), staleBasketJob(platform));

  const rateWindows = new RateWindows(platform);
  const tills = new TillKeyService(platform, rateWindows);
  const sessions = new SessionService(platform, hooks);
  const signIn = new SignInService(platform, sessions, mailer);
  const accounts = new AccountService(platform, rateWindows, hooks);
  jobs.push(sessions.tidyJob);

  const offerReports = new OfferReportService(platform, reference);
  jobs.push(offerReports.retireJob, newWeekJob(platform, reference));
  hooks.push(offerReports.hooks, sessions.ownHooks);

  return {
    platform,
    jobs,
    reference,
    imports,
    baskets: createBasketKeeper(money),
    priceLists: createPriceLists(reference, platform.settings.scaleTemplates),
    offerList: new OfferListService(platform, reference),
    activations: new ActivationService(platform, reference),
    offerReports,
    money,
    rateWindows,
    storeFinder: new StoreFinder(reference),
    catalogues: new CatalogueService(platform),
    deals: new DealService(platform, reference.lease),
    otherCards: new OtherCardService(platform),
    media: new MediaService(platform),
    tills,
    sessions,
    signIn,
    accounts,
  };
};

export type Services = Awaited<ReturnType<typeof compose>>;

/** The composition root: each domain's services are made here, once, and give their jobs and account hooks. */
export const composeServices = (platform: Platform, mailer: Mailer): Promise<Services> => compose(platform, mailer);
