import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { ThemeName } from '../../src/constants/colors';
import { scaleText } from './scaleText';

interface Variant {
  theme: ThemeName;
  viewport: { width: number; height: number };
  textScale?: number;
  isAudited?: boolean;
}

const PHONE = { width: 390, height: 844 };
const BASE_VARIANT: Variant = { theme: 'light', viewport: PHONE, isAudited: true };

const VARIANTS: Record<string, Variant> = {
  light: BASE_VARIANT,
  dark: { ...BASE_VARIANT, theme: 'dark' },
  sepia: { ...BASE_VARIANT, theme: 'sepia' },
  narrow: { theme: 'light', viewport: { width: 320, height: 568 } },
  tablet: { theme: 'light', viewport: { width: 1024, height: 768 } },
  'large-text': { theme: 'light', viewport: PHONE, textScale: 2 },
};

const selectedVariantNames = process.env.VARIANTS?.split(',') ?? Object.keys(VARIANTS);

async function waitForStableFrame(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  let previousFrame: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const frame = await page.screenshot({ type: 'jpeg', quality: 30 });
        const isStable = frame.equals(previousFrame);
        previousFrame = frame;
        return isStable;
      },
      { intervals: [100] },
    )
    .toBe(true);
}

async function applyVariant(page: Page, { theme, viewport, textScale = 1 }: Variant): Promise<void> {
  await page.evaluate((name) => window.sheafPreview.updateSettings({ theme: name }), theme);
  await page.setViewportSize(viewport);
  await page.evaluate(scaleText, textScale);
  await waitForStableFrame(page);
}

async function auditAccessibility(page: Page, label: string): Promise<void> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // A phone scrolls by touch and by screen reader, without keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
    );
  expect.soft(findings, `axe violations in ${label}`).toEqual([]);
}

/**
 * Saves the current screen as screenshots/<variant>/<name>.png, in each variant or in those that the
 * VARIANTS environment variable lists, and audits it with axe in each theme.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const [variantName, variant] of Object.entries(VARIANTS)) {
    if (!selectedVariantNames.includes(variantName)) continue;
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png` });
    if (variant.isAudited) await auditAccessibility(page, `${variantName}/${name}`);
  }
  await applyVariant(page, BASE_VARIANT);
}
