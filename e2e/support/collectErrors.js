/** Returns an array that collects console errors, uncaught errors and requests to another host. */
export function collectErrors(page, baseURL) {
  const errors = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('request', (request) => {
    const url = request.url();
    if (/^https?:/.test(url) && !url.startsWith(baseURL)) errors.push(`Request to ${url}`);
  });
  return errors;
}
