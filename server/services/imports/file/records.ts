import { finished } from 'node:stream/promises';
import { parse } from 'csv-parse';
import { FileFault } from '../faults';
import { CSV_DIALECT, findHeader, type Header, type WantedColumn } from './header';

const HEADER_SEARCH_CHARS = 64 * 1024;
const LONGEST_ROW_BYTES = 1024 * 1024;
const LINE_BREAKS = /\r\n|\r|\n/g;

export interface CsvReader {
  header: Header;
  /** Hands over each record under the header, and waits for `afterSlice` before it reads on. */
  read(onRecord: (cells: string[], line: number) => void, afterSlice: () => Promise<void>): Promise<void>;
}

const readStart = async (text: AsyncIterator<string>): Promise<string> => {
  let start = '';
  while (start.length < HEADER_SEARCH_CHARS) {
    const slice = await text.next();
    if (slice.done) break;
    start += slice.value;
  }
  if (start.trim() === '') throw FileFault.at(1, '', 'The file is empty');
  if (start.slice(0, 16).includes('\0')) {
    throw FileFault.at(1, '', 'This is not UTF-8 text. Save it as "CSV UTF-8", or name its encoding, such as --encoding utf-16le');
  }
  return start;
};

/** A quotation mark that opens a cell and is not closed takes in the rows below it, up to the next one. */
const swallowsRows = (cell: string, { separator, titles }: Header): boolean =>
  cell.startsWith('"') && cell.split(separator).length >= titles.length;

const unclosedQuote = (line: number): FileFault =>
  FileFault.at(line, '', 'A quotation mark on this line is never closed, or the row is longer than 1 MB');

export const openCsv = async (text: AsyncGenerator<string>, wanted: WantedColumn[]): Promise<CsvReader> => {
  const start = await readStart(text);
  const header = findHeader(start, wanted);

  const read: CsvReader['read'] = async (onRecord, afterSlice) => {
    const parser = parse({ ...CSV_DIALECT, delimiter: header.separator, max_record_size: LONGEST_ROW_BYTES });
    let records: string[][] = [];
    parser.on('data', (cells: string[]) => records.push(cells));
    const wellFormed = finished(parser).then(
      () => true,
      () => false
    );

    // Lines are counted here: the parser's own count costs an object per record.
    let nextLine = header.line;
    const handOver = async (): Promise<void> => {
      const parsed = records;
      records = [];
      for (const cells of parsed) {
        const line = nextLine++;
        for (const cell of cells) {
          if (!cell.includes('\n') && !cell.includes('\r')) continue;
          if (swallowsRows(cell, header)) throw unclosedQuote(line);
          nextLine += cell.match(LINE_BREAKS)?.length ?? 0;
        }
        if (line > header.line) onRecord(cells, line);
      }
      await afterSlice();
    };

    parser.write(start.slice(header.offset));
    for await (const slice of text) {
      await handOver();
      if (parser.destroyed) break;
      parser.write(slice);
    }
    parser.end();
    const complete = await wellFormed;
    await handOver();
    if (!complete) throw unclosedQuote(nextLine);
  };

  return { header, read };
};
