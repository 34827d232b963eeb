/** Runs in the page, before the app. It leaves `window.probe`, through which pressAll looks. */
export function installProbe() {
  const CONTROLS = '[role=button], [role=radio], [role=checkbox], [role=switch], [role=link]';
  const FIELDS = 'input[type=text], input:not([type]), textarea';
  const MODES = ['Calculator', 'What to work out', 'How to top up', 'What to aim for'];

  const isShown = (node) =>
    node.checkVisibility({ visibilityProperty: true }) && !node.closest('[aria-hidden=true]');
  const shown = (scope, selector) => [...scope.querySelectorAll(selector)].filter(isShown);
  const topLayer = () => shown(document, '[aria-modal=true]').at(-1) ?? document.body;
  // The first line of a control's words. Icons are characters of a private range.
  const titleOf = (node) => (node.ariaLabel ?? node.innerText).match(/[^\p{Co}\n]+/u)?.[0] ?? '';

  /** A control is known by its sheet, its group and its title, less whatever value it shows. */
  function keyOf(node, layer) {
    const title = titleOf(node).replace(/^(?!Done)([^:]+): .*/, '$1:');
    const names = [layer.ariaLabel, node.closest('[role=radiogroup]')?.ariaLabel, title];
    return [...new Set(names.filter(Boolean))]
      .join(' › ')
      .replace(/\d[\d.,]*/g, '#')
      .replace(/, (never )?used.*/, '');
  }

  function controls() {
    const layer = topLayer();
    return shown(layer, CONTROLS)
      .filter((node) => node.ariaDisabled !== 'true')
      .map((node) => ({ node, key: keyOf(node, layer) }));
  }

  /** The address, the heading and the mode that a calculator is in. */
  function place() {
    const modes = shown(document, '[role=radiogroup]')
      .filter((group) => MODES.includes(group.ariaLabel))
      .map((group) => titleOf(group.querySelector('[aria-checked=true]')));
    const headings = shown(document, 'h1').map(titleOf);
    return [location.pathname, ...headings, ...modes].join(' › ');
  }

  let requests = 0;
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function countedSend(body) {
    requests++;
    this.addEventListener('loadend', () => requests--);
    send.call(this, body);
  };
  // A source in the library and Google's sign-in would each open another site.
  window.open = () => null;

  let hasChanged;
  const watched = { subtree: true, childList: true, characterData: true };
  new MutationObserver(() => (hasChanged = true)).observe(document, watched);

  /** Waits for a frame in which the page does not change, and nothing is being saved or fetched. */
  async function settle() {
    do {
      hasChanged = false;
      // A save starts by asking for a lock, and this is answered only after that.
      await navigator.locks.query();
      await new Promise(requestAnimationFrame);
    } while (hasChanged || requests);
  }

  window.probe = {
    press(wanted) {
      const control = controls().find(({ key }) => key === wanted);
      control?.node.click();
      return Boolean(control);
    },
    async look() {
      await settle();
      return {
        place: place(),
        keys: [...new Set(controls().map(({ key }) => key))],
        blanks: shown(topLayer(), FIELDS)
          .filter(({ value }) => !value)
          .map(titleOf),
        hasCrashed: /something went wrong/i.test(document.body.textContent),
      };
    },
  };
}
