/** Runs `action`, then shows the text that it returns, or its error, in `statusElement`. */
export async function reportOutcome(statusElement, action) {
  try {
    statusElement.textContent = await action();
    statusElement.classList.remove('error');
  } catch (error) {
    statusElement.textContent = error.message;
    statusElement.classList.add('error');
  }
}

export function handleSubmit(form, statusElement, action) {
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    reportOutcome(statusElement, action);
  });
}
