import type { SelfScanBasket } from '@loyalty/core/api/baskets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';

/** Where things stand between the phone, the till and the staff. */
export function ExitStatus({ basket: { till, confirmed, checks, exitCode } }: { basket: SelfScanBasket }): ReactElement {
  const { t } = useTranslation();
  if (till === 'pending') return <Banner busy title={t('scan.exit.pendingTitle')} text={t('scan.exit.pending')} />;
  if (!exitCode) return <Banner icon="point-of-sale" title={t('scan.exit.atTill')} text={t('scan.exit.atTillHint')} />;

  const staff = checks.length > 0 && (
    <Banner tone="saving" icon="badge" title={t('scan.exit.staffTitle')} text={checks.map(check => t(`scan.exit.${check}`)).join(' ')} />
  );
  let step = <Banner icon="point-of-sale" title={t('scan.exit.confirmTitle')} />;
  if (confirmed)
    step = <Banner busy title={t('scan.exit.waitingTitle')} text={t(till ? 'scan.exit.waitingScanned' : 'scan.exit.waiting')} />;
  else if (till) step = <Banner icon="point-of-sale" title={t('scan.exit.scannedTitle')} text={t('scan.exit.scanned')} />;

  return (
    <>
      {!(staff && confirmed && till) && step}
      {staff}
    </>
  );
}
