import AxeBuilder from '@axe-core/playwright';
import { en } from '../../src/locales/en';

/** Switches the interface language where the page stands, through the i18next instance that React holds. */
export const switchLanguage = (page, language) =>
  page.evaluate(async (language) => {
    const main = document.querySelector('main');
    let fiber = main[Object.keys(main).find((key) => key.startsWith('__reactFiber'))];
    while (!fiber.memoizedProps?.i18n) fiber = fiber.return;
    await fiber.memoizedProps.i18n.changeLanguage(language);
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  }, language);

/** What axe rates serious or worse, and a missing level-one heading. */
export async function axeFaults(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ id, impact }) => ['serious', 'critical'].includes(impact) || id === 'page-has-heading-one')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

/** Small targets, text that runs off the side, raw message keys, and covered controls that Tab can reach. */
export const layoutFaults = (page) =>
  page.evaluate((namespaces) => {
    const CONTROLS =
      'button, a, input, textarea, [role=radio], [role=tab], [role=switch], [role=slider], [role=checkbox]';
    const RAW_KEY = new RegExp(`\\b(${namespaces.join('|')})\\.[a-z]\\w+|\\{\\{`);
    const top = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const shown = (element) => element.checkVisibility({ visibilityProperty: true });
    const nameOf = (element) => element.ariaLabel ?? element.textContent;
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    const faults = [];

    for (const control of [...top.querySelectorAll(CONTROLS)].filter(shown)) {
      if (control.closest('[aria-hidden=true]')) {
        if (control.tabIndex >= 0 && !control.closest('[inert]'))
          faults.push(`covered, yet focusable: ${nameOf(control)}`);
        continue;
      }
      // A chip on the timeline is as wide as it lasts; the editor has full-size buttons for the same jobs.
      if (control.closest('[data-testid=timeline]')) continue;
      const { width, height } = control.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) faults.push(`${width}×${height} target: ${nameOf(control)}`);
      if (RAW_KEY.test(nameOf(control))) faults.push(`raw key: ${nameOf(control)}`);
    }

    const texts = document.createTreeWalker(top, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { data, parentElement: holder } = texts.currentNode;
      if (!shown(holder) || holder.closest('[data-testid=timeline], [inert]')) continue;
      if (RAW_KEY.test(data)) faults.push(`raw key: ${data}`);
      const { left, right } = holder.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !scrollsSideways(holder))
        faults.push(`off the side: ${data}`);
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push('the page scrolls sideways');
    return faults;
  }, Object.keys(en));
