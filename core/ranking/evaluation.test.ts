import { fitRanking, ndcgAt10, scoreRanking } from './evaluation';
import { DEFAULT_RANKING } from './habits';

/** Twelve shoppers over 30 weeks, each buying one category a week. */
const history = categoryOf =>
  new Map(
    Array.from({ length: 30 }, (_, week) => [
      week + 1,
      new Map(Array.from({ length: 12 }, (_, shopper) => [`s${shopper}`, new Set([categoryOf(shopper, week + 1)])])),
    ])
  );

test('NDCG rewards an early hit and ignores one past the tenth place', () => {
  const ranked = [...'abcdefghijk'];
  expect(['ab', 'c', 'k'].map(bought => ndcgAt10(ranked, new Set(bought)))).toEqual([1, 0.5, 0]);
});

test('habits beat popularity when shoppers differ', () => {
  const purchases = history(shopper => `c${shopper}`);
  const span = { first: 29, last: 30 };
  expect(scoreRanking(purchases, span, DEFAULT_RANKING)).toMatchObject({ ndcg: 1, cases: 24 });
  expect(scoreRanking(purchases, span, DEFAULT_RANKING, { groupOnly: true }).ndcg).toBeLessThan(0.5);
});

test('a week is ranked without sight of its own purchases', () => {
  const purchases = history((shopper, week) => (week === 30 ? 'new' : `c${shopper}`));
  expect(scoreRanking(purchases, { first: 30, last: 30 }, DEFAULT_RANKING).ndcg).toBe(0);
});

test('fitting picks a short memory when tastes have changed', () => {
  const purchases = history((shopper, week) => `${week > 22 ? 'new' : 'old'}${shopper}`);
  expect(fitRanking(purchases, { first: 28, last: 30 })).toMatchObject({ ndcg: 1, settings: { halfLifeWeeks: 4 } });
});
