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
