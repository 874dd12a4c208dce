import { expect, test } from 'vitest';
import { inputText } from './readInput';
import { readText } from './readText';

const read = (typed, format?) => readText({ type: 'text', format }, typed);

test('too long a text is refused with the excess, never cut', () => {
  expect(read('x'.repeat(520)).error).toEqual({ key: 'tooLong', values: { excess: 20 } });
  expect(read(` ${'x'.repeat(500)} `).value).toHaveLength(500);
});

test.each(['\u200f', '\u200b', ' \u200c\u00a0', '\n'])('%j is no answer', (typed) =>
  expect(read(typed)).toEqual({ value: '' }),
);

test.each(['Mar’iana', "Al-Sa'di", 'Yıldız', 'Nguyễn Thị Hồng', 'Marʼiana', '<b>x</b> {{name}} $t(next) $&'])(
  'the name %s is unchanged',
  (name) => {
    expect(read(name, 'name')).toEqual({ value: name });
  },
);

test.each(['Коваленко', 'محمد', 'علی\u200cرضا'])('the name %s is accepted with a hint', (name) => {
  expect(read(name, 'name')).toEqual({ value: name, warning: { key: 'latinSpelling' } });
});

test.each([
  ['phone', '\u202d0341 000123\u202c', '0341 000123'],
  ['iban', 'de40\u00a01234 5678 0000 1234 56', 'DE40123456780000123456'],
  ['iban', 'IBAN: GR16 0110 1050 0000 1054 7023 795', 'GR1601101050000010547023795'],
  ['postcode', '04109', '04109'],
  ['postcode', '12043 Berlin', '12043'],
  ['iban', 'NL91 ABNA O417 1643 00', 'NL91ABNA0417164300'],
  ['pensionNumber', '15 O7O649 \u0421 103', '15070649C103'],
  ['street', 'Pfarrstraße', 'Pfarrstraße'],
  ['postcode', '٠٤١٠٩', '04109'],
  ['reference', '12a', '12a'],
  ['reference', '١٢a', '12a'],
  ['taxId', '86 095 742 719', '86095742719'],
  ['pensionNumber', '15 070649 c 103', '15070649C103'],
  ['childBenefitNumber', '515 fk 999999', '515FK999999'],
  ['longText', 'one\r\ntwo', 'one\ntwo'],
  ['name', 'Mu\u0308ller', 'Müller'],
])('%s %j is %j', (format, typed, value) => expect(read(typed, format)).toEqual({ value }));

test.each([
  ['iban', 'DE40123456780000123457', 'oneWrong'],
  ['iban', 'DE4012345678000012345', 'oneMissing'],
  ['iban', 'DE401234567800001234567', 'oneTooMany'],
  ['iban', 'DE40123456780000', 'wrongLength'],
  ['taxId', '86095742718', 'oneWrong'],
  ['taxId', '36574261890', 'oneWrong'],
  ['taxId', '8609574271', 'oneMissing'],
  ['taxId', '12/345/67890', 'steuernummer'],
  ['pensionNumber', '15070649C104', 'oneWrong'],
  ['childBenefitNumber', '515FK99999', 'oneMissing'],
  ['postcode', '00000', 'noSuchPostcode'],
  ['postcode', '62123', 'noSuchPostcode'],
  ['street', 'Postfach 12 34 56', 'poBox'],
  ['street', 'вул. Хрещатик', 'latinSpelling'],
  ['reference', '12Б', 'strayLetters'],
  ['reference', '١٢ أ', 'latinSpelling'],
  [undefined, 'Шпаркассе', 'latinSpelling'],
  ['longText', 'أنا مريض', 'needsGerman'],
])('%s %s is kept with the warning %s', (format, value, key) =>
  expect(read(value, format)).toMatchObject({ value, warning: { key } }),
);

test.each(['D\u041540 1234 5678 0000 1234 56', 'DE4O 1234 5678 OOOO 1234 56', 'DE40 1234 5678 0000 1234 56,'])(
  '%s is the IBAN that was meant, in every field that may hold one',
  (typed) => {
    expect(read(typed, 'iban')).toEqual({ value: 'DE40123456780000123456' });
    for (const format of ['reference', undefined])
      expect(read(typed, format)).toEqual({ value: 'DE40 1234 5678 0000 1234 56' });
  },
);

test.each([
  ['postcode', '4109'],
  ['phone', 'keine'],
  ['taxId', '-'],
  ['postcode', '120431'],
  ...['iban', 'bic', 'taxId', 'pensionNumber', 'childBenefitNumber', 'email'].map((format) => [format, 'hallo']),
])('%s %j is refused', (format, typed) => expect(read(typed, format).error).toBeDefined());

test('an IBAN is shown in fours', () => {
  expect(inputText({ type: 'text', format: 'iban' }, 'DE40123456780000123456')).toBe('DE40 1234 5678 0000 1234 56');
});

test.each([
  ['reference', '12\u0430', '\u0430'],
  ['name', 'K\u043ev\u0430lchuk', '\u043e \u0430'],
])('in the %s %s, the Cyrillic letters that look Latin are named', (format, value, letters) =>
  expect(read(value, format)).toEqual({ value, warning: { key: 'strayLetters', values: { letters } } }),
);

test.each(['Ludwigsburger Str. 12a', 'Hauptstraße 5', 'Am Markt, 3 b', 'Hauptstr.5'])(
  'the street %s would repeat its house number',
  (value) => expect(read(value, 'street')).toEqual({ value, warning: { key: 'numberInStreet' } }),
);

test.each(['Straße des 17. Juni', 'Straße 12', 'Str. 614', 'Q 7'])('%s is the name of a street', (value) =>
  expect(read(value, 'street')).toEqual({ value }),
);
