import { watch } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { optionRoot } from '@/common/symbol';
import { type Log, messageOf } from '@/server/log';
import { MarketError, type MarketQuote } from '../market-data';
import { readChainFile } from './chain-file';

/** One version of a file. A file that has changed is a new object. */
export interface SavedFile {
  readonly path: string;
  readonly version: string;
  /** Null if the file cannot be used. */
  quote: MarketQuote | null;
}

const CHAIN_FILE_NAME = /^[^.~].*\.(json|csv|tsv|txt|dat)$/i;
const FILES_AT_ONCE = 8;
/** Network drives and some containers report no changes, so an old listing is not trusted. */
const LISTING_TRUSTED_MS = 10_000;

/** Knows which files in a folder hold which symbol. It keeps their quotes, not their contracts. */
export class ChainFolder {
  private files = new Map<string, SavedFile>();
  /** Usable files by option root, newest first. */
  private byRoot = new Map<string, SavedFile[]>();
  private changesSeen = 0;
  private updatesAsked = 0;
  /** The two counts as they stood when the present listing began. */
  private listed = { changesSeen: -1, updatesAsked: 0, atMs: 0 };
  private listing: Promise<void> | undefined;
  /** A file at the size limit takes over 100 MB to read. */
  private readonly oneAtATime = pLimit(1);

  constructor(
    private readonly folder: string,
    private readonly log: Pick<Log, 'warn'>,
  ) {
    const unwatched = (): void =>
      log.warn(
        'CHAINS_DIR cannot be watched, so a replaced file takes some seconds to be noticed.',
      );
    try {
      watch(folder, { persistent: false }, () => (this.changesSeen += 1)).on('error', unwatched);
    } catch {
      unwatched();
    }
  }

  get isCurrent(): boolean {
    const { changesSeen, atMs } = this.listed;
    return changesSeen === this.changesSeen && performance.now() - atMs < LISTING_TRUSTED_MS;
  }

  /** Resolves after a listing that began no earlier than this call. Callers share listings. */
  async update(): Promise<void> {
    const turn = (this.updatesAsked += 1);
    while (this.listed.updatesAsked < turn) {
      await (this.listing ??= this.list().finally(() => (this.listing = undefined)));
    }
  }

  /** Cboe's current layout gives only the root, so BRK.B is also found in a CSV of BRKB. */
  newest(symbol: string): SavedFile | undefined {
    const root = optionRoot(symbol);
    const holdsSymbol = ({ quote, path }: SavedFile): boolean =>
      quote?.symbol === symbol || (quote?.symbol === root && !/\.json$/i.test(path));
    return this.byRoot.get(root)?.find(holdsSymbol);
  }

  /** Leaves a file out until it changes. */
  skip(file: SavedFile, error: unknown): void {
    file.quote = null;
    this.log.warn(`Skipped a file in CHAINS_DIR. ${messageOf(error)}`);
  }

  private async list(): Promise<void> {
    const { changesSeen, updatesAsked } = this;
    const names = await readdir(this.folder).catch((error: Error) => {
      this.log.warn(`CHAINS_DIR cannot be read (${error.message}). Restore the folder.`);
      throw new MarketError('unavailable', 'The saved prices cannot be read.');
    });
    const paths = names
      .filter((name) => CHAIN_FILE_NAME.test(name))
      .sort()
      .map((name) => path.join(this.folder, name));
    const files = await pLimit(FILES_AT_ONCE).map(paths, (file) => this.lookAt(file));
    this.files = new Map(files.map((file) => [file.path, file]));
    this.byRoot = newestFirstByRoot(files);
    this.listed = { changesSeen, updatesAsked, atMs: performance.now() };
  }

  private async lookAt(filePath: string): Promise<SavedFile> {
    const stats = await stat(filePath).catch(() => null);
    const version = `${stats?.ino} ${stats?.size} ${stats?.ctimeMs}`;
    const known = this.files.get(filePath);
    if (known?.version === version) return known;
    const file: SavedFile = { path: filePath, version, quote: null };
    if (!stats?.isFile()) return file;
    try {
      file.quote = (await this.oneAtATime(readChainFile, filePath)).quote;
    } catch (error) {
      this.skip(file, error);
    }
    return file;
  }
}

function newestFirstByRoot(files: SavedFile[]): Map<string, SavedFile[]> {
  const byRoot = new Map<string, SavedFile[]>();
  const timeOf = (file: SavedFile): number => file.quote?.asOfMs ?? 0;
  for (const file of [...files].sort((a, b) => timeOf(b) - timeOf(a))) {
    if (!file.quote) continue;
    const root = optionRoot(file.quote.symbol);
    const sameRoot = byRoot.get(root) ?? [];
    sameRoot.push(file);
    byRoot.set(root, sameRoot);
  }
  return byRoot;
}
