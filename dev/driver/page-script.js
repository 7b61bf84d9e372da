// Runs in each page before the app. It is plain JavaScript because Playwright injects it as text.
/* global window, document, MutationObserver, Worker, requestAnimationFrame */
(() => {
  // On a slow machine one frame of a running animation can last longer than the idle duration.
  const MIN_IDLE_FRAME_COUNT = 5;

  let pendingRequestCount = 0;
  let lastActivityTime = performance.now();
  let idleFrameCount = 0;

  function recordActivity(pendingRequestDelta = 0) {
    pendingRequestCount += pendingRequestDelta;
    lastActivityTime = performance.now();
    idleFrameCount = 0;
  }

  const browserFetch = window.fetch;
  window.fetch = (...args) => {
    recordActivity(1);
    return browserFetch(...args).finally(() => recordActivity(-1));
  };

  // The SQLite worker answers each message exactly once.
  window.Worker = class extends Worker {
    constructor(...args) {
      super(...args);
      this.addEventListener('message', () => recordActivity(-1));
    }

    postMessage(...args) {
      recordActivity(1);
      super.postMessage(...args);
    }
  };

  new MutationObserver(() => recordActivity()).observe(document, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });

  /** Resolves to false if requests or DOM changes do not pause for `idleMs` within `timeoutMs`. */
  window.waitUntilIdle = async (idleMs, timeoutMs) => {
    const startTime = performance.now();
    recordActivity();
    while (
      pendingRequestCount > 0 ||
      idleFrameCount < MIN_IDLE_FRAME_COUNT ||
      performance.now() - lastActivityTime < idleMs
    ) {
      if (performance.now() - startTime > timeoutMs) return false;
      await new Promise(requestAnimationFrame);
      idleFrameCount += 1;
    }
    return true;
  };
})();
