import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const makeTempFolder = () => mkdtempSync(path.join(os.tmpdir(), 'hedge-finder-'));

export const removeFolder = (folder: string) => rmSync(folder, { recursive: true, force: true });
