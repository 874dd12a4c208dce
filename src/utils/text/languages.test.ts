import { expect, test } from 'vitest';
import { preferredLanguage } from './languages';

test.each([
  [['uk-UA', 'en'], 'uk'],
  [['vi', 'pl-PL'], 'pl'],
  [['prs-AF'], 'fa'],
  [['vi'], 'de'],
])('a device set to %j gets %s', (tags, code) => expect(preferredLanguage(tags).code).toBe(code));
