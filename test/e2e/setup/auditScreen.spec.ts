import { expect, test } from '@playwright/test';
import { auditScreen } from './auditScreen';

const CASES = [
  { name: 'text past the window', html: '<p style="width: 500px">Wide</p>', expected: ['horizontal overflow: Wide'] },
  {
    name: 'text that is cut off',
    html: '<p style="width: 9px; overflow: hidden">Long</p>',
    expected: ['horizontal overflow: Long'],
  },
  {
    name: 'a button without a label',
    html: '<button></button>',
    expected: [expect.stringContaining('discernible text')],
  },
  {
    name: 'low contrast',
    html: '<p style="color: #ccc">Pale</p>',
    expected: [expect.stringContaining('insufficient color contrast')],
  },
  {
    name: 'a content-sized row with a growing child',
    html: '<div style="display: flex"><p style="display: flex"><b style="flex-grow: 1">Chip</b></p></div>',
    expected: ['"Chip" takes all available width on a phone'],
  },
  {
    name: 'a wrapping row whose only flexible child grows and shrinks',
    html: '<p style="display: flex; flex-wrap: wrap"><b style="flex: auto">Lost</b><b style="flex: none">!</b></p>',
    expected: ['"Lost!" does not wrap on a phone'],
  },
  {
    name: 'nothing in a horizontal scroll view',
    html: '<div style="overflow-x: auto"><p style="width: 500px">Wide</p></div>',
    expected: [],
  },
];

for (const { name, html, expected } of CASES) {
  test(`the audit reports ${name}`, async ({ page }) => {
    await page.setContent(`<div id="root">${html}</div>`);

    expect(await auditScreen(page)).toEqual(expected);
  });
}
