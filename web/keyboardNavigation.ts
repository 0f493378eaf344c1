// react-native-web activates only buttons with Space, and leaves Enter on a link to the browser,
// which ignores a link that has no href.
const ACTIVATION_SELECTORS: Record<string, string> = {
  ' ': '[role=checkbox], [role=menuitem], [role=radio], [role=switch], [role=tab]',
  Enter: '[role=link]:not([href])',
};

const GROUP_SELECTOR = '[role=menu], [role=radiogroup], [role=tablist]';
const ITEM_SELECTOR = ':is([role=menuitem], [role=radio], [role=tab]):not([aria-disabled=true])';
const ARROW_OFFSETS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};
const SUGGESTION_KEYS = ['ArrowUp', 'ArrowDown', 'Escape'];

function activateControl(event: KeyboardEvent, target: HTMLElement): void {
  const selector = ACTIVATION_SELECTORS[event.key];
  if (selector && target.matches(selector)) {
    event.preventDefault();
    if (!event.repeat) {
      target.click();
    }
  }
}

function moveFocusInGroup(event: KeyboardEvent, target: HTMLElement): void {
  const offset = ARROW_OFFSETS[event.key];
  const group = target.closest(GROUP_SELECTOR);
  if (offset && group && target.matches(ITEM_SELECTOR)) {
    event.preventDefault();
    const items = [...group.querySelectorAll<HTMLElement>(ITEM_SELECTOR)];
    items.at((items.indexOf(target) + offset) % items.length)?.focus();
  }
}

/** Up and Down cycle through an input and the suggestions that it controls. Escape returns to it. */
function moveFocusInSuggestions(event: KeyboardEvent, target: HTMLElement): void {
  if (!SUGGESTION_KEYS.includes(event.key) || event.shiftKey || event.isComposing) return;
  const listId = target.getAttribute('aria-controls') ?? target.closest('[role=group]')?.id;
  if (!listId) return;
  const list = document.getElementById(listId);
  const input = document.querySelector<HTMLElement>(`textarea[aria-controls="${listId}"]`);
  if (!list || !input) return;

  event.preventDefault();
  const controls = [input, ...list.querySelectorAll('button')];
  const offset = ARROW_OFFSETS[event.key];
  const nextIndex = offset ? (controls.indexOf(target) + offset) % controls.length : 0;
  controls.at(nextIndex)?.focus();
}

function handleKeyDown(event: KeyboardEvent): void {
  const hasModifier = event.altKey || event.ctrlKey || event.metaKey;
  if (event.target instanceof HTMLElement && !hasModifier) {
    activateControl(event, event.target);
    moveFocusInGroup(event, event.target);
    moveFocusInSuggestions(event, event.target);
  }
}

/** Adds the keys that ARIA expects of each role and that react-native-web does not handle. */
export function enableKeyboardNavigation(): void {
  document.addEventListener('keydown', handleKeyDown, { capture: true });
}
