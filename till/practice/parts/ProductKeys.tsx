import type { PracticeSetup } from '@loyalty/core/api/demo';
import { searchKey, searchWords } from '@loyalty/core/text';
import { useState, type ReactElement } from 'react';
import { sampleCode } from '../entry';
import { ProductBadges } from './ProductBadges';
import { shelfPrice } from '../wording';

interface Props {
  products: PracticeSetup['products'];
  disabled: boolean;
  onCode(code: string): void;
}

const ON_OFFER = 'On offer';
const EVERYTHING = 'All products';

export const ProductKeys = ({ products, disabled, onCode }: Props): ReactElement => {
  const [aisle, setAisle] = useState(ON_OFFER);
  const [search, setSearch] = useState('');
  const aisles = [ON_OFFER, EVERYTHING, ...[...new Set(products.map(product => product.category))].sort()];
  const shown = products.filter(product => {
    if (search) return searchWords(search).every(word => searchKey(`${product.label} ${product.offerTitle ?? ''}`).includes(word));
    return aisle === ON_OFFER ? product.offerTitle : aisle === EVERYTHING || product.category === aisle;
  });

  return (
    <>
      <div className="entry">
        <input
          type="search"
          aria-label="Find a product"
          placeholder="Find a product"
          value={search}
          onChange={event => setSearch(event.target.value)}
        />
        <select
          aria-label="Aisle"
          value={search ? EVERYTHING : aisle}
          onChange={event => {
            setAisle(event.target.value);
            setSearch('');
          }}
        >
          {aisles.map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </div>
      <div className="keys" role="group" aria-label="Products">
        {shown.map(product => (
          <button
            key={product.ean}
            className="key"
            disabled={disabled}
            title={product.offerTitle}
            onClick={() => onCode(sampleCode(product))}
          >
            <span>{product.label}</span>
            <span className="key-foot">
              <strong>{shelfPrice(product)}</strong>
              <ProductBadges product={product} />
            </span>
          </button>
        ))}
        {shown.length === 0 && <p className="hint">No product matches. Try another word or aisle.</p>}
      </div>
    </>
  );
};
