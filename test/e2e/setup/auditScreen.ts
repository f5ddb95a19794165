import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { findOverflows } from './findOverflows';
import { findYogaDifferences } from './findYogaDifferences';

/** The rules whose findings carry over to a phone. The others concern HTML documents. */
const AXE_RULES = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'role-img-alt',
];

export async function findLayoutFaults(page: Page): Promise<string[]> {
  return [...(await findOverflows(page)), ...(await findYogaDifferences(page))];
}

/** Describes each layout fault, unlabeled control and contrast failure on the current screen. */
export async function auditScreen(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .include('#root')
    .options({ runOnly: AXE_RULES, resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  const axeFindings = violations.flatMap(({ id, help, nodes }) =>
    nodes.map((node) => `${id === 'color-contrast' ? node.any[0]?.message : help}: ${node.html}`),
  );
  return [...(await findLayoutFaults(page)), ...axeFindings];
}
