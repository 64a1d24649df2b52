import { onTestFinished } from 'vitest';
import { makeTempFolder, removeFolder } from './temp-folder';

/** An empty folder that is removed when the running test ends. */
export function folderForTest() {
  const folder = makeTempFolder();
  onTestFinished(() => removeFolder(folder));
  return folder;
}
