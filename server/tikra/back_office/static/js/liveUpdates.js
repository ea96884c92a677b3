// Keeps the Overview current: a WebSocket says when to fetch its content again.

const SESSION_ENDED_CLOSE_CODE = 1008;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 8_000;
// The server sends a heartbeat about every 5 seconds.
const MESSAGE_TIMEOUT_MS = 15_000;
const FETCH_TIMEOUT_MS = 10_000;
// The current hour and the day change without any redemption.
const CLOCK_REFRESH_INTERVAL_MS = 60_000;

const overview = document.getElementById('overview');
let socket;
let timerId;
let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
let isStale = false;
let isRefreshing = false;

function openSocket() {
  socket = new WebSocket(`${location.origin.replace('http', 'ws')}/back-office/live`);
  socket.onmessage = handleMessage;
  socket.onclose = ({ code }) =>
    code === SESSION_ENDED_CLOSE_CODE ? location.reload() : scheduleReconnect();
  restartTimer(scheduleReconnect, MESSAGE_TIMEOUT_MS);
}

function handleMessage({ data }) {
  overview.dataset.connection = 'live';
  restartTimer(scheduleReconnect, MESSAGE_TIMEOUT_MS);
  if (data === 'changed') {
    refreshContent();
  }
}

function scheduleReconnect() {
  overview.dataset.connection = 'lost';
  socket.onclose = null;
  socket.close();
  restartTimer(openSocket, reconnectDelayMs);
  reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
}

function restartTimer(callback, delayMs) {
  clearTimeout(timerId);
  timerId = setTimeout(callback, delayMs);
}

// Runs one request at a time, and one more if a change arrived meanwhile.
async function refreshContent() {
  isStale = true;
  if (isRefreshing || document.hidden) {
    return;
  }
  isRefreshing = true;
  try {
    while (isStale) {
      isStale = false;
      replaceContent(await fetchContent());
    }
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  } catch {
    // A new connection starts with a "changed" message, which retries the request.
    scheduleReconnect();
  } finally {
    isRefreshing = false;
  }
}

async function fetchContent() {
  const response = await fetch('/back-office/overview-content', {
    redirect: 'error',
    signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`GET ${response.url} returned status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html').body.firstElementChild;
}

function replaceContent(content) {
  const oldContent = overview.firstElementChild;
  if (content.dataset.day !== oldContent.dataset.day) {
    location.reload();
    return;
  }
  if (content.isEqualNode(oldContent)) {
    return;
  }
  for (const row of content.querySelectorAll('[data-redemption-id]')) {
    const selector = `[data-redemption-id="${row.dataset.redemptionId}"]`;
    row.classList.toggle('new-row', !oldContent.querySelector(selector));
  }
  const focusedHref = oldContent.querySelector('a:focus')?.getAttribute('href');
  const scrollOffset = oldContent.querySelector('.site-totals')?.scrollTop ?? 0;
  oldContent.replaceWith(content);
  content.querySelector('.site-totals')?.scrollTo(0, scrollOffset);
  content.querySelector(`a[href="${focusedHref}"]`)?.focus({ preventScroll: true });
}

document.addEventListener('visibilitychange', refreshContent);
window.addEventListener('offline', scheduleReconnect);
setInterval(refreshContent, CLOCK_REFRESH_INTERVAL_MS);
openSocket();
