import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { HeaderAction } from './HeaderAction';

/** `ask` is for when there is a confirmation or a till's sale to lose. */
export function ReopenAction({ ask, onReopen }: { ask: boolean; onReopen(): void }): ReactElement {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const reopen = (): void => {
    setAsking(false);
    onReopen();
  };

  return (
    <>
      <HeaderAction text={t('scan.exit.reopenShort')} label={t('scan.exit.reopen')} onPress={ask ? () => setAsking(true) : reopen} />
      <Dialog
        visible={asking}
        title={t('scan.exit.reopenTitle')}
        text={t('scan.exit.reopenText')}
        actions={[
          { label: t('scan.exit.reopen'), onPress: reopen },
          { label: t('common.cancel'), onPress: () => setAsking(false) },
        ]}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
