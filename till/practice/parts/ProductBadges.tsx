import type { PracticeSetup } from '@loyalty/core/api/demo';
import type { ReactElement } from 'react';

export const ProductBadges = ({ product }: { product: PracticeSetup['products'][number] }): ReactElement => (
  <>
    {product.offerTitle && <span className="badge saving">Offer</span>}
    {product.minAge > 0 && <span className="badge info">{product.minAge}+</span>}
    {product.recalled && <span className="badge error">Recalled</span>}
  </>
);
