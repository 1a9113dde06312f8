// jsbarcode types only its entry point, which would bundle every symbology and a DOM renderer.
declare module 'jsbarcode/bin/barcodes/EAN_UPC/EAN13.js' {
  export default class Ean13 {
    constructor(data: string, options: { flat: true });
    valid(): boolean;
    encode(): { data: string };
  }
}

declare module 'jsbarcode/bin/barcodes/CODE128/CODE128_AUTO.js' {
  export default class Code128 {
    constructor(data: string, options: object);
    encode(): { data: string };
  }
}
