import type { PracticeSetup } from '@loyalty/core/api/demo';
import { withCheckDigit } from '@loyalty/core/barcodes/gtin';
import { weighedCents } from '@loyalty/core/money';
import { fitsLinear, linearSymbol } from '@loyalty/core/symbols/linear';
import type { ReactElement } from 'react';
import { SAMPLE_GRAMS, sampleCode } from '../entry';
import { euros, kilos, shelfPrice } from '../wording';
import { ProductBadges } from './ProductBadges';

type Product = PracticeSetup['products'][number];

const MODULE_PX = 2;
const UNLISTED = withCheckDigit('399999999999');
const GROUPS: [title: string, most: number, holds: (product: Product) => boolean][] = [
  ['On offer this week', 8, product => Boolean(product.offerTitle) && product.unit === 'each' && !product.minAge],
  ['Weighed labels', 8, product => product.unit === 'kg'],
  ['Age-limited: staff check these at the till', 4, product => product.minAge > 0],
  ['Everyday goods', 12, product => !product.offerTitle && product.unit === 'each' && !product.minAge && !product.recalled],
  ['Recalled: the app refuses these', 4, product => product.recalled],
];

/** Takes products from all over the list, so that a group is not one aisle. */
const spread = (products: Product[], most: number): Product[] =>
  products.filter((_, index) => index % Math.ceil(products.length / most) === 0);

const Bars = ({ code }: { code: string }): ReactElement => {
  const { width, path } = linearSymbol('ean13', code);
  return (
    <figure>
      <svg
        role="img"
        aria-label={`Barcode ${code}`}
        width={width * MODULE_PX}
        height={88}
        viewBox={`0 0 ${width} 1`}
        preserveAspectRatio="none"
      >
        <path d={path} shapeRendering="crispEdges" />
      </svg>
      <figcaption>{code}</figcaption>
    </figure>
  );
};

const Label = ({ product }: { product: Product }): ReactElement => (
  <li className="card">
    <strong>{product.label}</strong>
    <p className="hint">
      {product.unit === 'kg' && `${euros(weighedCents(product.priceCents, SAMPLE_GRAMS))} for ${kilos(SAMPLE_GRAMS)} at `}
      {shelfPrice(product)} <ProductBadges product={product} />
    </p>
    <Bars code={sampleCode(product)} />
  </li>
);

export const BarcodeSheet = ({ setup }: { setup: PracticeSetup }): ReactElement => {
  const drawable = setup.products.filter(product => fitsLinear('ean13', sampleCode(product)));
  return (
    <>
      <header className="masthead">
        <h1>Barcodes to scan</h1>
        <span>{setup.store.name}</span>
        <nav aria-label="Demo pages">
          <a href="/till">Practice till</a>
          <button onClick={() => window.print()}>Print</button>
        </nav>
      </header>
      <main className="sheet">
        <p>
          Open the app’s Scan tab in this store and point the camera at a label, on this screen or on paper. The digits can be typed too.
        </p>
        {GROUPS.filter(([, , holds]) => drawable.some(holds)).map(([title, most, holds]) => (
          <section key={title}>
            <h2>{title}</h2>
            <ul>
              {spread(drawable.filter(holds), most).map(product => (
                <Label key={product.ean} product={product} />
              ))}
            </ul>
          </section>
        ))}
        <section>
          <h2>Not in the price list</h2>
          <ul>
            <li className="card">
              <strong>An unknown item</strong>
              <Bars code={UNLISTED} />
            </li>
          </ul>
        </section>
      </main>
    </>
  );
};
