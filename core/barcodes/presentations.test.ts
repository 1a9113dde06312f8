import { watchPresentations } from './presentations';

const MILK = '4260122390014';
const RICE = '3000000000014';
const LINK = `https://id.gs1.org/01/0${RICE}`;

const scansOf = (reads: [code: string, atMs: number][]) => {
  const watch = watchPresentations();
  return reads.flatMap(([code, atMs]) => watch({ code }, atMs)?.code ?? []);
};
const frames = (codes: string[], from = 0, every = 33) => codes.map((code, index): [string, number] => [code, from + index * every]);

test('a pack counts once for as long as it is held, and again once it has left', () => {
  const held = frames(Array(30).fill(MILK));
  expect(scansOf(held)).toEqual([MILK]);
  expect(scansOf(frames(Array(30).fill(MILK), 0, 500))).toEqual([MILK]);
  expect(scansOf([...held, ...frames([MILK, MILK], 3000)])).toEqual([MILK, MILK]);
});

test('a misread whose check digit passes is dropped, even when it comes back among good frames', () => {
  expect(scansOf(frames(['18151535', MILK, MILK]))).toEqual([MILK]);
  expect(scansOf(frames(['18151535', MILK, MILK, '18151535', MILK]))).toEqual([MILK]);
});

test('one frame is never enough', () => expect(scansOf(frames([MILK, MILK], 0, 2000))).toEqual([]));

test('a recipe QR code beside the EAN is ignored', () => {
  const recipe = 'https://recipes.example/tart';
  expect(scansOf(frames([recipe, MILK, recipe, MILK, recipe]))).toEqual([MILK]);
});

test("a Digital Link and the same pack's EAN are one unit", () => {
  expect(scansOf(frames([LINK, RICE], 0, 200))).toEqual([LINK]);
  expect(scansOf(frames([LINK, LINK, RICE, RICE], 0, 200))).toEqual([LINK]);
});

test('the code that holds the weight is the one used, and another weight is another pack', () => {
  const [light, heavy] = [`${LINK}?3103=000200`, `${LINK}?3103=000900`];
  expect(scansOf(frames([RICE, light, RICE, heavy, heavy]))).toEqual([light, heavy]);
});

test('the next pack needs no pause', () => expect(scansOf(frames([MILK, MILK, RICE, RICE, MILK, MILK]))).toEqual([MILK, RICE]));
