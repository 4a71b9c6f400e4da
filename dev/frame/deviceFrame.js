const PHONE_SIZE = { width: 390, height: 844 };

/** A narrower window is already the size of a phone. */
const MIN_DESKTOP_WIDTH = 600;

/** Room for the bezel and a margin on both sides. */
const FRAME_MARGIN = 48;

/**
 * Returns the screen size that `sizeParameter` ('WIDTHxHEIGHT', 'window' or null)
 * selects, or null when the app fills the window, as it does under Playwright.
 */
export function getFrameSize(sizeParameter) {
  const match = sizeParameter?.match(/^(\d+)x(\d+)$/);
  if (match) {
    return { width: Number(match[1]), height: Number(match[2]) };
  }
  const isDesktop =
    window.innerWidth >= MIN_DESKTOP_WIDTH && !navigator.webdriver;
  return isDesktop && sizeParameter !== 'window' ? PHONE_SIZE : null;
}

/** Shows this page in an iframe, so that the app measures a window of that size. */
export function renderDeviceFrame({ width, height }) {
  const url = new URL(window.location);
  url.searchParams.set('size', 'window');
  const frame = Object.assign(document.createElement('iframe'), {
    className: 'device-frame',
    title: 'Quillback',
    src: url,
    width,
    height,
  });

  function fitFrame() {
    frame.style.scale = Math.min(
      1,
      window.innerWidth / (width + FRAME_MARGIN),
      window.innerHeight / (height + FRAME_MARGIN),
    );
  }

  fitFrame();
  window.addEventListener('resize', fitFrame);
  document.body.replaceChildren(frame);
}
