export interface Look {
  width: 320 | 430;
  language: 'en' | 'fr';
  scheme: 'light' | 'dark';
  textPct: 100 | 200;
}

/** Between them these two have every value of every setting, and the first leaves the least room. */
export const CONTRASTING_LOOKS: Look[] = [
  { width: 320, language: 'fr', scheme: 'dark', textPct: 200 },
  { width: 430, language: 'en', scheme: 'light', textPct: 100 },
];

export const EVERY_LOOK: Look[] = ([320, 430] as const).flatMap(width =>
  (['en', 'fr'] as const).flatMap(language =>
    (['light', 'dark'] as const).flatMap(scheme => ([100, 200] as const).map(textPct => ({ width, language, scheme, textPct })))
  )
);

export const lookName = ({ width, language, scheme, textPct }: Look) => `${width}-${language}-${scheme}-${textPct}`;

export const browserOptions = ({ width, language, scheme }: Look) => ({
  viewport: { width, height: width === 320 ? 568 : 932 },
  locale: language === 'fr' ? 'fr-FR' : 'en-GB',
  colorScheme: scheme,
});
