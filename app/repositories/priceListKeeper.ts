/** Holds one store's price list, apart from AsyncStorage: there, megabytes of prices could crowd out the unsent scans. */
export interface PriceListKeeper {
  read(): Promise<string | undefined>;
  write(text: string): Promise<void>;
}
