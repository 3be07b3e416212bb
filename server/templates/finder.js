// Enhances the message form and the conversation. Every page works without this script.
const LOCATION_TIMEOUT_MS = 15000;
const RECONNECT_DELAY_MS = 10000;

const form = document.getElementById('message-form');
const messageList = document.getElementById('messages');

function enableCharacterCount() {
  const { message } = form;
  const updateCount = () => {
    // The server counts code points, whereas maxlength counts UTF-16 units and truncates a paste.
    const length = [...message.value.trim()].length;
    const { maxLength, tooLong } = message.dataset;
    document.getElementById('character-count').textContent = `${length}/${maxLength}`;
    message.setCustomValidity(length > maxLength ? tooLong : '');
  };
  message.addEventListener('input', updateCount);
  updateCount();
}

function enablePresetDeselection() {
  let selectedValue = form.preset.value;
  for (const radio of form.preset) {
    radio.addEventListener('click', () => {
      radio.checked = radio.value !== selectedValue;
      selectedValue = form.preset.value;
    });
  }
}

function enableLocationSharing() {
  const section = document.getElementById('location');
  if (!section) return;
  const status = section.querySelector('p');
  let timer;

  const showState = (state) => {
    clearTimeout(timer);
    status.dataset.state = state;
    status.textContent = status.dataset[state];
  };
  const sendPosition = async ({ coords }) => {
    const fields = { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
    // Until the server confirms it, the position stays in the form, so that Send carries it.
    for (const name in fields) form[name].value = fields[name];
    const request = { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' };
    const response = await fetch(form.action, request).catch(() => null);
    if (response?.type !== 'opaqueredirect') return showState('unsent');
    for (const name in fields) form[name].value = '';
    showState('shared');
  };

  section.hidden = false;
  section.querySelector('button').addEventListener('click', () => {
    showState('pending');
    // Some in-app browsers call neither callback, whatever the timeout option says.
    timer = setTimeout(showState, LOCATION_TIMEOUT_MS, 'unavailable');
    navigator.geolocation.getCurrentPosition(
      sendPosition,
      (error) => showState(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
      { enableHighAccuracy: true, maximumAge: 30000 },
    );
  });
}

// Carries the draft across a language switch, which loads another page.
function enableDraftStorage() {
  const key = new URL(form.action).pathname;
  form.message.value ||= sessionStorage.getItem(key) ?? '';
  form.message.addEventListener('input', () => sessionStorage.setItem(key, form.message.value));
  form.message.dispatchEvent(new Event('input'));
  form.addEventListener('submit', () => sessionStorage.removeItem(key));
}

function showLocalTimes() {
  const options = { month: 'short', day: 'numeric', hour: 'numeric', minute: 'numeric' };
  for (const time of messageList.querySelectorAll('time')) {
    time.textContent = new Date(time.dateTime).toLocaleString(document.documentElement.lang, options);
  }
}

function subscribeToConversation() {
  const events = new EventSource(messageList.dataset.eventsUrl);
  // Every connection starts from the first message. The event id is the message's index.
  events.addEventListener('message', ({ data, lastEventId }) => {
    if (Number(lastEventId) < messageList.children.length) return;
    messageList.insertAdjacentHTML('beforeend', data);
    showLocalTimes();
    if (document.activeElement !== form.message) {
      messageList.lastElementChild.scrollIntoView({ block: 'nearest' });
    }
  });
  events.addEventListener('closed', () => {
    events.close();
    document.getElementById('closed-note').hidden = false;
    for (const element of document.querySelectorAll('form, .confirmation, #conversation-link')) {
      element.hidden = true;
    }
  });
  // The browser reconnects after a network error, but not after an error status.
  events.addEventListener('error', () => {
    if (events.readyState === events.CLOSED) setTimeout(subscribeToConversation, RECONNECT_DELAY_MS);
  });
}

if (messageList) showLocalTimes();
if (messageList?.dataset.eventsUrl) subscribeToConversation();
if (form) {
  enableCharacterCount();
  enablePresetDeselection();
  enableLocationSharing();
  // Last, because sessionStorage throws in a browser that blocks cookies.
  enableDraftStorage();
}
