const listElement = document.getElementById('sms-list');
const emptyElement = document.getElementById('sms-empty');

let renderedJson;

function createMessageElement({ phone, text }) {
  const recipient = document.createElement('p');
  recipient.className = 'muted';
  recipient.textContent = `To ${phone}`;
  const item = document.createElement('li');
  item.append(recipient, text);
  return item;
}

export function showMessages(messages) {
  // Rendering at every poll would clear the selection while a code is being copied.
  const json = JSON.stringify(messages);
  if (json === renderedJson) return;
  renderedJson = json;
  listElement.replaceChildren(...messages.map(createMessageElement));
  listElement.hidden = messages.length === 0;
  emptyElement.hidden = messages.length > 0;
}
