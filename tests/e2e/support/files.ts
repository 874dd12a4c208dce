import { test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export async function chooseFiles(page, control, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), control.click()]);
  // From disk, because handing a large file over as bytes takes many seconds.
  const paths = files.map(({ name, buffer }) => {
    const folder = test.info().outputPath(randomUUID());
    mkdirSync(folder);
    writeFileSync(join(folder, name), buffer);
    return join(folder, name);
  });
  await chooser.setFiles(paths);
}
