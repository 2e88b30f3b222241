/**
 * Runs in the page, to imitate the phone's text size setting. As on a phone, icons keep their size and text
 * in the bars stops at BAR_MAX_FONT_SCALE.
 */
export function scaleText(scale: number): void {
  const barSelector = '[data-testid=screen-header], [role=tablist], [data-testid=segmented-control]';
  document.querySelector('#text-scale')?.remove();
  if (scale === 1) return;

  const rules = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] *, input, textarea')].map(
    (element, index) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.textIndex = String(index);
      if (/feather/i.test(fontFamily)) return '';
      const factor = element.closest(barSelector) ? Math.min(scale, 1.3) : scale;
      const scaledLineHeight = lineHeight === 'normal' ? 'normal' : `${parseFloat(lineHeight) * factor}px`;
      return `[data-text-index="${index}"] {
        font-size: ${parseFloat(fontSize) * factor}px !important;
        line-height: ${scaledLineHeight} !important;
      }`;
    },
  );
  document.head.append(
    Object.assign(document.createElement('style'), { id: 'text-scale', textContent: rules.join('') }),
  );
}
