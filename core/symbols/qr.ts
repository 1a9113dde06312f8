import qrcode from 'qrcode-generator';
import { type SymbolOutline, traceModules } from './outline';

const QUIET = { x: 4, y: 4 };

/** qrcode-generator keeps the low byte of each character, so it is handed UTF-8, one byte a character. */
const utf8 = (text: string): string => unescape(encodeURIComponent(text));

export const qrSymbol = (text: string): SymbolOutline => {
  const code = qrcode(0, 'M');
  code.addData(utf8(text), /^\d+$/.test(text) ? 'Numeric' : /^[\dA-Z]+$/.test(text) ? 'Alphanumeric' : 'Byte');
  code.make();
  const places = Array.from({ length: code.getModuleCount() }, (_, place) => place);
  const rows = places.map(row => places.map(column => (code.isDark(row, column) ? '1' : '0')).join(''));
  return traceModules(rows, QUIET);
};
