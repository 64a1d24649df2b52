import { expect, it } from 'vitest';
import { createLog } from '@/server/log';

it('writes each entry as one line of JSON, with e-mail addresses masked', () => {
  const lines: string[] = [];
  createLog((line) => lines.push(line)).warn('550 "100%s" refused:\nada@example.com is unknown');
  expect(lines.join()).not.toContain('\n');
  expect(lines.map((line) => JSON.parse(line))).toEqual([
    {
      level: 'warn',
      time: expect.stringMatching(/^\d{4}-.*Z$/),
      msg: '550 "100%s" refused:\n[e-mail] is unknown',
    },
  ]);
});
