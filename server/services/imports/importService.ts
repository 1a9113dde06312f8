import type { ImportError, ImportKind, ImportOptions, ImportSummary } from '@loyalty/core/api/imports';
import { isSharded } from '../../database/shard';
import { clearStage, dropRepeats, fillStage, restoreLeadingZeros, type Changes, type StagedField } from '../../repositories/imports/stage';
import { describeFault } from '../../utils/describeFault';
import { badRequest, type Refusal } from '../../utils/refusal';
import { FaultList, FileFault } from './faults';
import type { Header } from './file/header';
import { openCsv } from './file/records';
import { checkRowCount } from './file/rowLimit';
import { checkFileSize, textOf, type Bytes } from './file/textOf';
import type { ImportContext, ImportPlan, PlanMaker } from './importPlan';
import { cashbackPlan, cataloguesPlan, merchantsPlan } from './kinds/dealKinds';
import { offersPlan, pricesPlan, productsPlan, storesPlan } from './kinds/referenceKinds';
import { cardsPlan, vouchersPlan } from './kinds/shopperKinds';
import { isBlank, rowReader, wantedColumns } from './rowReader';
import { Spool } from './spool';

const PLANS: Record<ImportKind, PlanMaker> = {
  stores: storesPlan,
  products: productsPlan,
  prices: pricesPlan,
  offers: offersPlan,
  cards: cardsPlan,
  vouchers: vouchersPlan,
  merchants: merchantsPlan,
  cashback: cashbackPlan,
  catalogues: cataloguesPlan,
};

/** Thrown to roll a dry run back once it has been counted. */
class DryRunEnd extends Error {
  constructor(readonly changes: Changes) {
    super('dry run');
  }
}

const invalidFile = (errors: ImportError[], details: { invalidRows?: number } = {}): Refusal =>
  badRequest('invalid_file', `Nothing was loaded. ${describeFault(errors[0] as ImportError)}`, { errors, ...details });

const decoderFor = (encoding = 'utf-8'): InstanceType<typeof TextDecoder> => {
  try {
    return new TextDecoder(encoding);
  } catch {
    throw badRequest('unknown_encoding', 'Unknown encoding. Common ones are utf-8, windows-1252, iso-8859-15, macintosh and utf-16le');
  }
};

const sqlName = (plan: ImportPlan, column: string): string =>
  plan.storedAs?.[column] ?? column.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);

const fieldsOf = (plan: ImportPlan, header: Header): StagedField[] =>
  Object.entries(plan.columns).map(([column, { type }]) => ({
    column,
    type,
    name: sqlName(plan, column),
    given: header.places.has(column) || Boolean(plan.derived?.includes(column)),
  }));

const ignoredColumns = ({ titles, places }: Header): string[] => {
  const used = new Set(places.values());
  return titles.flatMap((title, place) => (used.has(place) ? [] : title.replace(/\p{C}/gu, '').trim() || []));
};

export class ImportService {
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: ImportContext) {}

  /** Reads and checks the whole file, then applies it in one transaction. It is in force in every process when this resolves. */
  async load(kind: ImportKind, bytes: Bytes, options: ImportOptions = {}, fileBytes = 0): Promise<ImportSummary> {
    checkFileSize(fileBytes);
    const text = textOf(bytes, decoderFor(options.encoding));
    let spool: Spool | undefined;
    try {
      const plan = await PLANS[kind](this.context);
      const { header, read } = await openCsv(text, wantedColumns(plan), fileBytes);
      plan.checkHeader?.(header);
      const readRow = rowReader(plan, header);
      const faults = new FaultList();
      const checked = (spool = await Spool.open(fieldsOf(plan, header)));

      let records = 0;
      await read(
        (cells, line) => {
          checkRowCount(++records);
          if (isBlank(cells)) return;
          const row = readRow(cells, line);
          if (Array.isArray(row)) faults.add({ rows: 1, errors: row });
          else checked.add(line, row);
        },
        () => checked.writeWhenFull()
      );

      const total = checked.rows + faults.rows;
      const { added, changed, warnings = [] } = await this.inTurn(() => this.apply(plan, checked, faults, options));
      const rows = total - faults.rows;
      return {
        rows,
        added,
        changed,
        unchanged: rows - added - changed,
        skipped: faults.rows,
        errors: faults.byLine(),
        warnings,
        ignoredColumns: ignoredColumns(header),
        dryRun: options.dryRun ?? false,
      };
    } catch (error) {
      throw error instanceof FileFault ? invalidFile(error.errors) : error;
    } finally {
      await text.return(undefined);
      await spool?.close();
    }
  }

  /** The database would make imports take turns too, but each would hold a connection while it waited. */
  private inTurn(work: () => Promise<Changes>): Promise<Changes> {
    return (this.lastTurn = this.lastTurn.then(work, work));
  }

  private async apply(plan: ImportPlan, spool: Spool, faults: FaultList, options: ImportOptions): Promise<Changes> {
    try {
      return await this.context.reference.lease.change(async (queries, version) => {
        const stage = {
          queries,
          version,
          fields: spool.fields,
          key: plan.key.map(column => sqlName(plan, column)),
          sharded: await isSharded(queries),
          scratchTables: new Set<string>(),
        };
        await fillStage(stage, spool.batches());
        if (plan.codesIn) await restoreLeadingZeros(stage, plan.codesIn);
        for (const check of [dropRepeats, ...(plan.checks ?? [])]) faults.add(await check(stage));
        if (faults.rows > 0 && !options.skipInvalid) throw invalidFile(faults.byLine(), { invalidRows: faults.rows });
        const changes = await plan.apply(stage);
        if (options.dryRun) throw new DryRunEnd(changes);
        await clearStage(stage);
        return changes;
      });
    } catch (error) {
      if (error instanceof DryRunEnd) return error.changes;
      throw error;
    }
  }
}
