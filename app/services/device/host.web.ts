import type { HostNeeds } from './host';

export function prepareHost({ i18n }: HostNeeds): () => void {
  const declareLanguage = (): void => void (document.documentElement.lang = i18n.language);
  i18n.on('languageChanged', declareLanguage);
  return declareLanguage;
}
