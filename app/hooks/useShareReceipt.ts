import type { Receipt } from '@loyalty/core/api/receipts';
import { useMutation } from '@tanstack/react-query';
import { useServices } from '../contexts/servicesContext';
import { receiptHtml } from '../services/receipts/receiptHtml';
import type { Wording } from '../utils/totalsWording';
import { useRefresh } from './useApi';

/** The PDF is made on the phone, so sharing works offline. Its copy goes to the server meanwhile, or at a later share. */
export function useShareReceipt(wording: Wording): { share(receipt: Receipt): void; busy: boolean } {
  const { api, pdfSharer, toasts, onFault } = useServices();
  const refresh = useRefresh();

  async function keepCopy({ id }: Receipt, uri: string, name: string): Promise<void> {
    const form = new FormData();
    form.append('file', { uri, name, type: 'application/pdf' } as unknown as Blob);
    const { data } = await api.http.post<{ url: string }>('/api/media', form, { headers: { 'Content-Type': 'multipart/form-data' } });
    await api.call('PATCH /receipts/:id', { params: { id }, body: { pdfUrl: data.url } });
    await refresh('GET /receipts', 'GET /receipts/:id');
  }

  const { mutate, isPending } = useMutation({
    mutationFn(receipt: Receipt) {
      const fileName = `${wording.t('receipts.fileName')}-${receipt.number.replace(/[^\w-]/g, '')}`;
      const onFile = (uri: string): void => void (receipt.pdfUrl ?? keepCopy(receipt, uri, `${fileName}.pdf`).catch(onFault));
      return pdfSharer.share({ html: receiptHtml(receipt, wording), fileName, onFile });
    },
    onError(error) {
      onFault(error);
      toasts.show({ tone: 'danger', text: wording.t('receipts.shareFailed') });
    },
  });
  return { share: mutate, busy: isPending };
}
