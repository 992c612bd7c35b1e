import { readFile } from 'node:fs/promises';

import { fillGaps, listGaps, updateFills } from '../../../src/utils/catalogSheet/index.js';
import { planPriceList, summarizePlan } from './support.js';

test('a list with sections asks only for the colors, which one choice fills', async () => {
  const bytes = await readFile('tests/fixtures/priceLists/price-list-sections.xlsx');
  const gaps = listGaps((await planPriceList(bytes)).rows);
  expect(gaps.map(({ field, rows }) => [field.name, rows.length])).toEqual([['colorFamily', 4]]);
  const fills = fillGaps({}, gaps, { [gaps[0].key]: 'beige' });
  expect(summarizePlan(await planPriceList(bytes, { fills }))).toEqual([
    'new جلالة فص polished egyptian-marble 20=520 40=900',
    'new صني ميديم polished egyptian-marble 20=410',
    'new أحمر نفرتاري polished egyptian-granite 20=1100',
    'new أحمر نفرتاري flamed egyptian-granite 20=1200',
  ]);
});

test('a filled thickness applies only to the rows that lack one', async () => {
  const text = 'الصنف|السعر\nجلالة|560\nسيلفيا|500\nحلايب 3 سم|1100';
  const gaps = listGaps((await planPriceList(text)).rows.filter(({ errors }) => errors));
  const fills = fillGaps({}, gaps, { [gaps[0].key]: '20' });
  expect(summarizePlan(await planPriceList(text, { fills }))).toEqual([
    'galala 20=560',
    'silvia 20=500',
    'halayeb 30=1100',
  ]);
});

test('a row that is linked to a stored product prices it without renaming it', async () => {
  const text = 'الصنف|2 سم\nجلالة السويس|560';
  const fills = updateFills({}, (await planPriceList(text)).rows, () => ({ productId: 'galala' }));
  const plan = await planPriceList(text, { fills });
  expect(summarizePlan(plan)).toEqual(['galala 20=560']);
  expect(plan.rows[0].edit.product.nameAr).toBe('جلالة');
});

test.each([
  ['Travertine', ['travertine']],
  ['Carrara', ['bianco-carrara', 'mugla-white']],
  ['سيليفيا', ['silvia']],
  ['Galalah Extra', ['galala-extra']],
  ['جرانيت سيليفيا', undefined],
  ['Greek Carrara', undefined],
  ['جلالة فص', undefined],
  ['Royal', undefined],
])('the unknown name %j resembles %j', async (name, expectedIds) => {
  const { rows } = await planPriceList(`الصنف|2 سم\n${name}|560`);
  expect(rows[0].errors[0].candidates?.map(({ id }) => id)).toEqual(expectedIds);
});

test('a name that resembles a stored one is a new stone only after confirmation', async () => {
  const text = 'الصنف|اللون|التشطيب|2 سم\nرخام مصري\nسيليفيا|بيج|لامع|560';
  const plan = await planPriceList(text);
  expect(summarizePlan(plan)).toEqual(['sheet-name-similar']);
  const fills = updateFills({}, plan.rows, () => ({ isConfirmedNew: true }));
  expect(summarizePlan(await planPriceList(text, { fills }))).toEqual([
    'new سيليفيا polished egyptian-marble 20=560',
  ]);
});

test('the user chooses the role of a column that no header explains', async () => {
  const text = 'الحاجة|تجار|أهالي\nجلالة|500|560';
  const plan = await planPriceList(text);
  expect(summarizePlan(plan)).toEqual(['sheet-price-column-unknown']);
  const columnRoles = { [plan.tables[0].columns[2].key]: 'price:30' };
  expect(summarizePlan(await planPriceList(text, { columnRoles }))).toEqual(['galala 30=560']);
});

test('asks for an unknown value apart from a missing one, and for all of a row at once', async () => {
  const { rows } = await planPriceList(
    'الصنف|التشطيب|2 سم\nرخام مصري\nصني ميديم|ليذر|410\nجلالة فص||520',
  );
  expect(
    listGaps(rows).map(({ field, text, rows: gapRows }) => [field.name, text, gapRows.length]),
  ).toEqual([
    ['finish', 'ليذر', 1],
    ['colorFamily', '', 2],
    ['finish', '', 1],
  ]);
});
