import type { ReactElement } from 'react';
import { Screen } from '../components/Screen';

export function MoreScreen(): ReactElement {
  return <Screen>{null}</Screen>;
}
