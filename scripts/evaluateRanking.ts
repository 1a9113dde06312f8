import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { daySchema } from '@loyalty/core/api/common';
import { addDays, weekdayOf, weekNumberOf, type Day } from '@loyalty/core/calendar';
import { fitRanking, scoreRanking, type Purchases, type RankingScore, type WeekSpan } from '@loyalty/core/ranking/evaluation';
import { DEFAULT_RANKING } from '@loyalty/core/ranking/habits';
import { program } from 'commander';
import { parse } from 'csv-parse';
import { z } from 'zod';

const TEST_WEEKS = 8;
const FIT_WEEKS = 4;
const rowSchema = z.object({ household: z.string().min(1), date: daySchema, category: z.string() });

async function readPurchases(file: string, skipped: string[]): Promise<{ purchases: Purchases; lastDay: Day }> {
  const purchases = new Map<number, Map<string, Set<string>>>();
  let lastDay = '';
  const parser = parse({ columns: true, bom: true, trim: true, skip_empty_lines: true, info: true });
  parser.on('data', ({ record, info }: { record: unknown; info: { lines: number } }) => {
    const { data: row, error } = rowSchema.safeParse(record);
    if (!row) return void parser.destroy(new Error(`Line ${info.lines}: ${z.prettifyError(error)}`));
    if (row.date > lastDay) lastDay = row.date;
    if (!row.category || skipped.includes(row.category)) return;
    const week = weekNumberOf(row.date);
    const shoppers = purchases.get(week) ?? new Map<string, Set<string>>();
    purchases.set(week, shoppers.set(row.household, (shoppers.get(row.household) ?? new Set<string>()).add(row.category)));
  });
  await pipeline(createReadStream(file), parser);
  if (purchases.size === 0) throw new Error(`${file} has no purchases`);
  return { purchases, lastDay };
}

function weeksEnding(sunday: Day, weeks: number): WeekSpan & { days: string } {
  const monday = addDays(sunday, 1 - 7 * weeks);
  return { first: weekNumberOf(monday), last: weekNumberOf(sunday), days: `${monday} to ${sunday}` };
}

async function evaluate(file: string, { skip }: { skip: string[] }): Promise<void> {
  const { purchases, lastDay } = await readPurchases(file, skip);
  const lastSunday = addDays(lastDay, -((weekdayOf(lastDay) + 1) % 7));
  const testing = weeksEnding(lastSunday, TEST_WEEKS);
  const fitting = weeksEnding(addDays(lastSunday, -7 * TEST_WEEKS), FIT_WEEKS);

  const fit = fitRanking(purchases, fitting);
  const popularity = scoreRanking(purchases, testing, DEFAULT_RANKING, { groupOnly: true });
  const row = (name: string, { ndcg, settings }: RankingScore): string =>
    `${name.padEnd(22)}${ndcg.toFixed(4)}   RANKING_HALF_LIFE_WEEKS=${settings.halfLifeWeeks} RANKING_GROUP_WEEKS=${settings.groupWeeks}`;
  const report = [
    `Fitted on ${fitting.days} (${fit.cases} shopper-weeks), tested on ${testing.days} (${popularity.cases})`,
    `${'Ranking'.padEnd(22)}NDCG@10`,
    `${'Group-wide popularity'.padEnd(22)}${popularity.ndcg.toFixed(4)}`,
    row('Default settings', scoreRanking(purchases, testing, DEFAULT_RANKING)),
    row('Fitted settings', scoreRanking(purchases, testing, fit.settings)),
  ];
  process.stdout.write(`${report.join('\n')}\n`);
}

program
  .name('npm run eval:ranking --')
  .description(`Scores the ranking on the last ${TEST_WEEKS} whole weeks of a history, and fits its settings on the ${FIT_WEEKS} before`)
  .argument('<file>', 'CSV with the columns household, date (YYYY-MM-DD) and category')
  .option('--skip <categories...>', 'categories that are not goods', ['COUPON/MISC ITEMS'])
  .action(evaluate)
  .parseAsync()
  .catch((error: Error) => program.error(error.message));
