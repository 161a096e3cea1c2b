import { type BookType, utils, write } from '@e965/xlsx';
import { expect, it } from 'vitest';
import { readSpreadsheet } from '../read-spreadsheet';

const LAYOUT = {
  synonyms: { name: ['상호'], price: ['가격', 'unit price'] },
  requiredFieldSets: [['name', 'price']],
} as const;

async function readRows(file: Buffer | string) {
  const spreadsheet = await readSpreadsheet(Buffer.from(file), LAYOUT);
  const rows = [];
  for await (const row of spreadsheet.rows) rows.push(row);
  return rows;
}

function buildWorkbook(bookType: BookType, ...sheets: unknown[][][]): Buffer {
  const workbook = utils.book_new();
  for (const rows of sheets) utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows));
  return write(workbook, { type: 'buffer', bookType });
}

it.each([
  ['UTF-8 with a BOM', '\ufeffname,price\n똠,1650'],
  ['CP949', Buffer.from('name,price\n\x8c\x63,1650', 'latin1')],
  ['UTF-16 with tabs', Buffer.from('\ufeffname\tprice\r\n똠\t1650', 'utf16le')],
  ['semicolons', 'name;price\n똠;1650'],
  ['synonyms in another order', '가격(원/L),상호\n1650,똠'],
  ['other letter case and spacing', ' NAME , Unit_Price\n 똠 , "1650"'],
])('reads a CSV file in %s', async (_format, file) => {
  expect(await readRows(file)).toEqual([{ rowNumber: 2, cells: { name: '똠', price: '1650' } }]);
});

it.each(['xls', 'xlsx'] as const)('reads an .%s file with title rows', async (bookType) => {
  const file = buildWorkbook(bookType, [[], ['주유소 가격'], ['상호', '가격'], ['가득', 1650]]);

  expect(await readRows(file)).toEqual([{ rowNumber: 4, cells: { name: '가득', price: '1650' } }]);
});

it('reads the first sheet that has the required columns', async () => {
  const file = buildWorkbook(
    'xlsx',
    [['표지']],
    [
      ['상호', '가격'],
      ['가득', 1650],
    ],
  );

  expect(await readRows(file)).toMatchObject([{ cells: { name: '가득' } }]);
});

it('counts title rows, empty rows and a multi-line cell as a spreadsheet does', async () => {
  const rows = await readRows('가격표\n\nname,price\n"가\n득",1650\n,\n\n한빛,1700\n');

  expect(rows.map((row) => row.rowNumber)).toEqual([4, 7]);
});

it('skips notes and repeated headers', async () => {
  const rows = await readRows('name,price\n가득,1650\nname,price\n※ 부가세 포함,\n출처: 본사');

  expect(rows.map((row) => row.rowNumber)).toEqual([2]);
});

it('sets an error on a row with more cells than the header', async () => {
  const [row] = await readRows('name,price\n가득,1,650');

  expect(row?.error).toContain('3 cells and the header has 2');
});

it('lists the named columns that it ignores', async () => {
  const spreadsheet = await readSpreadsheet(Buffer.from(',name,전화번호,price'), LAYOUT);

  expect(spreadsheet.ignoredColumns).toEqual(['전화번호']);
});

it.each([
  ['a missing column', '상호,전화', 'Found: 상호, 전화. Required: name/상호 + price/가격'],
  ['no content', '', 'Found: none'],
  ['a duplicate column', 'name,price,Price', 'more than one column named price'],
  ['an unclosed quote', 'name,price\n가득,1650\n"한빛,1700\n새별,1800', 'Row 3 is not valid CSV'],
  ['a damaged workbook', 'PK\x03\x04damaged', 'The workbook is unreadable'],
])('refuses a file with %s', async (_defect, file, expectedMessage) => {
  await expect(readRows(file)).rejects.toMatchObject({
    code: 'import_file_invalid',
    message: expect.stringContaining(expectedMessage),
  });
});

it('accepts 200,000 rows', async () => {
  const file = Buffer.from(`가격표\nname,price\n${'a,1\n'.repeat(200_000)}\n,\n`);

  await expect(readSpreadsheet(file, LAYOUT)).resolves.toMatchObject({ ignoredColumns: [] });
});

it('refuses 200,001 rows before it yields one', async () => {
  const file = Buffer.from(`name,price\n${'a,1\n'.repeat(200_001)}`);

  await expect(readSpreadsheet(file, LAYOUT)).rejects.toMatchObject({ code: 'payload_too_large' });
});
