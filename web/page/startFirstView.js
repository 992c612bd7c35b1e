import { convertToArabicDigits } from '../../src/i18n/numbers';
import { recordTaps, replayTap } from './earlyTaps';
import { readPreferences } from './storedValues';
import { transferInput, transferScrollPosition } from './transferState';

// The app's images fade in meanwhile.
const FADE_TIMING = { delay: 300, duration: 150 };
// A touch's click follows its pointerup in a later task.
const CLICK_DELAY_MS = 100;

function applyPreferences(firstView) {
  const { themeMode, hasArabicDigits } = readPreferences();
  if (themeMode) firstView.dataset.theme = themeMode;
  if (!hasArabicDigits) return;
  for (const element of firstView.querySelectorAll('h1, h2, span'))
    element.textContent = convertToArabicDigits(element.textContent);
}

/** Returns a function that resolves once no press on `firstView` is in progress. */
function watchPresses(firstView) {
  let releasePromise = null;
  firstView.addEventListener('pointerdown', () => {
    releasePromise = new Promise((resolve) => {
      for (const type of ['pointerup', 'pointercancel', 'contextmenu'])
        window.addEventListener(type, () => setTimeout(resolve, CLICK_DELAY_MS), { once: true });
    });
  });
  return () => releasePromise;
}

/** Records what the user does on `firstView`, and returns the function that passes it to the app. */
export function startFirstView(firstView) {
  const appRoot = document.getElementById('root');
  const listTappedLabels = recordTaps(firstView);
  const waitForRelease = watchPresses(firstView);
  appRoot.inert = true;
  applyPreferences(firstView);
  Promise.allSettled([...document.fonts].map((font) => font.load())).then(() =>
    firstView.toggleAttribute('data-has-fonts', true),
  );

  return async function dismissFirstView() {
    await waitForRelease();
    if (firstView.inert) return;
    appRoot.inert = false;
    transferScrollPosition(firstView, appRoot);
    for (const input of firstView.querySelectorAll('input')) transferInput(input, appRoot);
    firstView.inert = true;
    for (const label of listTappedLabels()) replayTap(label, appRoot);
    // A fade would cover the screen that the tap opens.
    if (firstView.querySelector('[aria-busy][data-tap-group="navigation"]')) firstView.remove();
    else firstView.animate({ opacity: [1, 0] }, FADE_TIMING).onfinish = () => firstView.remove();
  };
}
